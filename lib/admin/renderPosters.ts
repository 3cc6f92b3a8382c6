import { toString as renderQrCode } from 'qrcode';

import type { AppConfig } from '@/context/services';
import { getAreaName } from '@/domain/areas/area';
import type { SiteCodes } from '@/domain/sites/site';
import { html, type Html } from '@/lib/pdf/html';
import { renderPdfPage } from '@/lib/pdf/renderPdfPage';
import { strings } from '@/locales';
import { colors, tones } from '@/styles/tokens';

type PosterConfig = Pick<AppConfig, 'stateName' | 'helplineNumber'>;

/** A longer name is set in smaller type, which leaves the code its room. */
const MAX_LARGE_NAME_LENGTH = 28;

// Outlines instead of fills, for office printers. The code shrinks when a long name takes more lines.
const POSTER_CSS = `
  article {
    height: 262mm; display: flex; flex-direction: column; gap: 4mm; padding: 7mm 9mm; text-align: center;
    border: 1.2mm solid ${tones.success.text}; border-radius: 6mm; break-inside: avoid;
  }
  article + article { break-before: page; }
  header, footer { display: flex; justify-content: space-between; align-items: baseline; gap: 6mm; font-size: 12pt; }
  header { padding-bottom: 3mm; border-bottom: 0.3mm solid ${colors.outline}; }
  header strong { font-size: 20pt; color: ${tones.success.text}; }
  footer { padding-top: 3mm; border-top: 0.3mm solid ${colors.outline}; }
  h1 { font-size: 30pt; line-height: 1.35; }
  h1.long { font-size: 18pt; }
  footer strong { white-space: nowrap; }
  .lead { font-size: 16pt; }
  .code { flex: 1; position: relative; }
  .code svg { position: absolute; top: 0; left: 0; width: 100%; height: 100%; }
  h2 { font-size: 26pt; color: ${tones.success.text}; }
  ol { display: flex; gap: 4mm; padding: 0; list-style: none; }
  li { flex: 1; padding: 3mm 2mm; border: 0.3mm solid ${colors.outline}; border-radius: 3mm; font-size: 11pt; }
  li strong { display: block; font-size: 13pt; }
`;

/** Returns a document with one bilingual A4 page for each site. */
export async function renderPosters(sites: SiteCodes['sites'], config: PosterConfig): Promise<string> {
  const posters = await Promise.all(sites.map((site) => renderPoster(site, config)));
  return renderPdfPage({
    title: strings.en.adminPoster.title,
    language: 'hi',
    css: POSTER_CSS,
    body: html`${posters}`,
  });
}

async function renderPoster(site: SiteCodes['sites'][number], config: PosterConfig): Promise<Html> {
  const { hi, en } = strings;
  // Level Q still scans with a quarter of the code torn or faded.
  const qrCode: Html = { markup: await renderQrCode(site.qrPayload, { type: 'svg', errorCorrectionLevel: 'Q' }) };
  const steps = hi.adminPoster.steps.map(
    (step, index) => html`<li><strong>${index + 1}. ${step}</strong>${en.adminPoster.steps[index]}</li>`,
  );

  return html`<article>
    <header>
      <strong>${hi.common.appName} · ${en.common.appName}</strong>
      <span>${config.stateName.hi} · ${config.stateName.en}</span>
    </header>
    <div>
      <h1 class="${site.name.length > MAX_LARGE_NAME_LENGTH && 'long'}">${site.name}</h1>
      <p class="lead">${hi.areaTypes.gp} ${getAreaName(site.gpName, 'hi')} · ${site.gpName.name} ${en.areaTypes.gp}</p>
    </div>
    <div class="code">${qrCode}</div>
    <div>
      <h2>${hi.adminPoster.heading}</h2>
      <p class="lead">${en.adminPoster.heading}</p>
    </div>
    <ol>
      ${steps}
    </ol>
    <footer>
      <span>${hi.adminPoster.doNotRemove} · ${en.adminPoster.doNotRemove}</span>
      <strong>${hi.adminPoster.helpline} · ${en.adminPoster.helpline} ${config.helplineNumber}</strong>
    </footer>
  </article>`;
}
