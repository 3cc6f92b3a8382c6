import { setImmediate } from 'node:timers/promises';

import { processInPages, WORKER_COUNT } from '@/functions/src/core/paging';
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

it('processes at most WORKER_COUNT documents at a time', async () => {
  let activeCount = 0;
  let maxActiveCount = 0;

  await processInPages(query, async () => {
    activeCount += 1;
    maxActiveCount = Math.max(maxActiveCount, activeCount);
    await setImmediate();
    activeCount -= 1;
  });

  expect(maxActiveCount).toBe(WORKER_COUNT);
});

it('reaches the last page while the first document is still being processed', async () => {
  const lastId = (await query.get()).docs.at(-1).id;
  let finishFirstDocument;
  const processDocument = jest
    .fn(async ({ id }) => id === lastId && finishFirstDocument())
    .mockReturnValueOnce(new Promise((resolve) => (finishFirstDocument = resolve)));

  await processInPages(query, processDocument);

  expect(processDocument).toHaveBeenCalledTimes(DOCUMENT_COUNT);
});

describe('when the first document throws', () => {
  let processDocument;

  beforeEach(() => {
    processDocument = jest.fn().mockImplementationOnce(() => {
      throw new Error('Invalid document');
    });
  });

  it('processes the remaining documents', async () => {
    await expect(processInPages(query, processDocument)).rejects.toThrow();

    expect(processDocument).toHaveBeenCalledTimes(DOCUMENT_COUNT);
  });

  it('names the document and the cause', async () => {
    const [{ ref }] = (await query.limit(1).get()).docs;

    await expect(processInPages(query, processDocument)).rejects.toThrow(`"${ref.path}": Error: Invalid document`);
  });
});
