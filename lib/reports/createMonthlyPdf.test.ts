import '@/lib/i18n/i18n';

import { changeLanguage } from 'i18next';

import { ZERO_COUNTS } from '@/domain/stats/areaStats';
import { createFormatter } from '@/lib/i18n/formatter';
import { renderReport } from '@/lib/pdf/reportLayout';
import { buildInspection } from '@/tests/support/inspectionRecords';

import { createMonthlyPdf } from './createMonthlyPdf';
import { createMonthlyReport } from './monthlyReport';

beforeAll(() => changeLanguage('en'));

/** Returns the document's body with each run of tags and white space reduced to one space. */
function renderText({ counts = {}, inspections = [], supervisors = [], staleSince = null }) {
  const format = createFormatter('en');
  const report = createMonthlyReport({
    month: '2027-01',
    counts: { ...ZERO_COUNTS, ...counts },
    inspections,
    supervisors,
  });
  const markup = renderReport(createMonthlyPdf(report, { areaLabel: 'Mohi', staleSince }, format), new Map(), format);
  return markup.split('<body>')[1].replace(/(<[^>]*>|\s)+/g, ' ');
}

describe('createMonthlyPdf', () => {
  it('shows no rate or score for a month without activity', () => {
    expect(renderText({})).toContain('0 Received – Resolved in 7 days – Inspection score');
  });

  it('counts an overdue complaint under one status only', () => {
    const counts = { receivedCount: 5, openCount: 5, overdueCount: 2 };

    expect(renderText({ counts })).toContain('Open, not yet due 3 Overdue 2');
  });

  it('lists each inspection with its date and score', () => {
    expect(renderText({ inspections: [buildInspection({ lanesDry: 'photo' })] })).toContain(
      'Market 20 January 94 Good',
    );
  });

  it("lists a supervisor's days under their escaped name", () => {
    const supervisors = [{ name: '<Ramesh>', presentDayCount: 18, absentDayCount: 6, expectedDayCount: 24 }];

    expect(renderText({ supervisors })).toContain('&#60;Ramesh&#62; 18 6 75%');
  });

  it('dates figures that come from the offline cache', () => {
    expect(renderText({ staleSince: '2025-01-20T06:00:00Z' })).toContain('Figures as of 20 January 2025, 11:30 am');
  });
});
