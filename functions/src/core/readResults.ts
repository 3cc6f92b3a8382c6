import type { Query } from 'firebase-admin/firestore';

export async function readResults<TDocument>(query: Query<TDocument>): Promise<TDocument[]> {
  return (await query.get()).docs.map((snapshot) => snapshot.data());
}
