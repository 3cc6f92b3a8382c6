import '@/lib/i18n/i18n';

import { changeLanguage } from 'i18next';

import { createFormatter } from '@/lib/i18n/formatter';
import { renderReport } from '@/lib/pdf/reportLayout';
import { buildInspection } from '@/tests/support/inspectionRecords';

import { createInspectionPdf } from './createInspectionPdf';

async function renderHtml(inspection, language = 'en') {
  await changeLanguage(language);
  const format = createFormatter(language);
  const report = createInspectionPdf(inspection, format);
  return renderReport(report, new Map(report.photoUrls.map((url) => [url, `data:${url}`])), format);
}

describe('createInspectionPdf', () => {
  it('embeds the photo of each no', async () => {
    const markup = await renderHtml(buildInspection({ roadsSwept: 'first', lanesDry: 'second' }));

    expect(markup.match(/src="[^"]*"/g)).toEqual(['src="data:first"', 'src="data:second"']);
  });

  it("escapes every field that holds a user's text", async () => {
    const text = '<script>';
    const wording = { en: text, hi: text };
    const items = [{ questionId: 'id', sectionTitle: wording, question: wording, answer: false, photoUrl: 'photo' }];
    const gpName = { name: text, nameHi: null };

    const markup = await renderHtml({
      ...buildInspection(),
      siteName: text,
      officerName: text,
      remarks: text,
      gpName,
      items,
    });

    // Site, GP, officer, remarks, section title, and the question in its caption and its row.
    expect(markup.match(/<script>|&#60;script&#62;/g)).toEqual(Array(7).fill('&#60;script&#62;'));
  });

  it('writes a Hindi report as a UTF-8 document in Hindi', async () => {
    const markup = await renderHtml(buildInspection(), 'hi');

    expect(markup).toMatch(/lang="hi".*charset="utf-8".*ग्राम पंचायत मोही.*क्या हर घर से रोज़ कचरा उठता है\?/s);
  });

  it('says that a queued inspection has not been received', async () => {
    expect(await renderHtml({ ...buildInspection(), unsentStatus: 'pending' })).toContain('has not received');
  });

  it('states the distance of an inspection made off site', async () => {
    const markup = await renderHtml({ ...buildInspection(), positionCheck: 'offSite', distanceM: 2400 });

    expect(markup).toContain('Filled in 2.4 km from the site');
  });
});
