import { countRoster, createRoster, limitRoster } from './roster';

function createPosting(userId) {
  return { userId, userName: userId, gpId: 'gp-1', blockId: 'block-1', contractorId: null };
}

function createScanRecord(userId, overrides = {}) {
  const verdict = { accepted: true, reason: null, isLate: false, voidReason: null };
  return {
    userId,
    scannedAt: '2026-03-10T03:00:00.000Z',
    siteName: 'Market',
    lat: 25,
    lng: 74,
    ...verdict,
    ...overrides,
  };
}

function createEntry(...scanOverrides) {
  const scans = scanOverrides.map((overrides) => createScanRecord('user-1', overrides));
  return createRoster([createPosting('user-1')], scans, 'absent')[0];
}

it('names the earliest scan that counts', () => {
  const entry = createEntry({ siteName: 'School', scannedAt: '2026-03-10T06:00:00.000Z' }, { siteName: 'Market' });

  expect(entry).toMatchObject({ status: 'present', firstScan: { siteName: 'Market' } });
});

it('leaves a supervisor whose only scan is voided absent', () => {
  expect(createEntry({ isLate: true, voidReason: 'On leave' })).toMatchObject({ status: 'absent', lateScanCount: 0 });
});

it('does not count a repeated scan among the rejected ones', () => {
  const entry = createEntry({ accepted: false, reason: 'tooFar' }, { accepted: false, reason: 'alreadyMarked' });

  expect(entry.rejectedScanCount).toBe(1);
});

describe('limitRoster', () => {
  const userIds = Array.from({ length: 100 }, (_, index) => `user-${100 + index}`);
  const scans = userIds.slice(0, 95).map((userId, index) => createScanRecord(userId, { isLate: index === 94 }));
  const roster = createRoster(userIds.map(createPosting), scans, 'absent');

  it('keeps a roster that is within the limit', () => {
    expect(limitRoster(roster, 100)).toHaveLength(100);
  });

  it('keeps the absent and late supervisors at the end of a longer roster', () => {
    expect(countRoster(limitRoster(roster, 40))).toEqual({ all: 16, absent: 5, late: 1, rejected: 0, present: 11 });
  });
});
