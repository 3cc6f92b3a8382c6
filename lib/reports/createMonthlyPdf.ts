import { t } from 'i18next';

import { getAttendanceRatePct } from '@/domain/attendance/dayCounts';
import { listPhotoUrls } from '@/domain/inspections/answers';
import { formatRate } from '@/lib/i18n/formatFigures';
import type { Formatter } from '@/lib/i18n/formatter';
import { SCORE_BAND_TONES } from '@/lib/inspections/describeInspection';
import { html, type Html } from '@/lib/pdf/html';
import type { PhotoDataUris } from '@/lib/pdf/readPhotoDataUris';
import {
  renderChip,
  renderMetrics,
  renderNotice,
  renderProblem,
  renderTable,
  type PdfReport,
} from '@/lib/pdf/reportLayout';

import { listReportMetrics } from './listReportMetrics';
import type { MonthlyReport } from './monthlyReport';

interface ReportOrigin {
  areaLabel: string;
  /** When the server last confirmed the report; null while it is live. */
  staleSince: string | null;
}

export function createMonthlyPdf(report: MonthlyReport, origin: ReportOrigin, format: Formatter): PdfReport {
  const { areaLabel, staleSince } = origin;
  return {
    fileName: `monthly-report-${report.month}.pdf`,
    title: t('reports.title'),
    subtitle: `${areaLabel} · ${format.formatMonth(report.month)}`,
    photoUrls: listPhotoUrls(report.failedQuestions),
    renderBody: (photos) => [
      staleSince ? renderNotice(t('reports.asOf', { time: format.formatDateTime(staleSince) })) : null,
      renderMetrics(listReportMetrics(report, format)),
      renderComplaints(report, format),
      renderAttendance(report),
      renderInspections(report, format),
      renderFailedQuestions(report, photos, format),
    ],
  };
}

function renderEmptyMessage(message: string): Html {
  return html`<p class="muted">${message}</p>`;
}

function renderComplaints({ statuses, totals }: MonthlyReport, { formatNumber }: Formatter): Html {
  const statusTable = renderTable(
    [t('reports.columns.status'), t('reports.columns.count')],
    statuses.map(({ group, count }) => [t(`reports.statuses.${group}`), formatNumber(count)]),
  );
  const typeTable = renderTable(
    [t('reports.columns.type'), t('reports.columns.count')],
    totals.types.map(({ type, receivedCount }) => [t(`complaintTypes.${type}`), formatNumber(receivedCount)]),
  );
  return html`<h2>${t('tabs.complaints')}</h2>
    <div class="columns">${statusTable}${typeTable}</div>`;
}

function renderAttendance({ supervisors }: MonthlyReport): Html {
  const table = renderTable(
    [t('roles.supervisor'), t('reports.columns.present'), t('reports.columns.absent'), t('tabs.attendance')],
    supervisors.map((row) => [
      row.name,
      row.presentDayCount,
      row.absentDayCount,
      formatRate(getAttendanceRatePct(row)),
    ]),
  );
  return html`<h2>${t('tabs.attendance')}</h2>
    ${supervisors.length > 0 ? table : renderEmptyMessage(t('attendance.noSupervisorsTitle'))}`;
}

function renderInspections({ inspections }: MonthlyReport, { formatPattern }: Formatter): Html {
  const table = renderTable(
    [t('reports.columns.site'), t('reports.columns.date'), t('inspections.score'), t('inspectionReport.result')],
    inspections.map(({ siteName, capturedAt, score, scoreBand }) => [
      siteName,
      formatPattern(capturedAt, 'd MMMM'),
      score,
      renderChip(SCORE_BAND_TONES[scoreBand], t(`inspections.bands.${scoreBand}`)),
    ]),
  );
  return html`<h2>${t('reports.inspectionScores')}</h2>
    ${inspections.length > 0 ? table : renderEmptyMessage(t('reports.noInspections'))}`;
}

function renderFailedQuestions(
  { failedQuestions }: MonthlyReport,
  photos: PhotoDataUris,
  { language }: Formatter,
): Html | null {
  if (failedQuestions.length === 0) return null;
  const figures = failedQuestions.map(({ photoUrl, question, failedCount, askedCount }) =>
    renderProblem(photos.get(photoUrl), question[language], t('reports.failedCount', { failedCount, askedCount })),
  );
  return html`<h2>${t('reports.mostFailed')}</h2>
    ${figures}`;
}
