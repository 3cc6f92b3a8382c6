import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import type { Auth } from 'firebase/auth';
import { z } from 'zod';

import type { Unsubscribe } from '@/context/device';
import type { RecordStore, UploadQueue } from '@/context/offline';
import { scanResultSchema } from '@/domain/attendance/attendance';
import type { QueueItem } from '@/domain/queue/queueItem';
import { logError } from '@/lib/logError';

const PREFERENCE_KEY = 'lastServerTimeMs';
/** A clock that was set by hand is often a few minutes slow, which the server corrects. */
const CLOCK_TOLERANCE_MS = 5 * millisecondsInMinute;

function readServerTimeMs(preferences: RecordStore): number {
  return preferences.get(PREFERENCE_KEY, z.number()) ?? 0;
}

function getResponseTimeMs({ operation, delivery }: QueueItem): number {
  if (operation.name !== 'recordAttendance' || delivery.status !== 'sent') return 0;
  const serverTime = scanResultSchema.safeParse(delivery.response).data?.serverTime;
  return serverTime ? Date.parse(serverTime) : 0;
}

/** Stores the latest server time that an ID token or a scan's response carries. */
export function trackServerTime(auth: Auth, queue: UploadQueue, preferences: RecordStore): Unsubscribe[] {
  async function saveServerTime(timeMs: number): Promise<void> {
    if (timeMs > readServerTimeMs(preferences)) await preferences.set(PREFERENCE_KEY, timeMs);
  }

  return [
    auth.onIdTokenChanged((user) => {
      user
        ?.getIdTokenResult()
        .then(({ claims }) => saveServerTime(Number(claims.iat) * millisecondsInSecond))
        .catch(logError);
    }),
    queue.store.subscribe(({ items }, previous) => {
      if (items !== previous.items) saveServerTime(Math.max(...items.map(getResponseTimeMs))).catch(logError);
    }),
  ];
}

/** Returns whether the phone's clock is earlier than a time that the server has already reported. */
export function isClockSetBack(preferences: RecordStore, now: Date): boolean {
  return now.getTime() + CLOCK_TOLERANCE_MS < readServerTimeMs(preferences);
}
