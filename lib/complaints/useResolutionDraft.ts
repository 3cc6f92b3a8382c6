import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { z } from 'zod';

import { useServices, type Services } from '@/context/services';
import type { Complaint } from '@/domain/complaints/complaint';
import { positionSchema, type Position } from '@/domain/position';
import type { CachedListQuery } from '@/lib/cache/useCachedList';
import { readStoredDraft } from '@/lib/drafts/storedDraft';
import { useDraft, type Draft } from '@/lib/drafts/useDraft';
import { logError } from '@/lib/logError';
import { useIdentity } from '@/lib/session/useIdentity';

import { createTransitionOperation } from './useStatusChange';

/** Followed by the complaint's id. */
const DRAFT_KEY_PREFIX = 'resolution/';

const draftSchema = z.object({ photoUrl: z.string().nullable(), note: z.string(), position: positionSchema });
type ResolutionDraftValues = z.infer<typeof draftSchema>;

interface ResolutionDraft extends Omit<Draft<ResolutionDraftValues>, 'submit'> {
  submit(photoUrl: string, position: Position | null): Promise<unknown>;
}

export function useResolutionDraft(complaint: Complaint): ResolutionDraft {
  const draft = useDraft<ResolutionDraftValues>({
    key: DRAFT_KEY_PREFIX + complaint.id,
    schema: draftSchema,
    initialValues: { photoUrl: null, note: '', position: null },
    listMediaUrls: ({ photoUrl }) => (photoUrl ? [photoUrl] : []),
  });

  return {
    ...draft,
    submit(photoUrl, position) {
      const change = { toStatus: 'resolved', note: draft.getValues().note, photoUrl, position } as const;
      return draft.submit(createTransitionOperation(complaint, change), { orderKey: complaint.id });
    },
  };
}

/**
 * Deletes the drafts of complaints that the server no longer lists in `jobs`, as after a reassignment.
 * It runs only while the calling screen is focused, so an open form never loses its photo.
 */
export function useResolutionDraftCleanup(jobs: CachedListQuery<Complaint>): void {
  const services = useServices();
  const { ownerId } = useIdentity();
  const isListComplete = jobs.status === 'live' && !jobs.hasMore;

  useFocusEffect(
    useCallback(() => {
      if (isListComplete && jobs.data) removeObsoleteDrafts(services, ownerId, jobs.data).catch(logError);
    }, [services, ownerId, isListComplete, jobs.data]),
  );
}

async function removeObsoleteDrafts(services: Services, ownerId: string, jobs: Complaint[]): Promise<void> {
  const keyPrefix = `${ownerId}/${DRAFT_KEY_PREFIX}`;
  for (const recordKey of services.drafts.listKeys(keyPrefix)) {
    if (jobs.some(({ id }) => recordKey === keyPrefix + id)) continue;
    // A submitted draft reads as missing, which leaves its photo to the queue.
    const photoUrl = readStoredDraft(services, recordKey, draftSchema)?.values.photoUrl;
    await services.drafts.remove(recordKey);
    if (photoUrl) await services.localMedia.remove([photoUrl]);
  }
}
