import { t } from 'i18next';

import { formatRate, formatScore } from '@/lib/i18n/formatFigures';
import type { Formatter } from '@/lib/i18n/formatter';
import { getScoreTone } from '@/lib/inspections/describeInspection';
import type { Metric } from '@/lib/pdf/reportLayout';

import type { MonthlyReport } from './monthlyReport';

/** The three figures that head the monthly report, on screen and in its PDF. */
export function listReportMetrics({ totals, inspectionScore }: MonthlyReport, format: Formatter): Metric[] {
  const { receivedCount, resolutionRate } = totals;
  const scoreTone = inspectionScore === null ? undefined : getScoreTone(Math.round(inspectionScore));
  return [
    { value: format.formatNumber(receivedCount), label: t('reports.received') },
    { value: formatRate(resolutionRate), label: t('reports.resolutionRate') },
    { value: formatScore(inspectionScore), label: t('reports.inspectionScore'), tone: scoreTone },
  ];
}
