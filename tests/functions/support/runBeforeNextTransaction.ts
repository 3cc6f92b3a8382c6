import type { ServerContext } from '@/functions/src/core/context';

/** Commits a concurrent change after a handler's earlier reads and before its transaction. */
export function runBeforeNextTransaction({ firestore }: ServerContext, makeChange: () => Promise<unknown>): void {
  const spy = jest.spyOn(firestore, 'runTransaction').mockImplementationOnce(async (updateFunction) => {
    spy.mockRestore();
    await makeChange();
    return firestore.runTransaction(updateFunction);
  });
}
