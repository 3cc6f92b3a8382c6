import type { CollectionReference } from 'firebase-admin/firestore';

import { splitIntoBatches } from './batches';

/** A snapshot takes many times the memory of its data, so only this many are held at once. */
const READ_BATCH_SIZE = 1000;

/** Reads the distinct `ids`, in one round trip per batch. An id without a document has no entry in the result. */
export async function readDocuments<TDocument>(
  collection: CollectionReference<TDocument>,
  ids: string[],
): Promise<Map<string, TDocument>> {
  const { firestore, path } = collection;
  const documents = new Map<string, TDocument>();
  for (const batch of splitIntoBatches([...new Set(ids)], READ_BATCH_SIZE)) {
    for (const snapshot of await firestore.getAll(...batch.map((id) => firestore.doc(`${path}/${id}`)))) {
      if (snapshot.exists) documents.set(snapshot.id, snapshot.data() as TDocument);
    }
  }
  return documents;
}
