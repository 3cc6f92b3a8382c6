import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftScreen } from '@/components/drafts/DraftScreen';
import { PhotoCaptureScreen } from '@/components/media/PhotoCaptureScreen';
import { Button, ButtonRow } from '@/components/ui/Button';
import { getAnswerProgress, listRequiredSections } from '@/domain/inspections/answers';
import type { ChecklistQuestion } from '@/domain/inspections/checklist';
import { useFormat } from '@/lib/i18n/useFormat';
import type { DraftSubject } from '@/lib/inspections/inspectionDrafts';
import { useFormSteps } from '@/lib/inspections/useFormSteps';
import { useInspectionDraft } from '@/lib/inspections/useInspectionDraft';
import { navigateBack } from '@/lib/ui/navigateBack';
import { showToast } from '@/lib/ui/toast';
import { useAction } from '@/lib/ui/useAction';

import { FormProgress } from './FormProgress';
import { InspectionReview } from './InspectionReview';
import { SectionQuestions } from './SectionQuestions';

/** One section at a time, then the review. The camera replaces the form while a photo is taken. */
export function InspectionForm({ subject }: { subject: DraftSubject }): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { site, checklist } = subject;
  const draft = useInspectionDraft(subject);
  const { items } = draft.values;
  const sections = listRequiredSections(checklist, site, items);
  const steps = useFormSteps(sections, items);
  const [photoQuestion, setPhotoQuestion] = useState<ChecklistQuestion | null>(null);

  const submit = useAction(async () => {
    await draft.submit();
    navigateBack();
    showToast('success', t('inspectionForm.done'));
  });

  function closeCamera(questionId: string): void {
    setPhotoQuestion(null);
    steps.focusQuestion(questionId);
  }

  if (photoQuestion) {
    return (
      <PhotoCaptureScreen
        title={t('inspectionForm.cameraTitle')}
        subtitle={photoQuestion.text[language]}
        deniedMessage={t('inspectionForm.cameraDenied')}
        onCapture={(photoUrl) => {
          draft.saveAnswer({ questionId: photoQuestion.id, answer: false, photoUrl });
          closeCamera(photoQuestion.id);
        }}
        onCancel={() => closeCamera(photoQuestion.id)}
      />
    );
  }

  const section = sections[steps.stepIndex];
  const isSaved = items.length > 0 && !draft.hasSaveFailed;
  const footer = (
    <ButtonRow>
      {steps.stepIndex > 0 && (
        <Button
          variant="outlined"
          label={t('inspectionForm.previous')}
          onPress={() => steps.openStep(steps.stepIndex - 1)}
        />
      )}
      {section ? (
        <Button
          label={steps.isReviewNext ? t('inspectionForm.review') : t('inspectionForm.next')}
          onPress={steps.openNextStep}
        />
      ) : (
        <Button icon="check" label={t('common.submit')} isLoading={submit.isRunning} onPress={submit.run} />
      )}
    </ButtonRow>
  );

  return (
    <DraftScreen
      title={t('inspectionForm.title')}
      subtitle={isSaved ? t('inspectionForm.draftSaved', { site: site.name }) : site.name}
      draft={draft}
      isEmpty={items.length === 0}
      footer={footer}
    >
      <FormProgress
        title={section?.title[language] ?? t('inspectionForm.reviewTitle')}
        progress={getAnswerProgress(sections, items)}
      />
      {section ? (
        <SectionQuestions
          key={section.id}
          questions={section.questions}
          draft={draft}
          focus={steps.focus}
          onTakePhoto={setPhotoQuestion}
        />
      ) : (
        <InspectionReview sections={sections} draft={draft} onEditSection={steps.openStep} />
      )}
    </DraftScreen>
  );
}
