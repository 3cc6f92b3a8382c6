import { addDaysToInstant } from '@/domain/time';

import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { processInPages } from '../core/paging';

const UNATTACHED_RETENTION_DAYS = 60;

/** Deletes old uploads that no record refers to, such as the photos of a duplicate complaint. */
export function deleteUnattachedMedia(context: ServerContext, now: Date): Promise<void> {
  const expiredMedia = getCollection(context, 'media')
    .where('parent', '==', null)
    .where('createdAt', '<=', addDaysToInstant(now, -UNATTACHED_RETENTION_DAYS))
    .orderBy('createdAt');

  return processInPages(expiredMedia, async (snapshot) => {
    // The precondition fails when a record has attached the upload since the query, which keeps its files.
    await snapshot.ref.delete({ lastUpdateTime: snapshot.updateTime });

    const { url, thumbnailUrl } = snapshot.data();
    await Promise.all([context.mediaStore.delete(url), context.mediaStore.delete(thumbnailUrl)]);
  });
}
