import { randomUUID } from 'node:crypto';

import { FieldPath, Filter, type Query, type QueryDocumentSnapshot, type Transaction } from 'firebase-admin/firestore';

import type { CitizenUser, OfficialUser } from '@/domain/accounts/user';
import { getAreaId, type AreaPath } from '@/domain/areas/area';
import type { LocalEvent } from '@/domain/events/event';

import { getAreaField } from '../areas/filterByArea';
import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { readResults } from '../core/readResults';
import { notifyRecipients } from '../notifications/notify';
import { readDelivery, type EventDelivery } from './eventDeliveries';
import { createEventMessage } from './eventMessage';

/** Without a limit, one citizen who can never be reached would have the whole area processed again on every run. */
const MAX_ATTEMPT_COUNT = 3;

type EventSnapshot = QueryDocumentSnapshot<LocalEvent>;

/** Makes or resumes one attempt to notify every citizen whom the event concerns. */
export async function deliverEvent(
  context: ServerContext,
  snapshot: EventSnapshot,
  { now, pageSize }: { now: Date; pageSize: number },
): Promise<void> {
  const deliveryRef = getCollection(context, 'eventDeliveries').doc(snapshot.id);
  const delivery = await runIfUnchanged(snapshot, async (transaction) => {
    const storedDelivery = await readDelivery(context, transaction, snapshot.id);
    if (storedDelivery.deduplicationKey) return storedDelivery;

    const startedDelivery = { ...storedDelivery, deduplicationKey: randomUUID() };
    transaction.set(deliveryRef, startedDelivery);
    return startedDelivery;
  });
  if (!delivery) return;

  const failureCount = await sendPages(context, snapshot, delivery, pageSize);
  const attemptCount = delivery.attemptCount + 1;

  await runIfUnchanged(snapshot, async (transaction) => {
    if (failureCount > 0 && attemptCount < MAX_ATTEMPT_COUNT) {
      transaction.update(deliveryRef, { attemptCount, lastUserId: null, failureCount: 0 });
    } else {
      transaction.update(snapshot.ref, { notifiedAt: now.toISOString() });
    }
  });
  if (failureCount > 0) throw new Error(`${failureCount} notification(s) of event "${snapshot.id}" failed`);
}

/**
 * Sends each page before it stores the cursor, so a crash misses no citizen. The next run sends that page again,
 * as does an overlapping run, and the PushSender drops the repeats by their `deduplicationKey`.
 * Stops when the event changes, and resolves to the number of failures in this attempt.
 */
async function sendPages(
  context: ServerContext,
  snapshot: EventSnapshot,
  delivery: EventDelivery,
  pageSize: number,
): Promise<number> {
  const event = snapshot.data();
  const areas = event.isArchived ? delivery.earlierAreas : [...delivery.earlierAreas, event];
  if (areas.length === 0) return 0;

  const pageQuery = createCitizenQuery(context, areas).limit(pageSize);
  let { lastUserId, failureCount } = delivery;

  while (true) {
    const citizens = await readResults(lastUserId ? pageQuery.startAfter(lastUserId) : pageQuery);
    failureCount += await notifyRecipients(context, citizens, (citizen) =>
      createEventMessage(event, delivery, citizen),
    );
    if (citizens.length < pageSize) return failureCount;

    lastUserId = citizens.at(-1)?.id ?? null;
    const isUnchanged = await runIfUnchanged(snapshot, async (transaction) => {
      transaction.update(getCollection(context, 'eventDeliveries').doc(event.id), { lastUserId, failureCount });
      return true;
    });
    if (!isUnchanged) return failureCount;
  }
}

/** Resolves to null when the event has been edited, archived or finished by another run since `snapshot` was read. */
function runIfUnchanged<TResult>(
  snapshot: EventSnapshot,
  applyChanges: (transaction: Transaction) => Promise<TResult>,
): Promise<TResult | null> {
  return snapshot.ref.firestore.runTransaction(async (transaction) => {
    const { updateTime } = await transaction.get(snapshot.ref);
    return updateTime?.isEqual(snapshot.updateTime) ? applyChanges(transaction) : null;
  });
}

function createCitizenQuery(context: ServerContext, areas: AreaPath[]): Query<CitizenUser | OfficialUser> {
  return getCollection(context, 'users')
    .where(Filter.or(...areas.map((area) => Filter.where(getAreaField(area), '==', getAreaId(area)))))
    .where('role', '==', 'citizen')
    .orderBy(FieldPath.documentId());
}
