import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui/Chips';
import { IconText } from '@/components/ui/IconText';
import {
  matchesReportFilter,
  REPORT_FILTERS,
  type AttendanceReport,
  type ReportFilter,
} from '@/domain/attendance/report';
import { useFormat } from '@/lib/i18n/useFormat';

interface RowFiltersProps {
  report: AttendanceReport;
  filter: ReportFilter | 'all';
  onChange: (filter: ReportFilter | 'all') => void;
}

export function RowFilters({ report, filter, onChange }: RowFiltersProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { counts, rows, unmarkedStatus } = report;
  const listedRowCount = rows.filter((row) => matchesReportFilter(row, filter)).length;
  const labels = {
    all: t('common.all'),
    absent: t(unmarkedStatus === 'notMarked' ? 'attendance.days.notMarked' : 'attendance.days.absent'),
    rejected: t('attendanceReport.rejectedScan'),
    late: t('attendance.lateUpload'),
    present: t('attendance.days.present'),
  };

  return (
    <>
      <ChipRow>
        {(['all', ...REPORT_FILTERS] as const).map((option) => (
          <Chip
            key={option}
            label={`${labels[option]} (${formatNumber(counts[option])})`}
            isSelected={option === filter}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipRow>
      {listedRowCount < counts[filter] && (
        <IconText
          icon="information-outline"
          text={t('attendanceReport.partialList', { listed: listedRowCount, total: formatNumber(counts[filter]) })}
        />
      )}
    </>
  );
}
