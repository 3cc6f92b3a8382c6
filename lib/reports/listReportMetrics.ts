import { t } from 'i18next';

import type { Totals } from '@/domain/stats/dashboard';
import type { Formatter } from '@/lib/i18n/formatter';
import { getScoreTone } from '@/lib/inspections/describeInspection';
import { formatRate, formatScore } from '@/lib/oversight/formatFigures';
import type { Metric } from '@/lib/pdf/reportLayout';

/** The three figures that head the monthly report, on screen and in its PDF. */
export function listReportMetrics(totals: Totals, format: Formatter): Metric[] {
  const { receivedCount, resolutionRate, inspectionScore } = totals;
  const scoreTone = inspectionScore === null ? undefined : getScoreTone(Math.round(inspectionScore));
  return [
    { value: format.formatNumber(receivedCount), label: t('reports.received') },
    { value: formatRate(resolutionRate), label: t('reports.resolutionRate') },
    { value: formatScore(inspectionScore), label: t('reports.inspectionScore'), tone: scoreTone },
  ];
}
