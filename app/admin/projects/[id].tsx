import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordLoader } from '@/components/admin/form/RecordLoader';
import { ProjectForm } from '@/components/admin/records/ProjectForm';
import { projectSchema } from '@/domain/contractors/contractor';
import { useRouteRecord } from '@/lib/admin/useRouteRecord';

export default function EditProjectScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useRouteRecord('project', projectSchema);
  return (
    <RecordLoader
      title={t('adminRecords.project.edit')}
      query={query}
      renderForm={(project) => <ProjectForm project={project} />}
    />
  );
}
