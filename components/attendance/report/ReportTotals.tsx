import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { getAttendanceRatePct } from '@/domain/attendance/dayCounts';
import type { AttendanceReport, ReportCounts } from '@/domain/attendance/report';
import { useFormat } from '@/lib/i18n/useFormat';

import { AttendanceBar } from '../AttendanceBar';

interface SupervisorGroup {
  id: string | null;
  title: string;
  counts: ReportCounts;
  onPress?: () => void;
}

export function ContractorTotals({ report }: { report: AttendanceReport }): ReactElement {
  const { t } = useTranslation();
  const groups = report.contractors.map(({ id, name, counts }) => ({
    id,
    counts,
    title: name ?? t('attendanceReport.noContractor'),
  }));
  return <TotalsCard title={t('attendanceReport.byContractor')} report={report} groups={groups} />;
}

export function BlockTotals({
  report,
  onSelect,
}: {
  report: AttendanceReport;
  onSelect: (blockId: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatAreaName } = useFormat();
  const groups = report.blocks.map(({ id, name, counts }) => ({
    id,
    counts,
    title: formatAreaName(name),
    onPress: () => onSelect(id),
  }));
  return <TotalsCard title={t('attendanceReport.byBlock')} report={report} groups={groups} />;
}

/** Lists the groups with the lowest attendance first. */
function TotalsCard({
  title,
  report,
  groups,
}: {
  title: string;
  report: AttendanceReport;
  groups: SupervisorGroup[];
}): ReactElement {
  const { t } = useTranslation();
  const bars = groups.map(({ counts, ...group }) => ({
    ...group,
    caption: t('attendanceReport.presentOfAll', { present: counts.present, total: counts.all }),
    ratePct: getAttendanceRatePct({
      presentDayCount: counts.present,
      expectedDayCount: report.unmarkedStatus === 'dayOff' ? 0 : counts.all,
    }),
  }));

  return (
    <Card title={title}>
      {bars
        .sort((first, second) => (first.ratePct ?? 0) - (second.ratePct ?? 0))
        .map(({ id, ...bar }) => (
          <AttendanceBar key={id} {...bar} />
        ))}
    </Card>
  );
}
