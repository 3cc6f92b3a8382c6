import type { ReactElement } from 'react';

import { RouteRecordLoader } from '@/components/admin/form/RouteRecordLoader';
import { ProjectForm } from '@/components/admin/records/ProjectForm';
import { projectSchema } from '@/domain/contractors/contractor';

export default function EditProjectScreen(): ReactElement {
  return (
    <RouteRecordLoader
      kind="project"
      schema={projectSchema}
      renderForm={(project) => <ProjectForm project={project} />}
    />
  );
}
