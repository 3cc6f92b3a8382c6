import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import type { ComplaintStatus } from '@/domain/complaints/complaint';
import { colors, spacing } from '@/styles/tokens';

const STEP_COUNT = 5;

const COMPLETED_STEP_COUNTS: Partial<Record<ComplaintStatus, number>> = {
  submitted: 1,
  verified: 2,
  reopened: 2,
  assigned: 3,
  inProgress: 4,
  resolved: 5,
  closed: 5,
};

/** Shows progress without words, beside the status chip. A null `status` is a complaint that is not yet sent. */
export function StepBar({ status }: { status: ComplaintStatus | null }): ReactElement | null {
  const { primary } = useTheme().colors;
  const completedCount = status ? COMPLETED_STEP_COUNTS[status] : 0;
  if (completedCount === undefined) return null;

  return (
    <View style={styles.bar}>
      {Array.from({ length: STEP_COUNT }, (_, index) => (
        <View key={index} style={[styles.step, index < completedCount && { backgroundColor: primary }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.sm },
  step: { flex: 1, height: 4, borderRadius: 2, backgroundColor: colors.skeleton },
});
