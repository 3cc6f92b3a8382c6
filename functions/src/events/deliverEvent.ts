import { randomUUID } from 'node:crypto';

import { FieldPath, type Query, type QueryDocumentSnapshot, type Transaction } from 'firebase-admin/firestore';

import type { CitizenUser, OfficialUser } from '@/domain/accounts/user';
import type { LocalEvent } from '@/domain/events/event';

import { filterByArea } from '../areas/filterByArea';
import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { notifyRecipients } from '../notifications/notify';
import { createEventMessage } from './eventMessage';

/**
 * Sends each page before it stores the cursor, so a crash misses no citizen. The next run sends that page again,
 * as does an overlapping run, and the PushSender drops the repeats by their `deduplicationKey`.
 */
export async function deliverEvent(
  context: ServerContext,
  snapshot: QueryDocumentSnapshot<LocalEvent>,
  { now, pageSize }: { now: Date; pageSize: number },
): Promise<void> {
  const event = snapshot.data();
  const deliveryRef = getCollection(context, 'eventDeliveries').doc(event.id);
  const delivery = await runIfUnchanged(snapshot, async (transaction) => {
    const storedDelivery = (await transaction.get(deliveryRef)).data();
    if (storedDelivery) return storedDelivery;
    const newDelivery = { id: event.id, deduplicationKey: randomUUID(), lastUserId: null };
    transaction.create(deliveryRef, newDelivery);
    return newDelivery;
  });
  if (!delivery) return;

  const message = createEventMessage(event, delivery.deduplicationKey);
  let pageQuery = createCitizenQuery(context, event).limit(pageSize);
  if (delivery.lastUserId) pageQuery = pageQuery.startAfter(delivery.lastUserId);
  let failureCount = 0;

  while (true) {
    const citizens = (await pageQuery.get()).docs.map((citizen) => citizen.data());
    failureCount += await notifyRecipients(context, citizens, message);
    if (citizens.length < pageSize) break;

    const lastUserId = citizens.at(-1)?.id;
    const canContinue = await runIfUnchanged(snapshot, async (transaction) => {
      // After a failure the later pages are still sent, but the cursor stays before it for the next run.
      if (failureCount === 0) transaction.update(deliveryRef, { lastUserId });
      return true;
    });
    if (!canContinue) return;
    pageQuery = pageQuery.startAfter(lastUserId);
  }

  if (failureCount > 0) throw new Error(`${failureCount} notification(s) of event "${event.id}" failed`);
  await runIfUnchanged(snapshot, async (transaction) => {
    transaction.update(snapshot.ref, { notifiedAt: now.toISOString() });
  });
}

/** Resolves to null when the event has been edited, archived or finished by another run since `snapshot` was read. */
function runIfUnchanged<TResult>(
  snapshot: QueryDocumentSnapshot<LocalEvent>,
  applyChanges: (transaction: Transaction) => Promise<TResult>,
): Promise<TResult | null> {
  return snapshot.ref.firestore.runTransaction(async (transaction) => {
    const { updateTime } = await transaction.get(snapshot.ref);
    return updateTime?.isEqual(snapshot.updateTime) ? applyChanges(transaction) : null;
  });
}

function createCitizenQuery(context: ServerContext, event: LocalEvent): Query<CitizenUser | OfficialUser> {
  return filterByArea(getCollection(context, 'users'), event)
    .where('role', '==', 'citizen')
    .orderBy(FieldPath.documentId());
}
