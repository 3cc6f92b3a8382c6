import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import type { EligibilityAssessment } from '@/domain/schemes/assessEligibility';
import type { Scheme } from '@/domain/schemes/scheme';
import { useFormat } from '@/lib/i18n/useFormat';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/tokens';

import { ELIGIBILITY_APPEARANCES } from './appearance';
import { describeReason } from './describeScheme';
import { SchemeHeading } from './SchemeHeading';
import { StarButton } from './StarButton';

interface SchemeCardProps {
  scheme: Scheme;
  assessment: EligibilityAssessment;
  isSaved: boolean;
  showsReason: boolean;
}

export function SchemeCard({ scheme, assessment, isSaved, showsReason }: SchemeCardProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { status } = assessment;

  return (
    <View>
      <Card onPress={() => router.navigate(`/citizen/scheme/${scheme.id}`)} style={styles.card}>
        <SchemeHeading scheme={scheme} />
        <View style={layout.spreadRow}>
          <Text variant="title" style={layout.shrink}>
            {scheme.highlight[language]}
          </Text>
          <StatusChip {...ELIGIBILITY_APPEARANCES[status]} label={t(`eligibility.statuses.${status}`)} />
        </View>
        {showsReason && <Text variant="caption">{describeReason(assessment)}</Text>}
      </Card>
      {/* A sibling of the card, because a screen reader cannot reach a button inside another. */}
      <StarButton scheme={scheme} isSaved={isSaved} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
