import { z } from 'zod';

import { localizedNameSchema } from '../language';
import { idSchema, instantSchema, requiredNoteSchema } from '../schemas';
import type { Site } from '../sites/site';

export const MAX_SECTION_COUNT = 20;
export const MAX_QUESTIONS_PER_SECTION = 20;

// With these limits a checklist, and an inspection that repeats its wording, fit Firestore's 1 MiB.
const questionSchema = z.object({ id: idSchema, text: z.object({ hi: requiredNoteSchema, en: requiredNoteSchema }) });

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
export type ChecklistSection = z.infer<typeof sectionSchema>;
export type ChecklistQuestion = z.infer<typeof questionSchema>;

/** Returns the sections that apply to `site`: those it lists, or all when `checklist` has none of them. */
export function listSiteSections(checklist: Checklist, site: Pick<Site, 'sectionIds'>): ChecklistSection[] {
  const listedSections = checklist.sections.filter((section) => site.sectionIds?.includes(section.id));
  return listedSections.length > 0 ? listedSections : checklist.sections;
}

export function listQuestions(sections: ChecklistSection[]): ChecklistQuestion[] {
  return sections.flatMap((section) => section.questions);
}
