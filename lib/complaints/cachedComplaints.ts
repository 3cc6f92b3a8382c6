import { z } from 'zod';

import type { CacheEntry, QueryCache } from '@/context/offline';
import { complaintSchema, type Complaint } from '@/domain/complaints/complaint';

export const COMPLAINT_LIST_KEY_PREFIX = 'complaints/';

/** Returns the newest stored copy of each complaint that any list has shown, by id. */
export function readCachedComplaints(cache: QueryCache, ownerId: string): Map<string, CacheEntry<Complaint>> {
  const oldestFirst = cache.readAll(ownerId, COMPLAINT_LIST_KEY_PREFIX, z.array(complaintSchema)).reverse();
  return new Map(
    oldestFirst.flatMap((list) => list.data.map((data) => [data.id, { data, updatedAt: list.updatedAt }])),
  );
}
