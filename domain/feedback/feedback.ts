import { z } from 'zod';

import { ROLES } from '../accounts/roles';
import { areaPathSchema } from '../areas/area';
import { MAX_TEXT_LENGTH } from '../limits';
import { idSchema, instantSchema, mediaUrlSchema } from '../schemas';

/** Document `feedback/{requestId}`. Its area is the sender's. */
export const feedbackSchema = z.object({
  id: idSchema,
  userId: idSchema,
  role: z.enum(ROLES),
  ...areaPathSchema.shape,
  text: z.string(),
  screenshotUrl: z.string().nullable(),
  createdAt: instantSchema,
});
export type Feedback = z.infer<typeof feedbackSchema>;

export const submitFeedbackOperationSchema = z.object({
  name: z.literal('submitFeedback'),
  payload: z.object({ text: z.string().trim().min(1).max(MAX_TEXT_LENGTH), screenshotUrl: mediaUrlSchema.nullish() }),
});
