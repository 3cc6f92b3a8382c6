import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatRate, formatScore } from '@/lib/i18n/formatFigures';
import { useFormat } from '@/lib/i18n/useFormat';
import type { RankingRow } from '@/lib/oversight/rankingRows';
import { layout } from '@/styles/layout';
import { radius, spacing, tones } from '@/styles/tokens';

import { ScoreBar } from './ScoreBar';
import { useScoreParts } from './useScoreParts';

const MAX_HIGHLIGHTED_RANK = 3;

export function RankingCard({ row, onPress }: { row: RankingRow; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatAreaLabel, formatAreaName } = useFormat();
  const partValues = useScoreParts().map(({ name, formatValue }) => formatValue(row[name]));
  const { rank, rejectionRate } = row;
  const name = formatAreaName(row);
  const blockLabel = row.block && formatAreaLabel('block', row.block);
  const score = formatScore(row.score, 1);
  const summary = rank === null ? t('rankings.noData') : t('rankings.summary', { rank, score });

  return (
    <Touchable aria-label={[name, blockLabel, summary].join(', ')} onPress={onPress}>
      <Card style={layout.row}>
        <RankBadge rank={rank} />
        <View style={styles.details}>
          <View style={layout.row}>
            <View style={styles.names}>
              <Text variant="title">{name}</Text>
              <Text variant="caption">{blockLabel}</Text>
            </View>
            {rank !== null && <Text variant="heading">{score}</Text>}
          </View>
          {rank !== null && <ScoreBar ranking={row} />}
          <View style={layout.spreadRow}>
            <Text variant="caption">{rank === null ? summary : partValues.join(' · ')}</Text>
            {Boolean(rejectionRate) && (
              <Text variant="caption" color={tones.warning.text}>
                {t('rankings.rejected', { rate: formatRate(rejectionRate) })}
              </Text>
            )}
            {row.isDistrictRate && <Text variant="caption">{t('rankings.districtRate')}</Text>}
          </View>
        </View>
      </Card>
    </Touchable>
  );
}

function RankBadge({ rank }: { rank: number | null }): ReactElement {
  const { primary, primaryContainer } = useTheme().colors;
  const isHighlighted = rank !== null && rank <= MAX_HIGHLIGHTED_RANK;
  const { text, background } = isHighlighted ? tones.pending : { text: primary, background: primaryContainer };

  return (
    <View style={[layout.center, styles.badge, { backgroundColor: background }]}>
      <Text variant="label" color={text}>
        {formatScore(rank)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1, gap: spacing.xs },
  names: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  badge: { minWidth: 40, minHeight: 40, paddingHorizontal: spacing.xs, borderRadius: radius.md },
});
