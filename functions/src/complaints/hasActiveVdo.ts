import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';

export async function hasActiveVdo(context: ServerContext, gpId: string): Promise<boolean> {
  const { empty } = await getCollection(context, 'users')
    .where('role', '==', 'vdo')
    .where('gpId', '==', gpId)
    .where('isActive', '==', true)
    .limit(1)
    .get();
  return !empty;
}
