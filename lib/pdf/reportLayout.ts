import { t } from 'i18next';

import type { Formatter } from '@/lib/i18n/formatter';
import type { Tone } from '@/styles/tokens';

import { html, type Html } from './html';
import type { PhotoDataUris } from './readPhotoDataUris';
import { renderPdfPage } from './renderPdfPage';
import { REPORT_CSS } from './reportCss';

export interface PdfReport {
  fileName: string;
  title: string;
  subtitle: string;
  /** The photos that `renderBody` needs. */
  photoUrls: string[];
  renderBody(photos: PhotoDataUris): (Html | null)[];
}

export interface Metric {
  value: string;
  label: string;
  tone?: Tone;
}

export function renderReport(report: PdfReport, photos: PhotoDataUris, format: Formatter): string {
  const createdOn = t('reportPdf.createdOn', { date: format.formatFullDate(new Date().toISOString()) });
  const body = html`
    <header>
      <div>
        <h1>${report.title}</h1>
        <p class="subtitle">${report.subtitle}</p>
      </div>
      <div class="brand">
        <strong>${t('common.appName')}</strong>
        <p class="muted">${createdOn}</p>
      </div>
    </header>
    ${report.renderBody(photos)}
  `;
  return renderPdfPage({ title: report.title, language: format.language, css: REPORT_CSS, body });
}

export function renderChip(tone: Tone, label: string): Html {
  return html`<span class="chip ${tone}">${label}</span>`;
}

export function renderNotice(text: string): Html {
  return html`<p class="notice">${renderChip('pending', text)}</p>`;
}

export function renderMetrics(metrics: Metric[]): Html {
  const cards = metrics.map(
    ({ value, label, tone }) => html`<p class="metric"><strong class="${tone}">${value}</strong>${label}</p>`,
  );
  return html`<div class="metrics">${cards}</div>`;
}

/** The first column wraps and is aligned left; the others are aligned right. */
export function renderTable(headings: string[], rows: (Html | string | number)[][]): Html {
  const bodyRows = rows.map(
    (cells) =>
      html`<tr>
        ${cells.map((cell) => html`<td>${cell}</td>`)}
      </tr>`,
  );
  return html`<table>
    <thead>
      <tr>
        ${headings.map((heading) => html`<th>${heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${bodyRows}
    </tbody>
  </table>`;
}

/** A photo above the question that it answers with no. */
export function renderProblem(dataUri: string | undefined, question: string, answerLabel: string): Html {
  return html`<figure>
    <img src="${dataUri}" alt="${t('inspections.photo')}" />
    <figcaption>${question}<br />${renderChip('danger', answerLabel)}</figcaption>
  </figure>`;
}
