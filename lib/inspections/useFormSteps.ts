import { useState } from 'react';

import { listIncompleteQuestions } from '@/domain/inspections/answers';
import type { ChecklistSection } from '@/domain/inspections/checklist';
import type { Answer } from '@/domain/inspections/inspection';
import { playHaptic } from '@/lib/ui/haptics';

/** A question to scroll to. Each new object scrolls again. */
export interface QuestionFocus {
  questionId: string;
  showsErrors: boolean;
}

interface FormSteps {
  /** An index into the sections; one past the last is the review. */
  stepIndex: number;
  isReviewNext: boolean;
  focus: QuestionFocus | null;
  focusQuestion(questionId: string): void;
  openStep(stepIndex: number): void;
  /** Opens the first incomplete section, or the review. If that is the current section, it shows what is missing. */
  openNextStep(): void;
}

/** Starts at the first incomplete section, so a restored draft continues where it stopped. */
export function useFormSteps(sections: ChecklistSection[], answers: Answer[]): FormSteps {
  const incompleteQuestions = sections.map((section) => listIncompleteQuestions(section.questions, answers));
  const incompleteIndex = incompleteQuestions.findIndex((questions) => questions.length > 0);
  const furthestIndex = incompleteIndex === -1 ? sections.length : incompleteIndex;

  const [requestedIndex, setRequestedIndex] = useState(furthestIndex);
  const [focus, setFocus] = useState<QuestionFocus | null>(null);
  // The site can gain a section while the review is open.
  const stepIndex = Math.min(requestedIndex, furthestIndex);
  if (stepIndex !== requestedIndex) setRequestedIndex(stepIndex);

  function openStep(index: number): void {
    setRequestedIndex(index);
    setFocus(null);
  }

  return {
    stepIndex,
    isReviewNext: incompleteQuestions.slice(stepIndex + 1).flat().length === 0,
    focus,
    focusQuestion: (questionId) => setFocus({ questionId, showsErrors: false }),
    openStep,
    openNextStep() {
      const missingQuestion = incompleteQuestions[stepIndex]?.[0];
      if (!missingQuestion) return openStep(furthestIndex);
      playHaptic('error');
      setFocus({ questionId: missingQuestion.id, showsErrors: true });
    },
  };
}
