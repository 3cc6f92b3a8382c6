import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

const PAGE_SIZE = 100;
/** Transactions in one district write the same `areaStats` documents, and Firestore aborts those that wait too long. */
export const WORKER_COUNT = 5;

/**
 * Calls `processDocument` for every result of `query`, at most `WORKER_COUNT` at a time. A slow document occupies one
 * worker and failures are thrown together at the end, so neither blocks the documents after it.
 */
export async function processInPages<TDocument>(
  query: Query<TDocument>,
  processDocument: (snapshot: QueryDocumentSnapshot<TDocument>) => Promise<void>,
): Promise<void> {
  const errors: Error[] = [];
  // The workers share one iterator, so each document goes to one of them.
  const snapshots = readInPages(query);

  async function runWorker(): Promise<void> {
    for await (const snapshot of snapshots) {
      try {
        await processDocument(snapshot);
      } catch (cause) {
        errors.push(new Error(`"${snapshot.ref.path}": ${cause}`, { cause }));
      }
    }
  }

  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
  // A scheduled function logs only the message of its error.
  if (errors[0]) throw new AggregateError(errors, `${errors.length} document(s) failed, first ${errors[0].message}`);
}

async function* readInPages<TDocument>(query: Query<TDocument>): AsyncGenerator<QueryDocumentSnapshot<TDocument>> {
  let pageQuery = query.limit(PAGE_SIZE);

  while (true) {
    const { docs } = await pageQuery.get();
    yield* docs;
    if (docs.length < PAGE_SIZE) return;
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
}
