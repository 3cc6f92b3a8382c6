import { holidaySchema } from '@/domain/attendance/holiday';
import { siteSchema } from '@/domain/sites/site';
import { getSiteCodes } from '@/functions/src/sites/getSiteCodes';
import { saveSite } from '@/functions/src/sites/saveSite';
import { STATE_ADMINISTRATOR } from '@/tests/support/sites';

import { createImportProject, DISTRICT_ADMIN } from './importProject';

let context, importLines, readCollection;

beforeEach(async () => {
  ({ context, importLines, readCollection } = await createImportProject());
});

describe('a site import', () => {
  const importSite = (line, options) => importLines('sites', ['gp_code,name,latitude,longitude', line], options);
  const callAsAdmin = (handler, data) => handler(context, { actor: STATE_ADMINISTRATOR, data, now: new Date() });
  const saveInApp = (fields) => callAsAdmin(saveSite, { gpId: 'gp-3', name: 'Bus stand', lat: 25, lng: 74, ...fields });

  it('stores a site with its ancestry and the default radius', async () => {
    await importSite('3,Bus stand,25,74');

    expect(siteSchema.array().parse(await readCollection('sites'))).toMatchObject([
      { name: 'Bus stand', districtId: 'district-1', blockId: 'block-2', gpId: 'gp-3', lat: 25, lng: 74, radiusM: 100 },
    ]);
  });

  it('keeps the QR code of a site whose position it corrects', async () => {
    await importSite('3,Bus stand,25,74');
    const [{ qrPayload }] = (await callAsAdmin(getSiteCodes, { blockId: 'block-2' })).sites;

    await importSite('3,Bus stand,25.001,74');

    expect((await callAsAdmin(getSiteCodes, { blockId: 'block-2' })).sites).toMatchObject([{ qrPayload }]);
  });

  it('changes only the position of a site of that name that the app created', async () => {
    await saveInApp({ id: 'from-app', radiusM: 50 });

    await importSite('3,BUS STAND,25.001,74');

    expect(await readCollection('sites')).toMatchObject([
      { id: 'from-app', name: 'Bus stand', lat: 25.001, radiusM: 50 },
    ]);
  });

  it('does not bring back a site that was renamed in the app', async () => {
    await importSite('3,Bus stand,25,74');
    const [{ id }] = await readCollection('sites');
    await saveInApp({ id, name: 'Old bus stand' });

    await importSite('3,Bus stand,25,74');

    expect(await readCollection('sites')).toMatchObject([{ name: 'Old bus stand' }]);
  });

  it('refuses a name that two sites of the GP share', async () => {
    await saveInApp({ id: 'first' });
    await saveInApp({ id: 'second' });

    expect((await importSite('3,Bus stand,25,74')).problems).toMatchObject([
      { column: 'name', cause: 'ambiguousSite' },
    ]);
  });

  it("refuses a GP outside the administrator's district", async () => {
    const { problems } = await importSite('9,Bus stand,25,74', { actor: DISTRICT_ADMIN });

    expect(problems).toMatchObject([{ column: 'gp_code', cause: 'outsideArea' }]);
  });
});

describe('a holiday import', () => {
  const importHolidays = (lines, options) =>
    importLines('holidays', ['date,name,name_hi,district_code', ...lines], options);

  it('stores a state-wide holiday from only a day-first date and a name', async () => {
    await importLines('holidays', ['Date;Name;Moon', '02/03/2026;Holika Dahan;false']);

    expect(holidaySchema.array().parse(await readCollection('holidays'))).toMatchObject([
      { date: '2026-03-02', name: { en: 'Holika Dahan', hi: 'Holika Dahan' }, districtId: null },
    ]);
  });

  it('keeps two festivals that share a date', async () => {
    await importHolidays(['14/04/2026,Ambedkar Jayanti', '14/04/2026,Baisakhi']);

    expect(await readCollection('holidays')).toHaveLength(2);
  });

  it('adds a Hindi name to the holiday of an earlier run', async () => {
    await importHolidays(['2026-11-08,Deepawali']);

    await importHolidays(['08/11/2026,Deepawali,दीपावली']);

    expect(await readCollection('holidays')).toMatchObject([{ name: { hi: 'दीपावली' } }]);
  });

  it('does not bring back the date of a holiday that was moved in the app', async () => {
    await importHolidays(['21/03/2026,Eid-ul-Fitr']);
    const [{ id }] = await readCollection('holidays');
    await context.firestore.doc(`holidays/${id}`).update({ date: '2026-03-20' });

    await importHolidays(['21/03/2026,Eid-ul-Fitr']);

    expect(await readCollection('holidays')).toMatchObject([{ date: '2026-03-20' }]);
  });

  it('accepts only their own district from a district administrator', async () => {
    const lines = ['01/04/2026,Fair,,1', '02/04/2026,Fair,,9', '03/04/2026,Fair,,'];

    expect((await importHolidays(lines, { actor: DISTRICT_ADMIN })).problems).toMatchObject([
      { row: 3, cause: 'outsideArea' },
      { row: 4, cause: 'missingValue', expected: '1' },
    ]);
  });
});
