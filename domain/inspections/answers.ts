import type { Site } from '../sites/site';
import {
  listQuestions,
  listSiteSections,
  type Checklist,
  type ChecklistQuestion,
  type ChecklistSection,
} from './checklist';
import type { Answer } from './inspection';

export interface AnswerProgress {
  answeredCount: number;
  totalCount: number;
}

export function findAnswer(answers: Answer[], questionId: string): Answer | undefined {
  return answers.find((answer) => answer.questionId === questionId);
}

/** An answer is complete when it is yes, or no with a photo. */
export function isAnswerComplete(answer: Answer | undefined): boolean {
  return answer !== undefined && (answer.answer || Boolean(answer.photoUrl));
}

export function listIncompleteQuestions(questions: ChecklistQuestion[], answers: Answer[]): ChecklistQuestion[] {
  return questions.filter((question) => !isAnswerComplete(findAnswer(answers, question.id)));
}

export function getAnswerProgress(sections: ChecklistSection[], answers: Answer[]): AnswerProgress {
  return { answeredCount: answers.filter(isAnswerComplete).length, totalCount: listQuestions(sections).length };
}

export function isSectionBegun(section: ChecklistSection, answers: Answer[]): boolean {
  return section.questions.some(({ id }) => findAnswer(answers, id));
}

/**
 * Returns the sections of `site` and any other that `answers` has begun, because an administrator can remove
 * a section from the site while an inspection that covers it is a draft.
 */
export function listRequiredSections(checklist: Checklist, site: Site, answers: Answer[]): ChecklistSection[] {
  const siteSections = listSiteSections(checklist, site);
  return checklist.sections.filter((section) => siteSections.includes(section) || isSectionBegun(section, answers));
}

export function listPhotoUrls(answers: Pick<Answer, 'photoUrl'>[]): string[] {
  return answers.flatMap((answer) => answer.photoUrl ?? []);
}
