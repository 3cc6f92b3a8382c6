import { useIsFocused } from '@react-navigation/native';
import { router } from 'expo-router';
import { useEffect } from 'react';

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
  const isFocused = useIsFocused();
  const item = useQueueItems().find(getDuplicatedComplaintId);

  useEffect(() => {
    const complaintId = item && getDuplicatedComplaintId(item);
    if (!isFocused || !complaintId) return;
    queue.discard(item.id).then(() => router.push(getDuplicatePath(complaintId)), logError);
  }, [queue, isFocused, item]);
}
