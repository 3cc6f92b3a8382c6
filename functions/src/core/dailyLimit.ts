import type { Timestamp, Transaction } from 'firebase-admin/firestore';

import { DAILY_LIMITS, type DailyLimitName } from '@/domain/limits';
import { getCalendarDate } from '@/domain/time';

import { getCollection } from './collections';
import type { ServerContext } from './context';
import { getExpiryTime } from './expiry';
import type { Call } from './handler';
import { createRefusal } from './refusal';
import type { DeferredWrite } from './transaction';

/** Document `dailyUsage/{uid}_{limitName}`. A new date overwrites it. */
export interface DailyUsage {
  id: string;
  date: string;
  requestCount: number;
  expiresAt: Timestamp;
}

/** Refuses the call when its actor has reached the limit for today. The returned write counts the call. */
export async function prepareDailyUsage(
  context: ServerContext,
  transaction: Transaction,
  { actor, now }: Call<unknown>,
  limitName: DailyLimitName,
): Promise<DeferredWrite> {
  const usageRef = getCollection(context, 'dailyUsage').doc(`${actor.uid}_${limitName}`);
  const usage = (await transaction.get(usageRef)).data();
  const date = getCalendarDate(now);
  const requestCount = usage?.date === date ? usage.requestCount : 0;

  const limit = DAILY_LIMITS[limitName];
  if (requestCount >= limit) {
    throw createRefusal('dailyLimitReached', `Daily limit "${limitName}" of ${limit} is reached`, { limit });
  }
  const expiresAt = getExpiryTime('dailyUsage', now);
  return () => transaction.set(usageRef, { id: usageRef.id, date, requestCount: requestCount + 1, expiresAt });
}
