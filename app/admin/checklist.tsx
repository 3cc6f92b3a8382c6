import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChecklistForm } from '@/components/admin/checklist/ChecklistForm';
import { RecordLoader } from '@/components/admin/form/RecordLoader';
import { StateAdminGuard } from '@/components/admin/home/StateAdminGuard';
import { createDefaultChecklist } from '@/domain/inspections/defaultChecklist';
import { useChecklist } from '@/lib/inspections/useChecklist';

/** What the form starts from while no version is published. */
const UNPUBLISHED_CHECKLIST = { ...createDefaultChecklist(new Date()), version: 0 };

export default function AdminChecklistScreen(): ReactElement {
  const { t } = useTranslation();
  const checklist = useChecklist();

  return (
    <StateAdminGuard>
      <RecordLoader
        title={t('admin.links.checklist')}
        query={{ ...checklist, data: checklist.data ?? UNPUBLISHED_CHECKLIST }}
        renderForm={({ version, sections }) => <ChecklistForm version={version} sections={sections} />}
      />
    </StateAdminGuard>
  );
}
