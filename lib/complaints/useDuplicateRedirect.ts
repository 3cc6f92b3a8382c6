import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useServices } from '@/context/services';
import { logError } from '@/lib/logError';
import { useQueueItems } from '@/lib/queue/useQueue';

import { getDuplicatedComplaintId } from './complaintView';

export function getDuplicatePath(complaintId: string): string {
  return `/complaints/${complaintId}?notice=duplicate`;
}

/** Opens the existing complaint, once, when the server reports a queued one as its duplicate. */
export function useDuplicateRedirect(): void {
  const { queue } = useServices();
  const item = useQueueItems().find(getDuplicatedComplaintId);

  useFocusEffect(
    useCallback(() => {
      const complaintId = item && getDuplicatedComplaintId(item);
      if (!complaintId) return;
      queue.discard(item.id).then(() => router.navigate(getDuplicatePath(complaintId)), logError);
    }, [queue, item]),
  );
}
