import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MetricCard, MetricRow } from '@/components/ui/MetricCard';
import { Notice } from '@/components/ui/Notice';
import type { Totals } from '@/domain/stats/dashboard';
import { formatRate } from '@/lib/i18n/formatFigures';
import { useFormat } from '@/lib/i18n/useFormat';
import type { Metric } from '@/lib/oversight/complaintSelection';
import { useIdentity } from '@/lib/session/useIdentity';

import { getRateTone } from '../getRateTone';

interface MetricsProps {
  totals: Totals;
  onSelect: (metric: Metric) => void;
}

export function PrimaryMetrics({ totals, onSelect }: MetricsProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { role } = useIdentity();
  const canAct = role === 'vdo' || role === 'bdo';

  return (
    <>
      <MetricRow>
        <MetricCard
          label={t('dashboard.metrics.received')}
          value={formatNumber(totals.receivedCount)}
          onPress={() => onSelect('received')}
        />
        <MetricCard
          label={t('dashboard.metrics.resolved')}
          value={formatRate(totals.resolutionRate)}
          tone={getRateTone(totals.resolutionRate)}
          onPress={() => onSelect('resolved')}
        />
        <MetricCard
          label={t('dashboard.metrics.overdue')}
          value={formatNumber(totals.overdueCount)}
          tone={totals.overdueCount > 0 ? 'danger' : undefined}
          onPress={() => onSelect('overdue')}
        />
      </MetricRow>
      {totals.attentionCount > 0 && (
        <Notice
          tone="danger"
          icon="flag"
          title={t(canAct ? 'dashboard.needYou' : 'dashboard.needAttention', { count: totals.attentionCount })}
          onPress={() => onSelect('attention')}
        />
      )}
    </>
  );
}

export function SecondaryMetrics({ totals, onSelect }: MetricsProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();

  return (
    <MetricRow>
      <MetricCard
        label={t('dashboard.metrics.open')}
        value={formatNumber(totals.openCount)}
        onPress={() => onSelect('open')}
      />
      <MetricCard
        label={t('dashboard.metrics.reopened')}
        value={formatRate(totals.reopeningRate)}
        onPress={() => onSelect('reopened')}
      />
      <MetricCard
        label={t('dashboard.metrics.rejected')}
        value={formatRate(totals.rejectionRate)}
        onPress={() => onSelect('rejected')}
      />
    </MetricRow>
  );
}
