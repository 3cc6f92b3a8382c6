import type { DocumentData } from 'firebase-admin/firestore';

import type { ServerContext } from '@/functions/src/core/context';

const BATCH_SIZE = 500;
const CONCURRENT_BATCH_COUNT = 4;

export interface DocumentWrite {
  path: string;
  data: DocumentData;
}

export function createWrites(collectionPath: string, documents: { id: string }[]): DocumentWrite[] {
  return documents.map((data) => ({ path: `${collectionPath}/${data.id}`, data }));
}

/** Stores documents in large batches. The SDK's BulkWriter sends only 20 to a request. */
export async function writeDocuments({ firestore }: ServerContext, writes: DocumentWrite[]): Promise<void> {
  const pendingWrites = [...writes];

  async function commitPendingWrites(): Promise<void> {
    while (pendingWrites.length > 0) {
      const batch = firestore.batch();
      for (const { path, data } of pendingWrites.splice(-BATCH_SIZE)) batch.set(firestore.doc(path), data);
      await batch.commit();
    }
  }
  await Promise.all(Array.from({ length: CONCURRENT_BATCH_COUNT }, commitPendingWrites));
}
