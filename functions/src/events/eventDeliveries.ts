import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { areaPathSchema, getAreaId, type AreaPath } from '@/domain/areas/area';
import type { LocalEvent } from '@/domain/events/event';

import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';

/** Document `eventDeliveries/{eventId}`: the progress of the notifications about an event's latest state. */
const eventDeliverySchema = z.object({
  id: z.string(),
  /** The areas whose citizens may expect the event as it was before. */
  earlierAreas: z.array(areaPathSchema).default([]),
  /** Null until the delivery starts. */
  deduplicationKey: z.string().nullable().default(null),
  /** The attempts that have reached the last citizen. */
  attemptCount: z.number().default(0),
  /** The current attempt has passed every citizen up to this id. */
  lastUserId: z.string().nullable().default(null),
  /** The notifications that failed in the current attempt. */
  failureCount: z.number().default(0),
});
export type EventDelivery = z.infer<typeof eventDeliverySchema>;

export async function readDelivery(
  context: ServerContext,
  transaction: Transaction,
  id: string,
): Promise<EventDelivery> {
  const snapshot = await transaction.get(getCollection(context, 'eventDeliveries').doc(id));
  return eventDeliverySchema.parse(snapshot.data() ?? { id });
}

/** Replaces the delivery of `storedEvent` with one that has not started. The caller clears `notifiedAt`. */
export async function resetDelivery(
  context: ServerContext,
  transaction: Transaction,
  storedEvent: LocalEvent,
): Promise<void> {
  const { id } = storedEvent;
  const earlierAreas = listAnnouncedAreas(storedEvent, await readDelivery(context, transaction, id));
  transaction.set(getCollection(context, 'eventDeliveries').doc(id), eventDeliverySchema.parse({ id, earlierAreas }));
}

/** Returns the areas in which a citizen's latest notification may say that `event` takes place. */
function listAnnouncedAreas(event: LocalEvent, delivery: EventDelivery): AreaPath[] {
  const isFinished = event.notifiedAt !== null;
  const hasStarted = isFinished || delivery.deduplicationKey !== null;
  const earlierAreas = isFinished ? [] : delivery.earlierAreas;

  if (event.isArchived || !hasStarted) return earlierAreas;
  return [...earlierAreas.filter((area) => getAreaId(area) !== event.areaId), event];
}
