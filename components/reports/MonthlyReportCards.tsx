import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GpAttendanceSection } from '@/components/attendance/GpAttendanceSection';
import { ProblemRow } from '@/components/inspections/report/ProblemRow';
import { TypeCard } from '@/components/oversight/dashboard/TypeCard';
import { Card } from '@/components/ui/Card';
import { MetricCard, MetricRow } from '@/components/ui/MetricCard';
import { listPhotoUrls } from '@/domain/inspections/answers';
import { useFormat } from '@/lib/i18n/useFormat';
import { openSelectedComplaints } from '@/lib/oversight/navigation';
import { listReportMetrics } from '@/lib/reports/listReportMetrics';
import type { MonthlyReport } from '@/lib/reports/monthlyReport';
import { useIdentity } from '@/lib/session/useIdentity';

import { InspectionScoresCard } from './InspectionScoresCard';
import { StatusCard } from './StatusCard';

export function MonthlyReportCards({ report }: { report: MonthlyReport }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormat();
  const { area } = useIdentity();
  const { month, totals, inspections, failedQuestions } = report;

  return (
    <>
      <MetricRow>
        {listReportMetrics(report, formatter).map((metric) => (
          <MetricCard key={metric.label} {...metric} />
        ))}
      </MetricRow>
      <StatusCard report={report} />
      {totals.receivedCount > 0 && (
        <TypeCard
          totals={totals}
          onSelect={(type) => openSelectedComplaints({ ...area, metric: 'received', month, type })}
        />
      )}
      <InspectionScoresCard key={month} inspections={inspections} />
      {failedQuestions.length > 0 && (
        <Card title={t('reports.mostFailed')}>
          {failedQuestions.map(({ failedCount, askedCount, ...item }) => (
            <ProblemRow
              key={item.questionId}
              item={item}
              answerLabel={t('reports.failedCount', { failedCount, askedCount })}
              galleryUrls={listPhotoUrls(failedQuestions)}
            />
          ))}
        </Card>
      )}
      <GpAttendanceSection month={month} />
    </>
  );
}
