import { z } from 'zod';

import { areaPathSchema } from '../areas/area';
import { localizedNameSchema } from '../language';
import { idSchema, instantSchema } from '../schemas';
import { countCalendarDays } from '../time';

export const EVENT_KINDS = ['healthCamp', 'workshop', 'gramSabha', 'other'] as const;

/** Document `events/{id}`. */
export const localEventSchema = z.object({
  id: idSchema,
  /** A district, block or GP. */
  areaId: idSchema,
  ...areaPathSchema.shape,
  kind: z.enum(EVENT_KINDS),
  title: localizedNameSchema,
  venue: localizedNameSchema,
  startsAt: instantSchema,
  /** Null until every citizen of the area has been notified. */
  notifiedAt: instantSchema.nullable(),
  isArchived: z.boolean(),
});
export type LocalEvent = z.infer<typeof localEventSchema>;

/** Document `eventDeliveries/{eventId}`. Deleting it and clearing `notifiedAt` notifies every citizen again. */
export interface EventDelivery {
  id: string;
  deduplicationKey: string;
  /** Every citizen up to this id has been notified. */
  lastUserId: string | null;
}

/** An event has no end time, so it lasts until the end of its calendar date. */
export function isEventOver({ startsAt }: Pick<LocalEvent, 'startsAt'>, now: Date): boolean {
  return countCalendarDays(now, startsAt) < 0;
}
