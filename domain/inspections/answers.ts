import type { ChecklistQuestion } from './checklist';
import type { Answer } from './inspection';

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

export function listPhotoUrls(answers: Pick<Answer, 'photoUrl'>[]): string[] {
  return answers.flatMap((answer) => answer.photoUrl ?? []);
}
