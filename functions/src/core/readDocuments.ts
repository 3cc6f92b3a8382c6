import type { CollectionReference } from 'firebase-admin/firestore';

/** Reads the distinct `ids` in one round trip. An id without a document has no entry in the result. */
export async function readDocuments<TDocument>(
  collection: CollectionReference<TDocument>,
  ids: string[],
): Promise<Map<string, TDocument>> {
  if (ids.length === 0) return new Map();

  const { firestore, path } = collection;
  const snapshots = await firestore.getAll(...[...new Set(ids)].map((id) => firestore.doc(`${path}/${id}`)));
  return new Map(
    snapshots.filter(({ exists }) => exists).map((snapshot) => [snapshot.id, snapshot.data() as TDocument]),
  );
}
