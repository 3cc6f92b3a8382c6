import { z } from 'zod';

import { languageSchema } from '../language';

/** The function's own limit, and how long the app waits for it. */
export const EXPORT_TIMEOUT_SECONDS = 300;

export const exportRequestSchema = z
  .object({
    fromDate: z.iso.date(),
    toDate: z.iso.date(),
    /** The language of the headings, types, statuses and area names. */
    language: languageSchema.default('en'),
  })
  .refine(({ fromDate, toDate }) => fromDate <= toDate, 'fromDate must not be after toDate');

export const exportResultSchema = z.object({
  fileName: z.string(),
  zipBase64: z.string(),
  complaintCount: z.number(),
  inspectionCount: z.number(),
});
export type ExportResult = z.infer<typeof exportResultSchema>;
