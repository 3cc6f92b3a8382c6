import type { ServerContext } from '@/functions/src/core/context';

/** Returns the path and update time of each top-level document, to show that a request wrote nothing. */
export async function readUpdateTimes({ firestore }: ServerContext) {
  const snapshots = await Promise.all((await firestore.listCollections()).map((collection) => collection.get()));
  return snapshots.flatMap(({ docs }) => docs.map(({ ref, updateTime }) => [ref.path, updateTime.valueOf()]));
}
