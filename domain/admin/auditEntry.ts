import { z } from 'zod';

import { areaPathSchema } from '../areas/area';
import { instantSchema } from '../schemas';

/** Document `auditLog/{id}`. Its area is the area of the changed record. */
export const auditEntrySchema = z.object({
  id: z.string(),
  ...areaPathSchema.shape,
  /** The name of the function that made the change. */
  action: z.string(),
  /** Null for an operator command. */
  actorId: z.string().nullable(),
  /** The path of the changed document, or of the collection for an import. */
  documentPath: z.string(),
  /** The new value of each changed field. A created record lists all its fields, `id` included. */
  changes: z.record(z.string(), z.unknown()),
  createdAt: instantSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;
