import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { getAnswerProgress, listRequiredSections } from '@/domain/inspections/answers';
import type { InspectionDraftValues } from '@/lib/inspections/inspectionDrafts';

export function DraftNotice({ draft, onPress }: { draft: InspectionDraftValues; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { site, checklist } = draft.subject;
  const progress = getAnswerProgress(listRequiredSections(checklist, site, draft.items), draft.items);

  return (
    <Notice
      tone="pending"
      icon="pencil-outline"
      title={t('inspectionLog.continueDraft')}
      message={`${site.name} · ${t('inspectionForm.progress', { ...progress })}`}
      onPress={onPress}
    />
  );
}
