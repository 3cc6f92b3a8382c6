import { z } from 'zod';

import { localizedNameSchema, localizedTextSchema } from '../language';
import { idSchema, instantSchema } from '../schemas';

const MAX_SECTION_COUNT = 20;
const MAX_QUESTIONS_PER_SECTION = 20;

const questionSchema = z.object({ id: idSchema, text: localizedTextSchema });

const sectionSchema = z.object({
  id: idSchema,
  title: localizedNameSchema,
  questions: z.array(questionSchema).min(1).max(MAX_QUESTIONS_PER_SECTION),
});

/** Document `checklists/{version}`. A version never changes; an edit adds the next one, and the highest is current. */
export const checklistSchema = z.object({
  id: idSchema,
  version: z.int().min(1),
  sections: z.array(sectionSchema).min(1).max(MAX_SECTION_COUNT),
  createdAt: instantSchema,
});
export type Checklist = z.infer<typeof checklistSchema>;
