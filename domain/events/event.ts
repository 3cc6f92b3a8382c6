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
  /** Null until the citizens have been notified of the event, or of its latest change or cancellation. */
  notifiedAt: instantSchema.nullable(),
  isArchived: z.boolean(),
});
export type LocalEvent = z.infer<typeof localEventSchema>;

/** An event has no end time, so it lasts until the end of its calendar date. */
export function isEventOver({ startsAt }: Pick<LocalEvent, 'startsAt'>, now: Date): boolean {
  return countCalendarDays(now, startsAt) < 0;
}
