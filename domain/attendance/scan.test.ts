import { computeDestinationPoint } from 'geolib';

import { createScan } from './scan';

const now = new Date('2026-03-10T08:30:00+05:30');
const path = { districtId: 'district-1', blockId: 'block-1', gpId: 'gp-1' };
const posting = { ...path, userId: 'user-1', userName: 'Ramesh' };
const site = { ...path, id: 'site-1', name: 'Market', lat: 25.05, lng: 73.94, radiusM: 100 };

function createFix(distanceM, overrides = {}) {
  const { latitude, longitude } = computeDestinationPoint(site, distanceM, 90);
  return { lat: latitude, lng: longitude, accuracyM: 10, isMocked: false, ...overrides };
}

function decideScan(overrides) {
  const defaults = { id: 'scan-1', posting, site, position: createFix(40), capturedAt: now, markedSiteIds: [], now };
  return createScan({ ...defaults, ...overrides });
}

it.each([
  ['exactly at the radius', { position: createFix(100) }],
  [
    'with an accuracy of 100 m at a smaller site',
    { site: { ...site, radiusM: 50 }, position: createFix(40, { accuracyM: 100 }) },
  ],
  [
    'with an accuracy equal to a larger radius',
    { site: { ...site, radiusM: 300 }, position: createFix(40, { accuracyM: 300 }) },
  ],
  ['at a second site', { markedSiteIds: ['site-2'] }],
])('accepts a scan %s', (_title, overrides) => {
  expect(decideScan(overrides)).toMatchObject({ accepted: true, reason: null });
});

it.each([
  ['1 m beyond the radius', 'tooFar', { position: createFix(101) }],
  ['with an accuracy of 101 m', 'lowAccuracy', { position: createFix(40, { accuracyM: 101 }) }],
  ['with a rough position that is also distant', 'lowAccuracy', { position: createFix(1500, { accuracyM: 2000 }) }],
  ['far from a site that is already marked', 'tooFar', { position: createFix(300), markedSiteIds: ['site-1'] }],
  ['with an unknown code and no position', 'badCode', { site: null, position: null }],
])('rejects a scan %s as %s', (_title, reason, overrides) => {
  expect(decideScan(overrides)).toMatchObject({ accepted: false, reason });
});

it('stores a distance of 0 m at the centre of the site', () => {
  expect(decideScan({ position: createFix(0) }).distanceM).toBe(0);
});

it('marks a scan as late when it arrives after midnight at +05:30', () => {
  const times = { capturedAt: new Date('2026-03-10T23:59:00+05:30'), now: new Date('2026-03-11T00:01:00+05:30') };

  expect(decideScan(times)).toMatchObject({ date: '2026-03-10', isLate: true });
});

it('does not mark a scan as late when only the UTC date changes', () => {
  const times = { capturedAt: new Date('2026-03-10T05:00:00+05:30'), now: new Date('2026-03-10T23:00:00+05:30') };

  expect(decideScan(times)).toMatchObject({ date: '2026-03-10', isLate: false });
});
