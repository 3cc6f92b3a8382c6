import type { Language } from '@/domain/language';
import { colors } from '@/styles/tokens';

import { html, type Html } from './html';

// The print view cannot use the app's fonts. Android ships Noto Sans Devanagari and iOS ships Kohinoor Devanagari.
const BASE_CSS = `
  @page { size: A4; margin: 14mm; }
  * { box-sizing: border-box; margin: 0; }
  body {
    font: 10.5pt/1.5 Roboto, -apple-system, 'Noto Sans', 'Noto Sans Devanagari', 'Kohinoor Devanagari', sans-serif;
    color: ${colors.text};
    overflow-wrap: break-word;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
`;

interface PdfPage {
  title: string;
  language: Language;
  /** Inserted without escaping, so it must hold no user's text. */
  css: string;
  body: Html;
}

/** Returns the A4 document for `device.sharing.sharePdf`. Its printable area is 182 × 269 mm; images are data URIs. */
export function renderPdfPage({ title, language, css, body }: PdfPage): string {
  const styleElement: Html = { markup: `<style>${BASE_CSS}${css}</style>` };

  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
        />
        <title>${title}</title>
        ${styleElement}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}
