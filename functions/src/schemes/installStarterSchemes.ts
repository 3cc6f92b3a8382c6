import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { createStarterSchemes } from './starterSchemes';

/** Creates each starter scheme that is missing. One that exists keeps an administrator's edits, archiving included. */
export async function installStarterSchemes(context: Pick<ServerContext, 'firestore'>, now: Date): Promise<void> {
  const schemes = createStarterSchemes(now);
  const collection = getCollection(context, 'schemes');

  await context.firestore.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(...schemes.map(({ id }) => collection.doc(id)));
    const missingSchemes = schemes.filter((_scheme, index) => !snapshots[index]?.exists);
    for (const scheme of missingSchemes) transaction.create(collection.doc(scheme.id), scheme);
  });
}
