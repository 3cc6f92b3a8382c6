import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Answer } from '@/domain/inspections/inspection';
import { calculateScore, countYesAnswers, getScoreBand } from '@/domain/inspections/score';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/tokens';

import { ScoreBandChip } from './ScoreBandChip';
import { ScoreRing } from './ScoreRing';

/** The score of `items` with its band. `children` are further chips. */
export function ScoreSummary({ items, children }: { items: Answer[]; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const score = calculateScore(items);

  return (
    <View style={[layout.row, styles.summary]}>
      <ScoreRing score={score} size="large" />
      <View style={layout.fill}>
        <Text variant="title">{t('inspections.scoreOutOf100', { score })}</Text>
        <Text variant="caption">{t('inspections.yesCount', countYesAnswers(items))}</Text>
        <View style={[layout.wrappingRow, styles.chips]}>
          <ScoreBandChip band={getScoreBand(score)} />
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.lg },
  chips: { gap: spacing.xs, marginTop: spacing.xs },
});
