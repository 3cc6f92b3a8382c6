import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MetricCard, MetricRow } from '@/components/ui/MetricCard';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Totals } from '@/domain/stats/dashboard';
import { formatRate } from '@/lib/i18n/formatFigures';
import { useFormat } from '@/lib/i18n/useFormat';
import type { Metric } from '@/lib/oversight/complaintSelection';
import { useIdentity } from '@/lib/session/useIdentity';
import type { Tone } from '@/styles/tokens';

import { getRateTone } from '../getRateTone';

interface DashboardMetricsProps {
  totals: Totals;
  updatedAt: string | null;
  onSelect: (metric: Metric) => void;
}

export function DashboardMetrics({ totals, updatedAt, onSelect }: DashboardMetricsProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatRecentTime } = useFormat();
  const { role } = useIdentity();

  function renderMetric(metric: Exclude<Metric, 'attention' | 'rated'>, value: string, tone?: Tone): ReactElement {
    return (
      <MetricCard label={t(`dashboard.metrics.${metric}`)} value={value} tone={tone} onPress={() => onSelect(metric)} />
    );
  }

  return (
    <>
      <MetricRow>
        {renderMetric('received', formatNumber(totals.receivedCount))}
        {renderMetric('resolved', formatRate(totals.resolutionRate), getRateTone(totals.resolutionRate))}
        {renderMetric('overdue', formatNumber(totals.overdueCount), totals.overdueCount > 0 ? 'danger' : undefined)}
      </MetricRow>
      {totals.attentionCount > 0 && (
        <Notice
          tone="danger"
          icon="flag"
          title={t(role === 'smd' ? 'dashboard.needAttention' : 'dashboard.needYou', { count: totals.attentionCount })}
          onPress={() => onSelect('attention')}
        />
      )}
      <MetricRow>
        {renderMetric('open', formatNumber(totals.openCount))}
        {renderMetric('reopened', formatRate(totals.reopeningRate))}
        {renderMetric('rejected', formatRate(totals.rejectionRate))}
      </MetricRow>
      {updatedAt !== null && (
        <Text variant="caption">{t('dashboard.scope', { time: formatRecentTime(updatedAt) })}</Text>
      )}
    </>
  );
}
