import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { MultiChoiceChips } from '@/components/ui/MultiChoiceChips';
import { listSiteSections } from '@/domain/inspections/checklist';
import { useFormat } from '@/lib/i18n/useFormat';
import { useChecklist } from '@/lib/inspections/useChecklist';

interface SiteSectionsCardProps {
  /** Null for every section, those of later checklist versions included. */
  sectionIds: string[] | null;
  onChange: (sectionIds: string[] | null) => void;
  isInvalid: boolean;
}

export function SiteSectionsCard({ sectionIds, onChange, isInvalid }: SiteSectionsCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { language } = useFormat();
  const checklist = useChecklist().data;
  if (!checklist) return null;

  const selectedSections = sectionIds?.length === 0 ? [] : listSiteSections(checklist, { sectionIds });
  return (
    <Card>
      <Field label={t('adminFields.sectionIds')} error={isInvalid ? t('admin.errors.noSection') : undefined}>
        <MultiChoiceChips
          options={checklist.sections.map(({ id, title }) => ({ value: id, label: title[language] }))}
          values={selectedSections.map(({ id }) => id)}
          onChange={(ids) => onChange(ids.length === checklist.sections.length ? null : ids)}
        />
      </Field>
    </Card>
  );
}
