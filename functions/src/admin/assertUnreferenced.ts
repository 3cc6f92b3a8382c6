import type { Query } from 'firebase-admin/firestore';

import { createRefusal } from '../core/refusal';

/** Refuses to archive `recordId` while any of `referenceQueries` has a result. */
export async function assertUnreferenced(recordId: string, referenceQueries: Query[]): Promise<void> {
  const snapshots = await Promise.all(referenceQueries.map((query) => query.limit(1).get()));
  const [reference] = snapshots.flatMap(({ docs }) => docs);
  if (reference) {
    throw createRefusal('recordInUse', `"${recordId}" is referenced in collection "${reference.ref.parent.id}"`);
  }
}
