import { z } from 'zod';

import { localizedNameSchema } from '../language';
import { idSchema } from '../schemas';

/** Document `holidays/{id}`. */
export const holidaySchema = z.object({
  id: idSchema,
  date: z.iso.date(),
  name: localizedNameSchema,
  /** Null for a state-wide holiday. */
  districtId: idSchema.nullable(),
  isArchived: z.boolean(),
});
export type Holiday = z.infer<typeof holidaySchema>;
