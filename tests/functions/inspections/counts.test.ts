import { submitInspection } from '@/functions/src/inspections/submitInspection';
import { readAreaStats } from '@/tests/support/documents';
import { createInspectionRequest, inspectSite } from '@/tests/support/inspections';
import { createSite } from '@/tests/support/sites';
import { createStaffedGp } from '@/tests/support/staffedGp';

const now = new Date('2026-11-02T06:00:00Z');
let fixture;
let site;

beforeEach(async () => {
  fixture = await createStaffedGp();
  site = await createSite(fixture, { sectionIds: ['sweeping'] });
});

describe('inspection counts', () => {
  it('reach the GP, block and district, for the month and for all time', async () => {
    await inspectSite(fixture, site, { now });
    await inspectSite(fixture, site, { now, failedCount: 1 });

    for (const area of [fixture.gp, fixture.block, fixture.district]) {
      for (const period of ['2026-11', 'allTime']) {
        const stats = await readAreaStats(fixture.context, area.id, period);
        expect(stats).toMatchObject({ inspectionCount: 2, inspectionScoreSum: 150 });
      }
    }
  });

  it.each([
    ['2026-10-31T23:59:00+05:30', '2026-10'],
    ['2026-11-01T00:01:00+05:30', '2026-11'],
  ])('put a late upload captured at %s in month %s', async (capturedAt, expectedMonth) => {
    await inspectSite(fixture, site, { now, capturedAt });

    expect(await readAreaStats(fixture.context, fixture.gp.id, expectedMonth)).toMatchObject({ inspectionCount: 1 });
  });

  it('are unchanged by a replay', async () => {
    const call = { actor: fixture.vdo, data: await createInspectionRequest(fixture, site, { failedCount: 1 }), now };
    await submitInspection(fixture.context, call);

    await submitInspection(fixture.context, call);

    expect(await readAreaStats(fixture.context, fixture.gp.id)).toMatchObject({ inspectionCount: 1 });
  });
});
