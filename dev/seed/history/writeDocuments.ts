import type { DocumentData } from 'firebase-admin/firestore';

import type { ServerContext } from '@/functions/src/core/context';

const BATCH_SIZE = 500;

export interface DocumentWrite {
  path: string;
  data: DocumentData;
}

export function createWrites(collectionPath: string, documents: { id: string }[]): DocumentWrite[] {
  return documents.map((data) => ({ path: `${collectionPath}/${data.id}`, data }));
}

/** Stores documents in large batches, one at a time: concurrent ones time out on the emulator's locks. */
export async function writeDocuments({ firestore }: ServerContext, writes: DocumentWrite[]): Promise<void> {
  for (let startIndex = 0; startIndex < writes.length; startIndex += BATCH_SIZE) {
    const batch = firestore.batch();
    for (const { path, data } of writes.slice(startIndex, startIndex + BATCH_SIZE))
      batch.set(firestore.doc(path), data);
    await batch.commit();
  }
}
