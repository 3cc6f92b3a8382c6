import { processInPages } from '@/functions/src/core/paging';
import { createIsolatedContext, createUniqueId } from '@/tests/support/context';

const DOCUMENT_COUNT = 205;
const { firestore } = createIsolatedContext();

let query;
beforeEach(async () => {
  const collection = firestore.collection(createUniqueId());
  const batch = firestore.batch();
  // Equal sort values span the page boundaries.
  for (let index = 0; index < DOCUMENT_COUNT; index++) batch.create(collection.doc(), { sortValue: index % 2 });
  await batch.commit();
  query = collection.orderBy('sortValue');
});

it('processes each document once', async () => {
  const processedIds = [];

  await processInPages(query, async ({ id }) => processedIds.push(id));

  expect(processedIds).toEqual((await query.get()).docs.map(({ id }) => id));
});

it('skips no document when processing removes documents from the query', async () => {
  await processInPages(query, ({ ref }) => ref.delete());

  expect((await query.get()).size).toBe(0);
});

it('processes the remaining documents before it reports a failure', async () => {
  const error = new Error('Invalid document');
  const processDocument = jest.fn().mockResolvedValue(undefined).mockRejectedValueOnce(error);

  await expect(processInPages(query, processDocument)).rejects.toMatchObject({ errors: [error] });
  expect(processDocument).toHaveBeenCalledTimes(DOCUMENT_COUNT);
});
