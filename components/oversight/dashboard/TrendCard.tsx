import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { useTheme } from 'react-native-paper';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptySection } from '@/components/ui/EmptySection';
import { Text } from '@/components/ui/Text';
import type { TrendPoint } from '@/domain/stats/dashboard';
import { useFormat } from '@/lib/i18n/useFormat';
import { layout } from '@/styles/layout';
import { colors, spacing } from '@/styles/tokens';

import { Legend } from '../Legend';
import { CHART_THEME } from './chartTheme';
import { TrendTable, type TrendProps } from './TrendTable';

const CHART_HEIGHT_DP = 150;
/** The screen's padding and the card's padding and border, on both sides. */
const HORIZONTAL_INSET_DP = 2 * (spacing.lg + spacing.md + 1);
/** The chart divides its axis into four steps, and a count has no fractions. */
const MIN_AXIS_COUNT = 4;

export function TrendCard({ trend, onSelect }: TrendProps): ReactElement {
  const { t } = useTranslation();
  const [isTableShown, setIsTableShown] = useState(false);

  if (trend.every((point) => point.receivedCount === 0)) {
    return (
      <Card title={t('dashboard.trend')}>
        <EmptySection icon="chart-line" message={t('dashboard.trendEmpty')} />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <TrendChart trend={trend} />
      {isTableShown && <TrendTable trend={trend} onSelect={onSelect} />}
      <Button
        variant="text"
        icon={isTableShown ? 'chevron-up' : 'chevron-down'}
        label={t(isTableShown ? 'dashboard.hideFigures' : 'dashboard.showFigures')}
        onPress={() => setIsTableShown(!isTableShown)}
      />
    </Card>
  );
}

function TrendChart({ trend }: { trend: TrendPoint[] }): ReactElement {
  const { t } = useTranslation();
  const { formatMonth, formatNumber, formatPattern } = useFormat();
  const { primary } = useTheme().colors;
  const { width } = useWindowDimensions();

  const series = [
    { yKey: 'receivedCount' as const, label: t('dashboard.metrics.received'), color: primary, area: true },
    { yKey: 'resolvedCount' as const, label: t('dashboard.resolved'), color: colors.chartTeal },
  ];
  const description = trend.map((point) => t('dashboard.trendPoint', { ...point, month: formatMonth(point.month) }));
  const maxCount = Math.max(MIN_AXIS_COUNT, ...trend.map((point) => point.receivedCount));

  return (
    <>
      <View style={layout.spreadRow}>
        <Text variant="title" role="heading">
          {t('dashboard.trend')}
        </Text>
        <Legend items={series} />
      </View>
      <LineChart
        data={trend.map((point) => ({ ...point, label: formatPattern(`${point.month}-01`, 'MMM') }))}
        xKey="label"
        series={series}
        width={width - HORIZONTAL_INSET_DP}
        height={CHART_HEIGHT_DP}
        yDomain={{ min: 0, max: maxCount, nice: true }}
        formatYLabel={formatNumber}
        labelStrategy="skip"
        showHorizontalGridLines
        showDots={false}
        legend={false}
        theme={CHART_THEME}
        accessibilityLabel={description.join(' ')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 0 },
});
