import { z } from 'zod';

import { MAX_COMPLAINT_PHOTO_COUNT } from '../limits';
import { positionSchema } from '../position';
import { idSchema, mediaUrlSchema, noteSchema, requiredNoteSchema } from '../schemas';
import { complaintStatusSchema, complaintTypeSchema } from './complaint';

export const complaintSubmissionSchema = z.object({
  gpId: idSchema,
  type: complaintTypeSchema,
  note: noteSchema.nullish(),
  photoUrls: z.array(mediaUrlSchema).min(1).max(MAX_COMPLAINT_PHOTO_COUNT),
  voiceNoteUrl: mediaUrlSchema.nullish(),
  position: positionSchema,
});
export type ComplaintSubmission = z.infer<typeof complaintSubmissionSchema>;

export const submissionResultSchema = z.object({
  outcome: z.enum(['created', 'duplicate']),
  complaintId: idSchema,
});
export type SubmissionResult = z.infer<typeof submissionResultSchema>;

export const RATINGS = [1, 2, 3, 4, 5] as const;
export type Rating = (typeof RATINGS)[number];

const baseTransitionSchema = z.object({
  complaintId: idSchema,
  fromStatus: complaintStatusSchema,
  note: noteSchema.nullish(),
});

export const complaintTransitionSchema = z.discriminatedUnion('toStatus', [
  baseTransitionSchema.extend({ toStatus: z.enum(['verified', 'inProgress', 'withdrawn']) }),
  baseTransitionSchema.extend({ toStatus: z.literal('closed'), rating: z.literal(RATINGS).nullish() }),
  baseTransitionSchema.extend({ toStatus: z.enum(['rejected', 'reopened']), note: requiredNoteSchema }),
  baseTransitionSchema.extend({ toStatus: z.literal('assigned'), assigneeId: idSchema }),
  baseTransitionSchema.extend({
    toStatus: z.literal('resolved'),
    note: requiredNoteSchema,
    photoUrl: mediaUrlSchema,
    position: positionSchema.optional(),
  }),
]);
export type ComplaintTransition = z.infer<typeof complaintTransitionSchema>;
export type TargetStatus = ComplaintTransition['toStatus'];
