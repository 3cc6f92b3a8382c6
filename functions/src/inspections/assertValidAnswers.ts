import { isSectionBegun, listIncompleteQuestions, listPhotoUrls } from '@/domain/inspections/answers';
import { listQuestions, type Checklist } from '@/domain/inspections/checklist';
import type { Answer } from '@/domain/inspections/inspection';

import { createRefusal } from '../core/refusal';

/**
 * Refuses `answers` unless they complete each section that they begin. The site's own sections are not required,
 * because an offline phone cannot know that an administrator has changed them.
 */
export function assertValidAnswers(checklist: Checklist, answers: Answer[]): void {
  if (answers.length === 0) throw createRefusal('incompleteInspection', 'items is empty');

  const knownIds = new Set(listQuestions(checklist.sections).map((question) => question.id));
  const answeredIds = new Set(answers.map((answer) => answer.questionId).filter((id) => knownIds.has(id)));
  if (answeredIds.size !== answers.length) {
    throw createRefusal('invalidRequest', `A questionId is repeated or not in checklist version ${checklist.version}`);
  }

  const photoUrls = listPhotoUrls(answers);
  if (new Set(photoUrls).size !== photoUrls.length) {
    throw createRefusal('invalidRequest', 'A photoUrl occurs in more than one of items');
  }

  const questions = listQuestions(checklist.sections.filter((section) => isSectionBegun(section, answers)));
  const incompleteIds = listIncompleteQuestions(questions, answers).map((question) => question.id);
  if (incompleteIds.length > 0) {
    throw createRefusal('incompleteInspection', `items lacks an answer or photoUrl for ${incompleteIds.join(', ')}`);
  }
}
