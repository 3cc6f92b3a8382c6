import { z } from 'zod';

import { gpPathSchema } from '../areas/area';
import { idSchema } from '../schemas';

/** Document `postings/{id}`: the dates, both inclusive, on which a supervisor works in one GP. */
export const postingSchema = z.object({
  id: idSchema,
  userId: idSchema,
  userName: z.string(),
  contractorId: idSchema.nullable(),
  ...gpPathSchema.shape,
  startDate: z.iso.date(),
  /** Null while the posting lasts. */
  endDate: z.iso.date().nullable(),
});
export type Posting = z.infer<typeof postingSchema>;
