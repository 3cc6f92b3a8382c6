import { z } from 'zod';

import { areaPathSchema } from '../areas/area';
import { localizedNameSchema } from '../language';
import { idSchema, instantSchema } from '../schemas';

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

/** Document `eventDeliveries/{eventId}`: how far an event's notifications have got. */
export interface EventDelivery {
  id: string;
  lastUserId: string | null;
}
