import type { RecordStore } from '@/context/offline';
import { createRecordStore } from '@/lib/storage/recordStore';
import { createMemoryStorage } from '@/tests/support/phone/memoryStorage';

import { claimUnannouncedNotifications } from './announcements';

const OLDER = { id: 'older', createdAt: '2027-01-01T00:00:00.000Z', readAt: null };
const NEWER = { id: 'newer', createdAt: '2027-01-02T00:00:00.000Z', readAt: null };

let preferences: RecordStore;

beforeEach(() => {
  preferences = createRecordStore(createMemoryStorage(), 'preferences');
});

it('returns new notifications oldest first', async () => {
  expect(await claimUnannouncedNotifications(preferences, 'citizen', [NEWER, OLDER])).toEqual([OLDER, NEWER]);
});

it('gives a notification to only one of two concurrent callers', async () => {
  const claims = [1, 2].map(() => claimUnannouncedNotifications(preferences, 'citizen', [NEWER]));

  expect(await Promise.all(claims)).toEqual([[NEWER], []]);
});

it('leaves out a notification that was read on another phone', async () => {
  expect(await claimUnannouncedNotifications(preferences, 'vdo-1', [{ ...OLDER, readAt: NEWER.createdAt }])).toEqual(
    [],
  );
});
