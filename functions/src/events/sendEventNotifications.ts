import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { deliverEvent } from './deliverEvent';

export const CITIZEN_PAGE_SIZE = 500;

/** Notifies citizens of each new, changed or cancelled event that is still to start, the soonest event first. */
export async function sendEventNotifications(
  context: ServerContext,
  now: Date,
  pageSize = CITIZEN_PAGE_SIZE,
): Promise<void> {
  const { docs } = await getCollection(context, 'events')
    .where('notifiedAt', '==', null)
    .where('startsAt', '>', now.toISOString())
    .orderBy('startsAt')
    .get();

  // One event at a time, since each page is already `pageSize` concurrent writes.
  const errors: unknown[] = [];
  for (const snapshot of docs) {
    await deliverEvent(context, snapshot, { now, pageSize }).catch((error) => errors.push(error));
  }
  if (errors.length > 0) throw new AggregateError(errors, `Failed to deliver ${errors.length} event(s): ${errors[0]}`);
}
