import { useRef } from 'react';

import { isAnswerComplete, listPhotoUrls } from '@/domain/inspections/answers';
import type { Answer } from '@/domain/inspections/inspection';
import { createInspectionContent } from '@/domain/inspections/inspectionContent';
import { useDraft, type Draft } from '@/lib/drafts/useDraft';
import { usePhotoPosition, type PositionStatus } from '@/lib/location/usePhotoPosition';
import { useOfficial } from '@/lib/session/useIdentity';

import { DRAFT_KEY_PREFIX, draftSchema, type DraftSubject, type InspectionDraftValues } from './inspectionDrafts';

export interface InspectionDraft extends Omit<Draft<InspectionDraftValues>, 'submit'> {
  positionStatus: PositionStatus;
  saveAnswer(answer: Answer): void;
  submit(): Promise<unknown>;
}

export function useInspectionDraft(subject: DraftSubject): InspectionDraft {
  const officer = useOfficial();
  const draft = useDraft<InspectionDraftValues>({
    key: DRAFT_KEY_PREFIX + subject.site.id,
    schema: draftSchema,
    initialValues: { subject, items: [], remarks: '', position: null },
    listMediaUrls: ({ items }) => listPhotoUrls(items),
  });
  const { position } = draft.values;
  const positionSearch = usePhotoPosition(position, (newPosition) => draft.update({ position: newPosition }));
  // With location switched off, each search shows a system dialog.
  const hasSearched = useRef(position !== null);

  return {
    ...draft,
    positionStatus: positionSearch.status,

    saveAnswer(answer) {
      const otherItems = draft.getValues().items.filter((item) => item.questionId !== answer.questionId);
      draft.update({ subject, items: [...otherItems, answer] });
      // The officer answers at the site, but may review and submit elsewhere.
      // Waiting for a complete answer keeps this permission prompt from colliding with the camera's.
      if (hasSearched.current || !isAnswerComplete(answer)) return;
      hasSearched.current = true;
      positionSearch.startSearch();
    },

    submit() {
      const { items, remarks } = draft.values;
      const payload = {
        siteId: subject.site.id,
        checklistVersion: subject.checklist.version,
        items,
        remarks: remarks.trim(),
        position,
      };
      const display = createInspectionContent(payload, { ...subject, officer });
      return draft.submit({ name: 'submitInspection', payload, display });
    },
  };
}
