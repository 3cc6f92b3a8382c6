import type { CitizenUser } from '@/domain/accounts/user';
import { areaPathSchema, gpPathSchema, type Area } from '@/domain/areas/area';
import type { LocalEvent } from '@/domain/events/event';
import { addDaysToInstant } from '@/domain/time';
import { getCollection } from '@/functions/src/core/collections';
import type { PushSender, ServerContext } from '@/functions/src/core/context';
import { sendEventNotifications } from '@/functions/src/events/sendEventNotifications';

import { createUniqueId } from './context';

/** Stores an event that starts in three days and has not been notified. */
export async function createEvent(
  context: ServerContext,
  area: Area,
  overrides: Partial<LocalEvent> = {},
): Promise<LocalEvent> {
  const event: LocalEvent = {
    id: createUniqueId(),
    areaId: area.id,
    ...areaPathSchema.parse(area),
    kind: 'healthCamp',
    title: { en: `Eye tests in the ${area.type}`, hi: 'आँखों की जाँच' },
    venue: { en: 'Panchayat Bhawan', hi: 'पंचायत भवन' },
    startsAt: addDaysToInstant(new Date(), 3),
    notifiedAt: null,
    isArchived: false,
    ...overrides,
  };
  await getCollection(context, 'events').doc(event.id).create(event);
  return event;
}

/** Stores the user documents of `count` citizens and returns their ids in delivery order. */
export async function createCitizenUsers(
  context: ServerContext,
  gp: Area,
  count: number,
  overrides: Partial<CitizenUser> = {},
): Promise<string[]> {
  const ids = Array.from({ length: count }, createUniqueId).sort();
  const writer = context.firestore.bulkWriter({ throttling: false });
  const writes = ids.map((id) =>
    writer.create(getCollection(context, 'users').doc(id), {
      id,
      role: 'citizen',
      isAdmin: false,
      ...gpPathSchema.parse(gp),
      language: 'hi',
      pushEnabled: true,
      createdAt: new Date().toISOString(),
      ...overrides,
    }),
  );
  await Promise.all([...writes, writer.close()]);
  return ids;
}

/** Returns the recipient of each stored notification of the event, sorted, with any repeats. */
export async function readRecipientIds(context: ServerContext, eventId: string): Promise<string[]> {
  const query = getCollection(context, 'notifications').where('data.eventId', '==', eventId).select('userId');
  return (await query.get()).docs.map((snapshot): string => snapshot.get('userId')).sort();
}

/** Starts a run that, like a killed process, executes nothing after its first `sendCount` deliveries. */
export function runUntilCrash(context: ServerContext, sendCount: number, pageSize?: number): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const deliveries: Promise<void>[] = [];
    const send: PushSender['send'] = (...message) => {
      if (deliveries.length === sendCount) {
        resolve(Promise.all(deliveries));
        return new Promise(() => {});
      }
      const delivery = context.pushSender.send(...message);
      deliveries.push(delivery);
      return delivery;
    };
    sendEventNotifications({ ...context, pushSender: { send } }, new Date(), pageSize).then(
      () => reject(new Error(`The run finished before sendCount ${sendCount}`)),
      reject,
    );
  });
}
