import { Timestamp } from 'firebase-admin/firestore';

import { addDaysToInstant } from '@/domain/time';

/** The collections with a TTL policy on `expiresAt` in firestore.indexes.json. None of them holds a user's record. */
export const RETENTION_DAYS = {
  dailyUsage: 2,
  notifications: 180,
  processedRequests: 180,
  // Longer than an entry can match; see canHaveLaterDuplicate.
  recentComplaints: 62,
};

/** A TTL policy ignores any value but a Timestamp, so this is the one instant that is not stored as a string. */
export function getExpiryTime(collectionName: keyof typeof RETENTION_DAYS, now: Date): Timestamp {
  return Timestamp.fromDate(new Date(addDaysToInstant(now, RETENTION_DAYS[collectionName])));
}
