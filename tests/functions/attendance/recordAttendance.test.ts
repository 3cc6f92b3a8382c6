import { randomUUID } from 'node:crypto';

import { rotateSiteSecret } from '@/functions/src/sites/rotateSiteSecret';
import { createArea } from '@/tests/support/areas';
import { createGpWithSite, getMorning, readScans, scanSite, uploadScanLate } from '@/tests/support/attendance';
import { readAreaStats } from '@/tests/support/documents';
import { createPosition } from '@/tests/support/requests';
import { createSite, STATE_ADMINISTRATOR } from '@/tests/support/sites';
import { changeOfficial } from '@/tests/support/users';

import { setDailyUsage } from '../support/dailyUsage';
import { expectRefusal } from '../support/expectRefusal';
import { retryOnContention } from '../support/retryOnContention';
import { runBeforeNextTransaction } from '../support/runBeforeNextTransaction';

const now = getMorning('2026-03-10');

let fixture;
beforeEach(async () => {
  fixture = await createGpWithSite(getMorning('2026-03-02'));
});

async function expectStoredRejection(options, reason) {
  expect(await scanSite(fixture, { now, ...options })).toMatchObject({ accepted: false, reason });
  expect(await readScans(fixture)).toMatchObject([
    { accepted: false, reason, gpId: fixture.gp.id, date: '2026-03-10' },
  ]);
  expect(await readAreaStats(fixture.context, fixture.gp.id, '2026-03')).toBeUndefined();
}

it('accepts and stores a scan exactly at the radius', async () => {
  const result = await scanSite(fixture, { now, position: createPosition({ distanceM: 100 }) });

  expect(result).toMatchObject({ accepted: true, distanceM: 100, date: '2026-03-10' });
  expect(await readScans(fixture)).toMatchObject([{ accepted: true, siteId: fixture.site.id, isLate: false }]);
});

describe('a bad code is stored for', () => {
  it('a UPI code', () => expectStoredRejection({ qrPayload: 'upi://pay?pa=shop@bank&pn=Shop' }, 'badCode'));

  it('a tampered signature', () =>
    expectStoredRejection({ qrPayload: `${fixture.site.qrPayload.slice(0, -6)}AAAAAA` }, 'badCode'));

  it('a truncated signature', () =>
    expectStoredRejection({ qrPayload: fixture.site.qrPayload.slice(0, -6) }, 'badCode'));

  it('a code from before rotation', async () => {
    await rotateSiteSecret(fixture.context, { actor: STATE_ADMINISTRATOR, data: { siteId: fixture.site.id }, now });

    await expectStoredRejection({}, 'badCode');
  });

  it('the code of an archived site', async () => {
    await createSite(fixture, { id: fixture.site.id, isArchived: true });

    await expectStoredRejection({}, 'badCode');
  });
});

it.each([
  ['a scan 1 m outside the radius', 'tooFar', { position: createPosition({ distanceM: 101 }) }],
  ['a scan without a position', 'locationOff', { position: null }],
  ['F14: a position of 0,0', 'locationOff', { position: { ...createPosition(), lat: 0, lng: 0 } }],
  ['F17: an approximate position', 'lowAccuracy', { position: createPosition({ distanceM: 40, accuracyM: 2000 }) }],
  ['F18: a mocked position', 'mockLocation', { position: createPosition({ distanceM: 5, isMocked: true }) }],
  ['F19: a capture time in 1970', 'invalidTime', { capturedAt: '1970-01-01T00:00:00.000Z' }],
  ['a capture time after sentAt', 'invalidTime', { capturedAt: getMorning('2026-03-11').toISOString() }],
])('%s is stored as %s and is not present', (_title, reason, options) => expectStoredRejection(options, reason));

it("stores a scan of another GP's site under the supervisor's own GP", async () => {
  const gp = await createArea(fixture.context, 'gp', fixture.block);
  const { qrPayload } = await createSite({ ...fixture, gp });

  await expectStoredRejection({ qrPayload }, 'wrongArea');
});

it("dates a scan by the server's clock when the phone's is a day behind", async () => {
  const phoneTime = getMorning('2026-03-09').toISOString();

  const result = await scanSite(fixture, { now, capturedAt: phoneTime, sentAt: phoneTime });

  expect(result).toMatchObject({ accepted: true, date: '2026-03-10', isLate: false });
});

it('accepts the same site again on the next day', async () => {
  await scanSite(fixture, { now });

  expect(await scanSite(fixture, { now: getMorning('2026-03-11') })).toMatchObject({ accepted: true });
});

it('returns the first result for a replay and stores one scan', async () => {
  const requestId = randomUUID();
  const firstResult = await scanSite(fixture, { now, requestId });

  expect(await scanSite(fixture, { now: getMorning('2026-03-11'), requestId })).toEqual(firstResult);
  expect(await readScans(fixture)).toHaveLength(1);
});

it('accepts one of 20 concurrent scans', async () => {
  const requestIds = Array.from({ length: 20 }, () => randomUUID());

  await Promise.all(requestIds.map((requestId) => retryOnContention(() => scanSite(fixture, { now, requestId }))));

  const scans = await readScans(fixture);
  expect(scans.filter((scan) => scan.accepted)).toHaveLength(1);
  expect(scans.filter((scan) => scan.reason === 'alreadyMarked')).toHaveLength(19);
  expect(await readAreaStats(fixture.context, fixture.gp.id, '2026-03')).toMatchObject({
    presentCountByDate: { '2026-03-10': 1 },
  });
});

it('accepts a scan that was queued before a promotion', async () => {
  await changeOfficial(fixture.context, fixture.supervisor, { role: 'vdo', now });

  const actor = { ...fixture.supervisor, role: 'vdo' };
  expect(await uploadScanLate(fixture, '2026-03-09', '2026-03-11', { actor })).toMatchObject({ accepted: true });
});

it('does not credit the earlier GP when a transfer commits during the request', async () => {
  const { context, block, supervisor } = fixture;
  const nextGp = await createArea(context, 'gp', block);
  runBeforeNextTransaction(context, () => changeOfficial(context, supervisor, { areaId: nextGp.id, now }));

  expect(await scanSite(fixture, { now })).toMatchObject({ accepted: false, reason: 'wrongArea' });
});

it('refuses a scan from before the posting', () =>
  expectRefusal(uploadScanLate(fixture, '2026-02-28', '2026-03-10'), 'notPosted'));

it('refuses an official who has never been a supervisor', () =>
  expectRefusal(scanSite(fixture, { now, actor: fixture.vdo }), 'notAllowed'));

it('refuses the 201st scan of a day', async () => {
  await setDailyUsage(fixture.context, fixture.supervisor, 'scans', { requestCount: 199, now });
  await scanSite(fixture, { now, position: null });

  await expectRefusal(scanSite(fixture, { now }), 'dailyLimitReached', { limit: 200 });
});
