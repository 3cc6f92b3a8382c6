import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

const PAGE_SIZE = 100;

/**
 * Calls `processDocument` for every result of `query`, concurrently within a page.
 * Failures are thrown together at the end, so one bad document cannot block the documents after it.
 */
export async function processInPages<TDocument>(
  query: Query<TDocument>,
  processDocument: (snapshot: QueryDocumentSnapshot<TDocument>) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  let pageQuery = query.limit(PAGE_SIZE);

  while (true) {
    const { docs } = await pageQuery.get();
    await Promise.all(docs.map((snapshot) => processDocument(snapshot).catch((error) => errors.push(error))));
    if (docs.length < PAGE_SIZE) break;
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }

  if (errors.length > 0) throw new AggregateError(errors, `Failed to process ${errors.length} document(s)`);
}
