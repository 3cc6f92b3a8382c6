import { canHaveLaterDuplicate } from '@/domain/complaints/duplicates';
import indexFile from '@/firestore.indexes.json';

import { getExpiryTime, RETENTION_DAYS } from './expiry';

it('declares an unindexed TTL policy for each collection with a retention period, and no other', () => {
  expect(indexFile.fieldOverrides.filter(({ ttl }) => ttl)).toEqual(
    Object.keys(RETENTION_DAYS).map((collectionGroup) => ({
      collectionGroup,
      fieldPath: 'expiresAt',
      ttl: true,
      indexes: [],
    })),
  );
});

it('keeps a recent complaint until no queued complaint can duplicate it', () => {
  const now = new Date('2026-03-10T06:00:00Z');

  const expiryTime = getExpiryTime('recentComplaints', now).toDate();

  expect(canHaveLaterDuplicate({ capturedAt: now.toISOString() }, expiryTime)).toBe(false);
});
