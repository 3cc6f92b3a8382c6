import { collection, orderBy, query, where } from 'firebase/firestore';

import type { CitizenLocation } from '@/context/session';
import { isEventOver, localEventSchema, type LocalEvent } from '@/domain/events/event';
import { getCalendarDate, getStartOfDate } from '@/domain/time';
import { useCachedDocument } from '@/lib/cache/useCachedDocument';
import { useCachedList, type CachedListQuery, type ListSource } from '@/lib/cache/useCachedList';
import type { CachedQuery } from '@/lib/cache/useCachedQuery';
import { useCitizenLocation } from '@/lib/session/useIdentity';

export function createEventsSource({ district, block, gp }: CitizenLocation): ListSource<LocalEvent> {
  return {
    // The key has no date, so that yesterday's stored list still opens offline.
    key: `events/${gp.id}`,
    itemSchema: localEventSchema,
    createQuery: (firestore) =>
      query(
        collection(firestore, 'events'),
        where('areaId', 'in', [gp.id, block.id, district.id]),
        where('isArchived', '==', false),
        where('startsAt', '>=', getStartOfDate(getCalendarDate(new Date()))),
        orderBy('startsAt'),
      ),
  };
}

/** The events of the citizen's GP, block and district from today on, soonest first. */
export function useUpcomingEvents(): CachedListQuery<LocalEvent> {
  const events = useCachedList(createEventsSource(useCitizenLocation()));
  return { ...events, data: events.data?.filter((event) => !isEventOver(event, new Date())) };
}

/** Prefers the stored list, for offline use. A notification can also lead to a past, cancelled or distant event. */
export function useEvent(eventId: string): CachedQuery<LocalEvent | null> {
  const events = useCachedList(createEventsSource(useCitizenLocation()));
  const listedEvent = events.data?.find(({ id }) => id === eventId);
  const stored = useCachedDocument(
    listedEvent ? null : { collectionName: 'events', id: eventId, schema: localEventSchema },
  );
  return listedEvent ? { ...events, data: listedEvent } : stored;
}
