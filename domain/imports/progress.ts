import { z } from 'zod';

import { idSchema } from '../schemas';

/** Document `importProgress/{uid}`: how far the administrator's latest import has got. */
export const importProgressSchema = z.object({
  id: idSchema,
  importId: z.uuid(),
  writtenCount: z.number(),
  totalCount: z.number(),
});
export type ImportProgress = z.infer<typeof importProgressSchema>;
