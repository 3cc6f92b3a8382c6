import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PositionLine } from '@/components/complaints/filing/PositionLine';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollContent } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { findAnswer } from '@/domain/inspections/answers';
import type { ChecklistSection } from '@/domain/inspections/checklist';
import { MAX_TEXT_LENGTH } from '@/domain/limits';
import { useFormat } from '@/lib/i18n/useFormat';
import type { InspectionDraft } from '@/lib/inspections/useInspectionDraft';

import { ScoreSummary } from '../ScoreSummary';

interface InspectionReviewProps {
  sections: ChecklistSection[];
  draft: InspectionDraft;
  onEditSection: (sectionIndex: number) => void;
}

export function InspectionReview({ sections, draft, onEditSection }: InspectionReviewProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { items, remarks, position } = draft.values;

  return (
    <ScrollContent>
      <Card>
        <ScoreSummary items={items} />
        <PositionLine status={draft.positionStatus} position={position} />
      </Card>
      <TextField
        multiline
        label={t('inspectionForm.remarks')}
        placeholder={t('inspectionForm.remarksPlaceholder')}
        maxLength={MAX_TEXT_LENGTH}
        value={remarks}
        onChangeText={(text) => draft.update({ remarks: text })}
      />
      <Card>
        {sections.map(({ id, title, questions }, index) => {
          const yesCount = questions.filter((question) => findAnswer(items, question.id)?.answer).length;
          const isAllYes = yesCount === questions.length;
          return (
            <ListRow
              key={id}
              icon={isAllYes ? 'check' : 'alert-outline'}
              tone={isAllYes ? 'success' : 'danger'}
              title={title[language]}
              description={t('inspections.yesCount', { yesCount, totalCount: questions.length })}
              onPress={() => onEditSection(index)}
            />
          );
        })}
      </Card>
    </ScrollContent>
  );
}
