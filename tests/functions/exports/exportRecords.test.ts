import { Query } from 'firebase-admin/firestore';

import { formatComplaintNumber } from '@/domain/complaints/complaintNumber';
import { exportRecords } from '@/functions/src/exports/exportRecords';
import { createArea, createAreas } from '@/tests/support/areas';
import { createComplaintInStatus, fileComplaint } from '@/tests/support/complaints';
import { sharedContext as context } from '@/tests/support/context';
import { parseExportZip, unzipTexts } from '@/tests/support/exportZip';
import { inspectSite } from '@/tests/support/inspections';
import { createPosition } from '@/tests/support/requests';
import { createSite } from '@/tests/support/sites';
import { createStaffedGp } from '@/tests/support/staffedGp';
import { createOfficial } from '@/tests/support/users';

import { expectRefusal } from '../support/expectRefusal';

const MARCH = { fromDate: '2026-03-01', toDate: '2026-03-31' };
const now = new Date('2026-03-10T20:00:00Z');

let fixture, bdo, complaint, inspection;

beforeAll(async () => {
  fixture = await createStaffedGp(context, { name: 'Mohi', nameHi: 'मोही' });
  bdo = await createOfficial(context, 'bdo', fixture.block);
  const note = 'नाली जाम है, फ़ोन 98290 12345';
  complaint = await createComplaintInStatus(fixture, 'resolved', { now, note, position: createPosition() });
  inspection = await inspectSite(fixture, await createSite(fixture), { now, failedCount: 1, remarks: '=1+1' });

  const otherBlockGp = await createArea(context, 'gp', await createArea(context, 'block', fixture.district), {
    name: 'Kuraj',
  });
  await fileComplaint({ context, gp: otherBlockGp }, { now });
  await fileComplaint({ context, ...(await createAreas(context)) }, { now });

  for (const localTime of ['04-30T23:59:59', '05-01T00:00:00', '05-31T23:59:59', '06-01T00:00:00']) {
    await fileComplaint(fixture, { now: new Date(`2026-${localTime}+05:30`) });
  }
});

function requestExport(data, actor = bdo) {
  return exportRecords(context, { actor, data, now });
}

async function exportRows(data, actor = bdo) {
  return parseExportZip((await requestExport(data, actor)).zipBase64);
}

/** Stands in for storing that many documents. */
function mockRecordCounts(complaintCount, inspectionCount) {
  const spy = jest.spyOn(Query.prototype, 'count');
  for (const count of [complaintCount, inspectionCount]) {
    spy.mockReturnValueOnce({ get: async () => ({ data: () => ({ count }) }) });
  }
}

describe('exportRecords', () => {
  it('writes the complaints of a BDO’s block with area names, numbers and local times', async () => {
    expect((await exportRows(MARCH))['complaints.csv']).toEqual([
      {
        District: fixture.district.name,
        Block: fixture.block.name,
        'Gram Panchayat': 'Mohi',
        'LGD code': fixture.gp.code,
        'Complaint number': formatComplaintNumber(complaint.number),
        Type: 'Drainage',
        Status: 'Resolved',
        'Filed at': '2026-03-11 01:30',
        'Due at': '2026-03-18 01:30',
        'Resolved at': '2026-03-11 01:30',
        'Resolved in 7 days': 'Yes',
        Supervisor: 'Test supervisor',
        Households: '1',
        'Times reopened': '0',
        'Rating out of 5': '',
        'Citizen note': 'नाली जाम है, फ़ोन ***',
        'Work done': 'Drain cleared',
        'Reason for rejection': '',
        'Reason for reopening': '',
      },
    ]);
  });

  it('writes an inspection with its score and failed questions', async () => {
    expect((await exportRows(MARCH))['inspections.csv']).toMatchObject([
      {
        'Gram Panchayat': 'Mohi',
        Site: 'Bus stand toilet',
        'Inspected at': '2026-03-11 01:30',
        Officer: 'Test vdo',
        'Score out of 100': '94',
        Questions: '18',
        'Questions answered No': inspection.items[0].question.en,
        Remarks: "'=1+1",
      },
    ]);
  });

  it('writes headings, area names and statuses in Hindi on request', async () => {
    const files = await exportRows({ ...MARCH, language: 'hi' });

    expect(files['complaints.csv']).toMatchObject([{ 'ग्राम पंचायत': 'मोही', स्थिति: 'समाधान हुआ' }]);
  });

  it('holds nothing that identifies the citizen', async () => {
    const text = unzipTexts((await requestExport(MARCH)).zipBase64)['complaints.csv'];

    const identifiers = [complaint.citizenId, complaint.photoUrls[0], String(complaint.lat).slice(0, 5), '98290 12345'];
    expect(identifiers.filter((identifier) => text.includes(identifier))).toEqual([]);
  });

  it('includes both end dates at +05:30, newest first', async () => {
    const files = await exportRows({ fromDate: '2026-05-01', toDate: '2026-05-31' });

    expect(files['complaints.csv'].map((row) => row['Filed at'])).toEqual(['2026-05-31 23:59', '2026-05-01 00:00']);
  });

  it('gives a CEO every block of their district and no other', async () => {
    const files = await exportRows(MARCH, await createOfficial(context, 'ceo', fixture.district));

    expect(files['complaints.csv'].map((row) => row['Gram Panchayat']).sort()).toEqual(['Kuraj', 'Mohi']);
  });

  it('names the file after the area and the dates', async () => {
    const { fileName } = await requestExport(MARCH);

    expect(fileName).toBe(`ujla-gaon-test-block-${fixture.block.code}-2026-03-01-to-2026-03-31.zip`);
  });

  it('accepts 366 days without records', async () => {
    const files = await exportRows({ fromDate: '2024-01-01', toDate: '2024-12-31' });

    expect(files).toEqual({ 'complaints.csv': [], 'inspections.csv': [] });
  });

  it('refuses 367 days', async () => {
    await expectRefusal(requestExport({ fromDate: '2024-01-01', toDate: '2025-01-01' }), 'rangeTooLong', {
      limit: 366,
    });
  });

  it('counts the complaints and inspections of the range', async () => {
    const result = await requestExport({ fromDate: '2026-03-01', toDate: '2026-06-30' });

    expect(result).toMatchObject({ complaintCount: 5, inspectionCount: 1 });
  });

  it('accepts 100,000 complaints and inspections together', async () => {
    mockRecordCounts(60_000, 40_000);

    await expect(requestExport(MARCH)).resolves.toMatchObject({ complaintCount: 60_000 });
  });

  it('refuses 100,001', async () => {
    mockRecordCounts(60_000, 40_001);

    await expectRefusal(requestExport(MARCH), 'tooManyRows', { limit: 100_000 });
  });

  it.each([
    ['2026-03-02', '2026-03-01'],
    ['2026-02-30', '2026-03-01'],
    ['01/03/2026', '31/03/2026'],
  ])('refuses the range from %s to %s', async (fromDate, toDate) => {
    await expectRefusal(requestExport({ fromDate, toDate }), 'invalidRequest');
  });

  it.each(['citizen', 'supervisor', 'vdo', 'smd'])('refuses the role %s', async (role) => {
    await expectRefusal(requestExport(MARCH, { ...bdo, role }), 'notAllowed');
  });
});
