import { FieldValue, type DocumentReference, type Timestamp, type Transaction } from 'firebase-admin/firestore';

import type { Complaint } from '@/domain/complaints/complaint';
import { canHaveLaterDuplicate, isDuplicate, type DuplicateKey } from '@/domain/complaints/duplicates';

import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { getExpiryTime } from '../core/expiry';
import type { DeferredWrite } from '../core/transaction';

type RecentEntry = DuplicateKey & { id: string };

/** Document `recentComplaints/{citizenId}_{type}`. Concurrent submissions lock it, so only one of them is stored. */
export interface RecentComplaints {
  id: string;
  entries: RecentEntry[];
  expiresAt: Timestamp;
}

/** Looks for an earlier complaint that `complaint` duplicates. `addToRecent` makes `complaint` block later ones. */
export async function prepareDuplicateCheck(
  context: ServerContext,
  transaction: Transaction,
  complaint: Complaint,
): Promise<{ existingId: string | undefined; addToRecent: DeferredWrite }> {
  const recentRef = getRecentRef(context, complaint);
  const storedEntries = (await transaction.get(recentRef)).data()?.entries ?? [];
  const now = new Date(complaint.createdAt);
  const entries = storedEntries.filter((entry) => canHaveLaterDuplicate(entry, now));
  const expiresAt = getExpiryTime('recentComplaints', now);

  return {
    existingId: entries.find((entry) => isDuplicate(entry, complaint))?.id,
    addToRecent: () =>
      transaction.set(recentRef, { id: recentRef.id, entries: [...entries, createEntry(complaint)], expiresAt }),
  };
}

export function removeFromRecent(context: ServerContext, transaction: Transaction, complaint: Complaint): void {
  const recentRef = getRecentRef(context, complaint);
  const entries = FieldValue.arrayRemove(createEntry(complaint));
  transaction.set(recentRef, { id: recentRef.id, entries }, { merge: true });
}

function getRecentRef(context: ServerContext, { citizenId, type }: Complaint): DocumentReference<RecentComplaints> {
  return getCollection(context, 'recentComplaints').doc(`${citizenId}_${type}`);
}

function createEntry({ id, type, lat, lng, accuracyM, capturedAt }: Complaint): RecentEntry {
  return { id, type, lat, lng, accuracyM, capturedAt };
}
