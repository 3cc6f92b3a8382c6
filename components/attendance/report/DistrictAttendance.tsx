import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CachedList } from '@/components/data/CachedList';
import { EmptyState, MessageState } from '@/components/ui/MessageState';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import {
  matchesReportFilter,
  type AttendanceReport,
  type AttendanceReportRequest,
  type ReportFilter,
} from '@/domain/attendance/report';
import { getCalendarDate } from '@/domain/time';
import { useAttendanceReport } from '@/lib/attendance/useAttendanceReport';

import { ReportControls } from './ReportControls';
import { ReportMap } from './ReportMap';
import { ReportRowCard } from './ReportRowCard';
import { ReportSummary } from './ReportSummary';
import { BlockTotals, ContractorTotals } from './ReportTotals';
import { RowFilters } from './RowFilters';

const VIEWS = ['table', 'map', 'totals'] as const;

/** A district's attendance on one date, for its CEO and for the SMD. */
export function DistrictAttendance({ districtId }: { districtId: string }): ReactElement {
  const { t } = useTranslation();
  const [date, setDate] = useState(() => getCalendarDate(new Date()));
  const [blockId, setBlockId] = useState<string | null>(null);
  const [view, setView] = useState<(typeof VIEWS)[number]>('table');
  const [filter, setFilter] = useState<ReportFilter | 'all'>('all');
  const request: AttendanceReportRequest = { districtId, blockId, date };
  const query = useAttendanceReport(request);
  const rows = query.data?.rows.filter((row) => view === 'table' && matchesReportFilter(row, filter));

  function renderOverview(report: AttendanceReport): ReactElement {
    return (
      <>
        <ReportSummary report={report} />
        <SegmentedControl
          label={t('attendanceReport.view')}
          options={VIEWS.map((value) => ({ value, label: t(`attendanceReport.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
        {view === 'table' && <RowFilters report={report} filter={filter} onChange={setFilter} />}
        {view === 'map' && <ReportMap report={report} />}
        {view === 'totals' && <ContractorTotals report={report} />}
        {view !== 'table' && <BlockTotals report={report} onSelect={openBlock} />}
      </>
    );
  }

  function openBlock(id: string): void {
    setBlockId(id);
    setView('table');
  }

  function renderEmptyState(): ReactElement {
    if (query.data?.counts.all === 0) {
      return (
        <EmptyState
          icon="account-off-outline"
          title={t('attendance.noSupervisorsTitle')}
          message={t('attendance.noSupervisorsMessage')}
        />
      );
    }
    if (view !== 'table') return <View />;
    return (
      <MessageState
        icon="account-search-outline"
        tone="neutral"
        title={t('attendanceReport.noRowsTitle')}
        message={t('attendanceReport.noRowsMessage')}
      />
    );
  }

  return (
    <CachedList
      query={{ ...query, data: rows }}
      header={
        <>
          <ReportControls request={request} onChangeDate={setDate} onChangeBlock={setBlockId} />
          {query.data && query.data.counts.all > 0 && renderOverview(query.data)}
        </>
      }
      renderItem={(row) => <ReportRowCard row={row} request={request} />}
      emptyState={renderEmptyState()}
    />
  );
}
