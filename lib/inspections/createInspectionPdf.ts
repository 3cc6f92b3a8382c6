import { t } from 'i18next';

import { listPhotoUrls } from '@/domain/inspections/answers';
import type { InspectionItem } from '@/domain/inspections/inspection';
import { countYesAnswers } from '@/domain/inspections/score';
import { groupItemsBySection, isPositionSuspect, listFailedItems } from '@/domain/inspections/summary';
import type { Language } from '@/domain/language';
import { getCalendarDate } from '@/domain/time';
import type { Formatter } from '@/lib/i18n/formatter';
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

import { describePosition, SCORE_BAND_TONES } from './describeInspection';
import type { InspectionView } from './inspectionView';

const FILE_ID_LENGTH = 8;

export function createInspectionPdf(inspection: InspectionView, format: Formatter): PdfReport {
  const { id, capturedAt, siteName, gpName, items, remarks } = inspection;

  return {
    // A site's name can hold characters that a file name cannot.
    fileName: `inspection-${getCalendarDate(capturedAt)}-${id.slice(-FILE_ID_LENGTH)}.pdf`,
    title: t('inspectionReport.title'),
    subtitle: `${siteName} · ${format.formatAreaLabel('gp', gpName)}`,
    photoUrls: listPhotoUrls(items),
    renderBody: (photos) => [
      renderSummary(inspection, format),
      renderProblems(listFailedItems(items), photos, format.language),
      renderRemarks(remarks),
      renderAnswers(items, format.language),
    ],
  };
}

function renderSummary(inspection: InspectionView, format: Formatter): Html {
  const { score, scoreBand, capturedAt, officerName, items, unsentStatus } = inspection;
  const { yesCount, totalCount } = countYesAnswers(items);
  const tone = SCORE_BAND_TONES[scoreBand];
  const metrics = renderMetrics([
    { value: `${score} / 100`, label: t('inspections.score'), tone },
    { value: t(`inspections.bands.${scoreBand}`), label: t('inspectionReport.result'), tone },
    { value: `${yesCount} / ${totalCount}`, label: t('inspectionReport.yesAnswers') },
  ]);
  const byline = t('inspectionReport.byline', {
    name: officerName,
    date: format.formatFullDate(capturedAt),
    time: format.formatTime(capturedAt),
  });
  const positionText = describePosition(inspection, format);

  return html`${unsentStatus && renderNotice(t('inspectionReport.notReceived'))} ${metrics}
    <p class="facts">${byline}</p>
    <p>${isPositionSuspect(inspection) ? renderChip('warning', positionText) : positionText}</p>`;
}

function renderProblems(failedItems: InspectionItem[], photos: PhotoDataUris, language: Language): Html | null {
  if (failedItems.length === 0) return null;
  return html`<h2>${t('inspections.problemCount', { count: failedItems.length })}</h2>
    ${failedItems.map((item) => renderProblem(photos.get(item.photoUrl), item.question[language], t('common.no')))}`;
}

function renderRemarks(remarks: string): Html | null {
  if (remarks === '') return null;
  return html`<h2>${t('inspectionReport.remarks')}</h2>
    <p class="remarks">${remarks}</p>`;
}

function renderAnswers(items: InspectionItem[], language: Language): Html {
  const tables = groupItemsBySection(items).map((section) =>
    renderTable(
      [section.title[language], t('inspectionReport.answer')],
      section.items.map(({ question, answer }) => [
        question[language],
        answer ? renderChip('success', t('common.yes')) : renderChip('danger', t('common.no')),
      ]),
    ),
  );
  return html`<h2>${t('inspectionReport.allAnswers')}</h2>
    ${tables}`;
}
