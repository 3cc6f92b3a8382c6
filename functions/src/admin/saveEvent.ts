import { isDeepStrictEqual } from 'node:util';

import { ADMIN_ROLES } from '@/domain/accounts/roles';
import { saveEventSchema } from '@/domain/admin/requests';
import { areaPathSchema } from '@/domain/areas/area';

import { getCollection } from '../core/collections';
import { defineHandler } from '../core/handler';
import { createRefusal } from '../core/refusal';
import { resetDelivery } from '../events/eventDeliveries';
import { saveRecord } from './saveRecord';

/** Citizens who planned around one of these are notified again when it changes. */
const ANNOUNCED_FIELDS = ['startsAt', 'venue', 'areaId', 'isArchived'] as const;

export const saveEvent = defineHandler(
  { roles: ADMIN_ROLES, requiresAdmin: true, schema: saveEventSchema },
  async (context, call) => {
    const { data, now } = call;
    const area = (await getCollection(context, 'areas').doc(data.areaId).get()).data();
    if (!area || (area.isArchived && !data.isArchived)) {
      throw createRefusal('unknownArea', `areaId "${data.areaId}" is not an active area`);
    }
    const event = { ...data, ...areaPathSchema.parse(area), startsAt: new Date(data.startsAt).toISOString() };

    await saveRecord(context, call, {
      action: 'saveEvent',
      recordRef: getCollection(context, 'events').doc(event.id),
      async buildRecord(storedEvent, transaction) {
        const hasStarted = event.startsAt < now.toISOString();
        if (hasStarted && event.startsAt !== storedEvent?.startsAt) {
          throw createRefusal('invalidRequest', `startsAt "${event.startsAt}" is in the past`);
        }
        if (!storedEvent) return { ...event, notifiedAt: null };
        if (hasStarted || ANNOUNCED_FIELDS.every((name) => isDeepStrictEqual(storedEvent[name], event[name]))) {
          return { ...event, notifiedAt: storedEvent.notifiedAt };
        }

        await resetDelivery(context, transaction, storedEvent);
        return { ...event, notifiedAt: null };
      },
    });
    return {};
  },
);
