import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';

import { ScrollContent } from '@/components/ui/Screen';
import { findAnswer } from '@/domain/inspections/answers';
import type { ChecklistQuestion } from '@/domain/inspections/checklist';
import { useFormat } from '@/lib/i18n/useFormat';
import type { QuestionFocus } from '@/lib/inspections/useFormSteps';
import type { InspectionDraft } from '@/lib/inspections/useInspectionDraft';
import { spacing } from '@/styles/tokens';

import { QuestionCard } from './QuestionCard';

interface SectionQuestionsProps {
  questions: ChecklistQuestion[];
  draft: InspectionDraft;
  focus: QuestionFocus | null;
  onTakePhoto: (question: ChecklistQuestion) => void;
}

export function SectionQuestions({ questions, draft, focus, onTakePhoto }: SectionQuestionsProps): ReactElement {
  const { language } = useFormat();
  const scrollRef = useRef<ScrollView>(null);
  const offsetsDp = useRef(new Map<string, number>());
  const [measuredCount, setMeasuredCount] = useState(0);

  useEffect(() => {
    const offsetDp = focus && offsetsDp.current.get(focus.questionId);
    if (offsetDp) scrollRef.current?.scrollTo({ y: offsetDp - spacing.lg, animated: false });
  }, [focus, measuredCount]);

  function saveAnswer(question: ChecklistQuestion, answer: boolean): void {
    draft.saveAnswer({ questionId: question.id, answer });
    if (!answer) onTakePhoto(question);
  }

  return (
    <ScrollContent ref={scrollRef}>
      {questions.map((question) => (
        <View
          key={question.id}
          onLayout={({ nativeEvent }) => {
            offsetsDp.current.set(question.id, nativeEvent.layout.y);
            setMeasuredCount(offsetsDp.current.size);
          }}
        >
          <QuestionCard
            text={question.text[language]}
            item={findAnswer(draft.values.items, question.id)}
            showsError={focus?.showsErrors ?? false}
            onAnswer={(answer) => saveAnswer(question, answer)}
            onTakePhoto={() => onTakePhoto(question)}
          />
        </View>
      ))}
    </ScrollContent>
  );
}
