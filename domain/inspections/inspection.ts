import { z } from 'zod';

import { areaNameSchema, gpPathSchema } from '../areas/area';
import { localizedNameSchema, localizedTextSchema } from '../language';
import { MAX_TEXT_LENGTH } from '../limits';
import { positionSchema } from '../position';
import { idSchema, instantSchema, mediaUrlSchema } from '../schemas';
import { MAX_QUESTIONS_PER_SECTION, MAX_SECTION_COUNT } from './checklist';
import { SCORE_BANDS } from './score';

const MAX_ITEM_COUNT = MAX_SECTION_COUNT * MAX_QUESTIONS_PER_SECTION;

const itemSchema = z.object({
  questionId: idSchema,
  sectionTitle: localizedNameSchema,
  question: localizedTextSchema,
  answer: z.boolean(),
  /** Set exactly when `answer` is false. */
  photoUrl: z.string().nullable(),
});
export type InspectionItem = z.infer<typeof itemSchema>;

/** The fields that the phone can work out before the server has the inspection. */
const inspectionContentSchema = z.object({
  officerId: idSchema,
  officerName: z.string(),
  siteId: idSchema,
  siteName: z.string(),
  ...gpPathSchema.shape,
  gpName: areaNameSchema,
  checklistVersion: z.number(),
  items: z.array(itemSchema),
  score: z.number(),
  /** Stored so that a query can filter by score and by a date range with one index scan. */
  scoreBand: z.enum(SCORE_BANDS),
  remarks: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  /** From the site to the officer. */
  distanceM: z.number().nullable(),
  positionCheck: z.enum(['onSite', 'offSite', 'mocked', 'unknown']),
});
export type InspectionContent = z.infer<typeof inspectionContentSchema>;

/** Document `inspections/{requestId}`. Items carry their wording, so a report outlives changes to the checklist. */
export const inspectionSchema = z.object({
  id: idSchema,
  ...inspectionContentSchema.shape,
  /** The inspection counts in this instant's month. */
  capturedAt: instantSchema,
  createdAt: instantSchema,
});
export type Inspection = z.infer<typeof inspectionSchema>;

export const answerSchema = z.object({ questionId: idSchema, answer: z.boolean(), photoUrl: mediaUrlSchema.nullish() });
export type Answer = z.infer<typeof answerSchema>;

export const inspectionSubmissionSchema = z.object({
  siteId: idSchema,
  checklistVersion: z.int().min(1),
  items: z.array(answerSchema).max(MAX_ITEM_COUNT),
  remarks: z.string().trim().max(MAX_TEXT_LENGTH),
  position: positionSchema,
});
export type InspectionSubmission = z.infer<typeof inspectionSubmissionSchema>;

export const submitInspectionOperationSchema = z.object({
  name: z.literal('submitInspection'),
  payload: inspectionSubmissionSchema,
  display: inspectionContentSchema,
});
