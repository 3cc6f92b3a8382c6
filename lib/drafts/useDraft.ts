import { useRef, useState } from 'react';
import type { ZodType } from 'zod';

import type { EnqueueOptions } from '@/context/offline';
import { useServices } from '@/context/services';
import type { Operation } from '@/domain/queue/operation';
import { logError } from '@/lib/logError';
import { useIdentity } from '@/lib/session/useIdentity';

import { readStoredDraft } from './storedDraft';

interface DraftDefinition<T> {
  key: string;
  schema: ZodType<T>;
  initialValues: T;
  listMediaUrls(values: T): string[];
}

export interface Draft<T> {
  values: T;
  /** The values as of now, for a handler that has awaited something since its render. */
  getValues(): T;
  /** Whether the latest change exists only in memory, because storage refused it. */
  hasSaveFailed: boolean;
  /** Stores the changes, and deletes media that they leave unreferenced. */
  update(changes: Partial<T>): void;
  /** Hands the draft's media to the upload queue and resolves to the item's id. The draft is kept if that rejects. */
  submit(operation: Operation, options?: Pick<EnqueueOptions, 'orderKey'>): Promise<string>;
  discard(): Promise<void>;
}

/** Form values that are stored on every change, per identity, and so survive the process being killed. */
export function useDraft<T>({ key, schema, initialValues, listMediaUrls }: DraftDefinition<T>): Draft<T> {
  const services = useServices();
  const { device, drafts, localMedia, queue } = services;
  const { ownerId } = useIdentity();
  const recordKey = `${ownerId}/${key}`;

  const [initialDraft] = useState(
    () => readStoredDraft(services, recordKey, schema) ?? { requestId: device.createUuid(), values: initialValues },
  );
  const { requestId } = initialDraft;

  const [values, setValues] = useState<T>(initialDraft.values);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  // Asynchronous callers, such as a position fix, must see later edits and must not revive a finished draft.
  const latestValues = useRef(values);
  const isFinished = useRef(false);

  return {
    values,
    hasSaveFailed,
    getValues: () => latestValues.current,

    update(changes) {
      if (isFinished.current) return;
      const nextValues = { ...latestValues.current, ...changes };
      const keptUrls = listMediaUrls(nextValues);
      const droppedUrls = listMediaUrls(latestValues.current).filter((url) => !keptUrls.includes(url));
      latestValues.current = nextValues;
      setValues(nextValues);

      drafts.set(recordKey, { requestId, values: nextValues }).then(
        () => {
          setHasSaveFailed(false);
          localMedia.remove(droppedUrls).catch(logError);
        },
        () => setHasSaveFailed(true),
      );
    },

    async submit(operation, options) {
      await queue.enqueue(ownerId, operation, {
        ...options,
        requestId,
        mediaUrls: listMediaUrls(latestValues.current),
      });
      isFinished.current = true;
      drafts.remove(recordKey).catch(logError);
      return requestId;
    },

    async discard() {
      isFinished.current = true;
      await drafts.remove(recordKey);
      await localMedia.remove(listMediaUrls(latestValues.current));
    },
  };
}
