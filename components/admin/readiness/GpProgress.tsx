import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/i18n/useFormat';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/tokens';

interface GpProgressProps {
  label: string;
  gpCount: number;
  totalCount: number;
}

export function GpProgress({ label, gpCount, totalCount }: GpProgressProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();

  return (
    <View style={styles.progress}>
      <View style={layout.spreadRow}>
        <Text variant="label" style={layout.shrink}>
          {label}
        </Text>
        <Text variant="label">
          {t('adminReadiness.fraction', { part: formatNumber(gpCount), total: formatNumber(totalCount) })}
        </Text>
      </View>
      <ProgressBar label={label} fraction={totalCount > 0 ? gpCount / totalCount : 0} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xs },
});
