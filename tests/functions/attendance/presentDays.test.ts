import { ZERO_COUNTS } from '@/domain/stats/areaStats';
import { voidAttendance } from '@/functions/src/attendance/voidAttendance';
import { createArea } from '@/tests/support/areas';
import { createGpWithSite, getMorning, readScans, scanSite, uploadScanLate } from '@/tests/support/attendance';
import { readAreaStats, readNotifications } from '@/tests/support/documents';
import { createQueuedFields } from '@/tests/support/requests';
import { createSite } from '@/tests/support/sites';
import { changeOfficial } from '@/tests/support/users';

import { expectRefusal } from '../support/expectRefusal';

const now = getMorning('2026-03-10');

let fixture;
beforeEach(async () => {
  fixture = await createGpWithSite(getMorning('2026-03-02'));
});

function readMarchStats(area = fixture.gp) {
  return readAreaStats(fixture.context, area.id, '2026-03');
}

it('counts three sites in a day as one present day', async () => {
  for (const { qrPayload } of [fixture.site, await createSite(fixture), await createSite(fixture)]) {
    expect(await scanSite(fixture, { now, qrPayload })).toMatchObject({ accepted: true });
  }

  expect(await readMarchStats()).toMatchObject({ presentCountByDate: { '2026-03-10': 1 } });
});

it('keeps a count for each date', async () => {
  await scanSite(fixture, { now });
  await scanSite(fixture, { now: getMorning('2026-03-11') });

  expect((await readMarchStats()).presentCountByDate).toEqual({ '2026-03-10': 1, '2026-03-11': 1 });
});

it('gives every counter to the statistics that a scan creates', async () => {
  await scanSite(fixture, { now });

  expect(await readMarchStats()).toMatchObject(ZERO_COUNTS);
});

it("does not write the district's statistics, for which every morning's scans would contend", async () => {
  await scanSite(fixture, { now });

  expect(await readMarchStats(fixture.district)).toBeUndefined();
});

it('counts a late upload on its capture date, in the earlier month', async () => {
  await uploadScanLate(fixture, '2026-03-31', '2026-04-02');

  expect(await readScans(fixture)).toMatchObject([{ date: '2026-03-31', isLate: true }]);
  expect((await readMarchStats()).presentCountByDate).toEqual({ '2026-03-31': 1 });
});

describe('after a transfer on the 10th', () => {
  beforeEach(async () => {
    const nextGp = await createArea(fixture.context, 'gp', fixture.block);
    await changeOfficial(fixture.context, fixture.supervisor, { areaId: nextGp.id, now });
    fixture.supervisor.gpId = nextGp.id;
  });

  it('counts a queued scan of the 9th in the earlier GP', async () => {
    await uploadScanLate(fixture, '2026-03-09', '2026-03-11');

    expect((await readMarchStats()).presentCountByDate).toEqual({ '2026-03-09': 1 });
  });

  it("rejects a new scan at the earlier GP's site", async () => {
    expect(await scanSite(fixture, { now })).toMatchObject({ reason: 'wrongArea' });
  });
});

describe('voidAttendance', () => {
  async function voidLatestScan(actor = fixture.vdo, reason = 'Was on leave') {
    const data = { ...createQueuedFields(now), attendanceId: (await readScans(fixture)).at(-1).id, reason };
    return voidAttendance(fixture.context, { actor, data, now });
  }

  it('refuses a scan that arrived on its own date', async () => {
    await scanSite(fixture, { now });

    await expectRefusal(voidLatestScan(), 'notVoidable');
  });

  it('refuses a rejected late upload', async () => {
    await uploadScanLate(fixture, '2026-03-09', '2026-03-10', { position: null });

    await expectRefusal(voidLatestScan(), 'notVoidable');
  });

  describe('of an accepted late upload', () => {
    beforeEach(() => uploadScanLate(fixture, '2026-03-09', '2026-03-10'));

    it('stores the reason and takes back the present day', async () => {
      await voidLatestScan();

      expect(await readScans(fixture)).toMatchObject([{ voidReason: 'Was on leave' }]);
      expect(await readMarchStats()).toMatchObject({ presentCountByDate: { '2026-03-09': 0 } });
    });

    it('keeps a day on which another site was marked', async () => {
      const { qrPayload } = await createSite(fixture);
      await scanSite(fixture, { now: getMorning('2026-03-09'), qrPayload });

      await voidLatestScan();

      expect(await readMarchStats()).toMatchObject({ presentCountByDate: { '2026-03-09': 1 } });
    });

    it('tells the supervisor the reason', async () => {
      await voidLatestScan();

      expect(await readNotifications(fixture.context, fixture.supervisor.uid)).toMatchObject([
        { data: { kind: 'attendanceVoided' }, body: expect.stringContaining('Was on leave') },
      ]);
    });

    it('refuses a second voiding', async () => {
      await voidLatestScan();

      await expectRefusal(voidLatestScan(), 'notVoidable');
    });

    it('refuses a blank reason', () => expectRefusal(voidLatestScan(fixture.vdo, ' '), 'invalidRequest'));

    it('refuses the supervisor', () => expectRefusal(voidLatestScan(fixture.supervisor), 'notAllowed'));

    it("refuses another GP's VDO", () =>
      expectRefusal(voidLatestScan({ ...fixture.vdo, gpId: 'gp-other' }), 'outsideArea'));
  });
});
