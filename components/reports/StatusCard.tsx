import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { STATUS_APPEARANCES } from '@/components/complaints/appearance';
import { Card } from '@/components/ui/Card';
import { EmptySection } from '@/components/ui/EmptySection';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { StatusAppearance } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/i18n/useFormat';
import type { MonthlyReport, StatusGroup } from '@/lib/reports/monthlyReport';
import { layout } from '@/styles/layout';
import { tones } from '@/styles/tokens';

const GROUP_APPEARANCES: Record<StatusGroup, StatusAppearance> = {
  resolvedOnTime: STATUS_APPEARANCES.resolved,
  resolvedLate: { tone: 'warning', icon: 'clock-check-outline' },
  open: STATUS_APPEARANCES.inProgress,
  overdue: { tone: 'danger', icon: 'clock-alert-outline' },
  rejected: STATUS_APPEARANCES.rejected,
  withdrawn: STATUS_APPEARANCES.withdrawn,
};

export function StatusCard({ report: { statuses, totals } }: { report: MonthlyReport }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();

  if (totals.receivedCount === 0) {
    return (
      <Card title={t('tabs.complaints')}>
        <EmptySection icon="inbox-outline" message={t('reports.noComplaints')} />
      </Card>
    );
  }
  return (
    <Card title={t('reports.byStatus')}>
      {statuses.map(({ group, count }) => {
        const { icon, tone } = GROUP_APPEARANCES[group];
        const label = t(`reports.statuses.${group}`);
        return (
          <View key={group} style={layout.row}>
            <IconTile icon={icon} tone={tone} size={36} />
            <View style={[layout.fill, styles.bar]}>
              <View aria-hidden style={layout.row}>
                <Text style={layout.fill}>{label}</Text>
                <Text variant="label">{formatNumber(count)}</Text>
              </View>
              <ProgressBar
                fraction={count / totals.receivedCount}
                label={`${label}: ${formatNumber(count)}`}
                color={tones[tone].text}
              />
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 2 },
});
