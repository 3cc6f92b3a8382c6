import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { dashboardSchema, type Dashboard } from '@/domain/stats/dashboard';
import { useCachedCall } from '@/lib/cache/useCachedCall';
import type { CachedQuery } from '@/lib/cache/useCachedQuery';
import { selectUnconfirmedItems, useQueueItems } from '@/lib/queue/useQueue';

/** `areaId` is null for the state. */
export function useDashboard(areaId: string | null, month: string): CachedQuery<Dashboard> {
  const query = useCachedCall({ name: 'getDashboard', request: { areaId, month }, schema: dashboardSchema });
  const { status, updatedAt, refresh } = query;
  const transitions = selectUnconfirmedItems(useQueueItems(), 'transitionComplaint', updatedAt);
  const isOutdated = status === 'live' && transitions.some((item) => item.delivery.status === 'sent');

  // A callable has no listener, so the user's own change to a complaint must trigger a new request.
  useFocusEffect(
    useCallback(() => {
      if (isOutdated) refresh();
    }, [isOutdated, refresh]),
  );
  return query;
}
