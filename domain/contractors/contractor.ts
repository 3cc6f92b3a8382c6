import { z } from 'zod';

import { areaNameSchema, gpPathSchema } from '../areas/area';
import { localizedNameSchema } from '../language';
import { idSchema, nameSchema } from '../schemas';

/** Document `contractors/{id}`. The full phone number is never stored. */
export const contractorSchema = z.object({
  id: idSchema,
  name: nameSchema,
  registrationNo: nameSchema,
  phoneMasked: z.string(),
  districtId: idSchema,
  isArchived: z.boolean(),
});
export type Contractor = z.infer<typeof contractorSchema>;

export const PROJECT_STATUSES = ['notStarted', 'inProgress', 'halted', 'completed'] as const;

/** Document `projects/{id}`. */
export const projectSchema = z.object({
  id: idSchema,
  contractorId: idSchema,
  ...gpPathSchema.shape,
  gpName: areaNameSchema,
  title: localizedNameSchema,
  status: z.enum(PROJECT_STATUSES),
  progressPct: z.int().min(0).max(100),
  startDate: z.iso.date(),
  dueDate: z.iso.date(),
  isArchived: z.boolean(),
});
export type Project = z.infer<typeof projectSchema>;
