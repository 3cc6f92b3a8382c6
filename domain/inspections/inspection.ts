import { z } from 'zod';

import { areaNameSchema, gpPathSchema } from '../areas/area';
import { localizedNameSchema, localizedTextSchema } from '../language';
import { MAX_TEXT_LENGTH } from '../limits';
import { positionSchema } from '../position';
import { idSchema, instantSchema, mediaUrlSchema } from '../schemas';

const MAX_ITEM_COUNT = 400;

/** Document `inspections/{requestId}`. Items carry their wording, so a report outlives changes to the checklist. */
export const inspectionSchema = z.object({
  id: idSchema,
  officerId: idSchema,
  officerName: z.string(),
  siteId: idSchema,
  siteName: z.string(),
  ...gpPathSchema.shape,
  gpName: areaNameSchema,
  checklistVersion: z.number(),
  items: z.array(
    z.object({
      questionId: idSchema,
      sectionTitle: localizedNameSchema,
      question: localizedTextSchema,
      answer: z.boolean(),
      photoUrl: z.string().nullable(),
    }),
  ),
  score: z.number(),
  remarks: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  /** The inspection counts in this instant's month. */
  capturedAt: instantSchema,
  createdAt: instantSchema,
});
export type Inspection = z.infer<typeof inspectionSchema>;

export const submitInspectionOperationSchema = z.object({
  name: z.literal('submitInspection'),
  payload: z.object({
    siteId: idSchema,
    checklistVersion: z.int().min(1),
    items: z
      .array(z.object({ questionId: idSchema, answer: z.boolean(), photoUrl: mediaUrlSchema.nullish() }))
      .max(MAX_ITEM_COUNT),
    remarks: z.string().trim().max(MAX_TEXT_LENGTH),
    position: positionSchema,
  }),
  display: inspectionSchema.pick({ siteName: true }),
});
