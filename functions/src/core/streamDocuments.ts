import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

/** Yields the results of `query` as they arrive, all from one consistent read, without holding them in memory. */
export function streamDocuments<TDocument>(query: Query<TDocument>): AsyncIterable<QueryDocumentSnapshot<TDocument>> {
  // The SDK types its object stream as a stream of bytes.
  return query.stream() as AsyncIterable<unknown> as AsyncIterable<QueryDocumentSnapshot<TDocument>>;
}
