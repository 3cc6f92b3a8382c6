import { FieldPath, type DocumentSnapshot, type Query, type QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { CitizenUser, OfficialUser } from '@/domain/accounts/user';
import type { AreaPath } from '@/domain/areas/area';
import type { LocalEvent } from '@/domain/events/event';

import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { notifyRecipients } from '../notifications/notify';
import { createEventMessage } from './eventMessage';

/**
 * Sends each page before it stores the cursor, so a crash misses no citizen. The next run sends that page again,
 * as does an overlapping run, and the PushSender drops the repeats.
 */
export async function deliverEvent(
  context: ServerContext,
  snapshot: QueryDocumentSnapshot<LocalEvent>,
  { now, pageSize }: { now: Date; pageSize: number },
): Promise<void> {
  const event = snapshot.data();
  const message = createEventMessage(event);
  const isUnchanged = ({ updateTime }: DocumentSnapshot): boolean => Boolean(updateTime?.isEqual(snapshot.updateTime));
  const deliveryRef = getCollection(context, 'eventDeliveries').doc(event.id);
  const delivery = (await deliveryRef.get()).data();

  let pageQuery = createCitizenQuery(context, event).limit(pageSize);
  if (delivery?.areaId === event.areaId) pageQuery = pageQuery.startAfter(delivery.lastUserId);
  let failureCount = 0;

  while (true) {
    // The event was edited, archived or finished by another run. The next run reads it afresh.
    if (!isUnchanged(await snapshot.ref.get())) return;

    const citizens = (await pageQuery.get()).docs.map((citizen) => citizen.data());
    failureCount += await notifyRecipients(context, citizens, message);

    const lastUserId = citizens[pageSize - 1]?.id;
    if (lastUserId === undefined) break;
    pageQuery = pageQuery.startAfter(lastUserId);
    // After a failure the later pages are still sent, but the stored cursor stays before it for the next run.
    if (failureCount === 0) await deliveryRef.set({ id: event.id, areaId: event.areaId, lastUserId });
  }

  if (failureCount > 0) throw new Error(`${failureCount} notification(s) of event "${event.id}" failed`);
  await context.firestore.runTransaction(async (transaction) => {
    const current = await transaction.get(snapshot.ref);
    if (isUnchanged(current)) transaction.update(snapshot.ref, { notifiedAt: now.toISOString() });
  });
}

function createCitizenQuery(context: ServerContext, event: LocalEvent): Query<CitizenUser | OfficialUser> {
  return getCollection(context, 'users')
    .where('role', '==', 'citizen')
    .where(getAreaField(event), '==', event.areaId)
    .orderBy(FieldPath.documentId());
}

function getAreaField({ gpId, blockId }: AreaPath): keyof AreaPath {
  if (gpId) return 'gpId';
  return blockId ? 'blockId' : 'districtId';
}
