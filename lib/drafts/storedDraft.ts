import { z, type ZodType } from 'zod';

import type { Services } from '@/context/services';

interface StoredDraft<T> {
  /** Becomes the id of the queue item. */
  requestId: string;
  values: T;
}

export function readStoredDraft<T>(
  { drafts, queue }: Services,
  recordKey: string,
  schema: ZodType<T>,
): StoredDraft<T> | undefined {
  const draft = drafts.get(recordKey, z.object({ requestId: z.string(), values: schema }));
  // A kill between queueing and removing the draft leaves both; restoring that draft would send it twice.
  const isQueued = queue.store.getState().items.some((item) => item.id === draft?.requestId);
  return isQueued ? undefined : draft;
}
