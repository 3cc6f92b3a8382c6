import { useRef, useState } from 'react';
import type { ZodType } from 'zod';

import type { EnqueueOptions } from '@/context/offline';
import { useServices } from '@/context/services';
import type { Operation } from '@/domain/queue/operation';
import { logError } from '@/lib/logError';
import { useIdentity } from '@/lib/session/useIdentity';

import { readStoredDraft } from './storedDraft';

interface DraftDefinition<T> {
  /** Must not change while the form is mounted. */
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
  update(changes: Partial<T>): void;
  /** Queues `operation` with its media, ends the draft and resolves to the item's id. A rejection keeps the draft. */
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
  // Submit can wait for a position while the user removes a photo, so files are deleted only when the draft ends.
  const mediaUrls = useRef(new Set(listMediaUrls(values)));

  async function removeDraft(): Promise<void> {
    await drafts.remove(recordKey);
    await localMedia.remove([...mediaUrls.current]).catch(logError);
  }

  return {
    values,
    hasSaveFailed,
    getValues: () => latestValues.current,

    update(changes) {
      if (isFinished.current) return;
      const nextValues = { ...latestValues.current, ...changes };
      for (const url of listMediaUrls(nextValues)) mediaUrls.current.add(url);
      latestValues.current = nextValues;
      setValues(nextValues);

      drafts.set(recordKey, { requestId, values: nextValues }).then(
        () => setHasSaveFailed(false),
        () => setHasSaveFailed(true),
      );
    },

    async submit(operation, options) {
      const payloadText = JSON.stringify(operation.payload);
      const usedUrls = [...mediaUrls.current].filter((url) => payloadText.includes(url));
      await queue.enqueue(ownerId, operation, { ...options, requestId, mediaUrls: usedUrls });
      isFinished.current = true;
      for (const url of usedUrls) mediaUrls.current.delete(url);
      removeDraft().catch(logError);
      return requestId;
    },

    async discard() {
      isFinished.current = true;
      await removeDraft().catch((error) => {
        isFinished.current = false;
        throw error;
      });
    },
  };
}
