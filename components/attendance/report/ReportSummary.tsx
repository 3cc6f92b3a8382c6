import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MetricCard, MetricRow } from '@/components/ui/MetricCard';
import { Notice } from '@/components/ui/Notice';
import type { AttendanceReport } from '@/domain/attendance/report';
import { useFormat } from '@/lib/i18n/useFormat';

import { DAY_APPEARANCES } from '../appearance';

export function ReportSummary({ report }: { report: AttendanceReport }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { counts, unmarkedStatus } = report;

  if (unmarkedStatus === 'dayOff') {
    return (
      <Notice
        tone="neutral"
        icon="calendar-blank-outline"
        title={t('attendance.days.dayOff')}
        message={t('attendance.dayOffMessage')}
      />
    );
  }
  return (
    <MetricRow>
      <MetricCard tone="success" value={formatNumber(counts.present)} label={t('attendance.days.present')} />
      <MetricCard
        tone={DAY_APPEARANCES[unmarkedStatus].tone}
        value={formatNumber(counts.absent)}
        label={t(`attendance.days.${unmarkedStatus}`)}
      />
      <MetricCard value={formatNumber(counts.all)} label={t('attendanceReport.posted')} />
    </MetricRow>
  );
}
