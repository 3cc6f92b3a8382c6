import { z } from 'zod';

import type { RecordStore } from '@/context/offline';
import type { Services } from '@/context/services';
import { removeUnreferencedFiles } from '@/lib/media/localMedia';
import { CITIZEN_OWNER_ID } from '@/lib/session/identity';

const draftIdSchema = z.object({ requestId: z.string() });

/** Finishes the deletions that a kill or a late response left undone. Must run before any screen opens. */
export async function removeOrphanedData(
  services: Services,
  { queueRecords, cacheRecords }: { queueRecords: RecordStore; cacheRecords: RecordStore },
): Promise<void> {
  await removeSubmittedDrafts(services.drafts, queueRecords.listKeys());
  await removeUnreferencedFiles(services.device.documentFiles, [queueRecords, services.drafts]);
  await clearSignedOutCaches(services, cacheRecords);
}

async function removeSubmittedDrafts(drafts: RecordStore, queuedIds: string[]): Promise<void> {
  for (const key of drafts.listKeys()) {
    const draft = drafts.get(key, draftIdSchema);
    if (draft && queuedIds.includes(draft.requestId)) await drafts.remove(key);
  }
}

async function clearSignedOutCaches({ cache, mediaCache, session }: Services, records: RecordStore): Promise<void> {
  const ownerIds = new Set(records.listKeys().map((key) => key.slice(0, key.indexOf('/'))));
  for (const ownerId of ownerIds) {
    if (ownerId === CITIZEN_OWNER_ID || ownerId === session.store.getState().official?.id) continue;
    // The entries go last, because they are how the next launch would find this owner again.
    await mediaCache.clear(ownerId);
    await cache.clear(ownerId);
  }
}
