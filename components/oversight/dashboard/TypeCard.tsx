import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DonutChart } from 'react-native-chart-kit/v2';
import { useTheme } from 'react-native-paper';

import { Card } from '@/components/ui/Card';
import { EmptySection } from '@/components/ui/EmptySection';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ComplaintType } from '@/domain/complaints/complaint';
import type { Totals } from '@/domain/stats/dashboard';
import { getPercentage } from '@/domain/stats/rates';
import { formatRate } from '@/lib/i18n/formatFigures';
import { useFormat } from '@/lib/i18n/useFormat';
import { layout } from '@/styles/layout';
import { colors, MAX_BAR_FONT_SCALE, spacing, TOUCH_TARGET_DP } from '@/styles/tokens';

import { ColorSwatch } from '../Legend';
import { CHART_THEME } from './chartTheme';

const CHART_SIZE_DP = 184;

interface TypeCardProps {
  totals: Pick<Totals, 'receivedCount' | 'types'>;
  onSelect: (type: ComplaintType) => void;
}

export function TypeCard({ totals, onSelect }: TypeCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const colorByType: Record<ComplaintType, string> = {
    doorToDoor: useTheme().colors.primary,
    sweeping: colors.chartAmber,
    drainage: colors.chartTeal,
    csc: colors.chartSlate,
    rrcDump: colors.chartPink,
  };

  if (totals.receivedCount === 0) {
    return (
      <Card title={t('dashboard.byType')}>
        <EmptySection icon="chart-donut" message={t('dashboard.typesEmpty')} />
      </Card>
    );
  }

  const slices = totals.types
    .map((slice) => ({ ...slice, label: t(`complaintTypes.${slice.type}`), color: colorByType[slice.type] }))
    .sort((first, second) => second.receivedCount - first.receivedCount);
  const description = slices.map(
    ({ label, receivedCount }) => `${label}: ${formatRate(getPercentage(receivedCount, totals.receivedCount))}`,
  );

  return (
    <Card title={t('dashboard.byType')} style={styles.card}>
      <View style={styles.chart}>
        <DonutChart
          data={slices}
          valueKey="receivedCount"
          labelKey="label"
          colorKey="color"
          width={CHART_SIZE_DP}
          height={CHART_SIZE_DP}
          innerRadiusRatio={0.64}
          sliceSeparator
          legend={false}
          centerLabel={
            <Text variant="heading" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {formatNumber(totals.receivedCount)}
            </Text>
          }
          theme={CHART_THEME}
          accessibilityLabel={description.join(', ')}
        />
      </View>
      {slices.map(({ type, label, color, receivedCount }) => (
        <Touchable key={type} onPress={() => onSelect(type)} style={[layout.row, styles.row]}>
          <ColorSwatch color={color} />
          <Text style={layout.fill}>{label}</Text>
          <Text variant="label">{formatNumber(receivedCount)}</Text>
          <Icon name="chevron-right" size={20} />
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 0 },
  chart: { alignItems: 'center', paddingBottom: spacing.sm },
  row: { minHeight: TOUCH_TARGET_DP, gap: spacing.sm, borderTopWidth: 1, borderColor: colors.border },
});
