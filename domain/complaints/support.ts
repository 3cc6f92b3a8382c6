import { z } from 'zod';

import { idSchema, instantSchema } from '../schemas';
import { complaintSchema } from './complaint';

/**
 * Document `complaintSummaries/{complaintId}`: all that a neighbour may know of a complaint.
 * It has no author, text, media or coordinates; the position of a missed collection is the author's house.
 */
export const complaintSummarySchema = complaintSchema.pick({
  id: true,
  number: true,
  gpName: true,
  type: true,
  status: true,
  supporterCount: true,
  createdAt: true,
  dueAt: true,
  resolvedAt: true,
});
export type ComplaintSummary = z.infer<typeof complaintSummarySchema>;

/** Document `supports/{citizenId}_{complaintId}`: a citizen who has the same problem as a complaint's author. */
export const supportSchema = z.object({
  id: z.string(),
  citizenId: z.string(),
  complaintId: idSchema,
  createdAt: instantSchema,
});
export type Support = z.infer<typeof supportSchema>;

export const supportComplaintOperationSchema = z.object({
  name: z.literal('supportComplaint'),
  payload: z.object({ complaintId: idSchema }),
  display: complaintSummarySchema,
});

export const nearbyComplaintsSchema = z.object({
  /** The nearest open complaint of each type. */
  complaints: z.array(complaintSummarySchema),
});
