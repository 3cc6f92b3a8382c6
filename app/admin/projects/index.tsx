import type { ReactElement } from 'react';

import { RecordListScreen } from '@/components/admin/list/RecordListScreen';
import { ProjectRecordCard } from '@/components/admin/records/recordCards';
import { createProjectSource } from '@/lib/admin/recordSources';
import { useRecordList } from '@/lib/admin/useRecordList';

export default function AdminProjectsScreen(): ReactElement {
  const projects = useRecordList(createProjectSource, ({ title, gpName }) => [
    title.en,
    title.hi,
    gpName.name,
    gpName.nameHi,
  ]);
  return (
    <RecordListScreen
      kind="project"
      list={projects}
      lowestAreaType="gp"
      renderItem={(project) => <ProjectRecordCard project={project} />}
    />
  );
}
