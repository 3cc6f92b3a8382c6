import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CachedList } from '@/components/data/CachedList';
import { Card } from '@/components/ui/Card';
import { MessageState } from '@/components/ui/MessageState';
import type { Contractor, Project } from '@/domain/contractors/contractor';
import { useOverdueProjects } from '@/lib/contractors/districtQueries';
import { useFormat } from '@/lib/i18n/useFormat';

import { PROJECT_APPEARANCE } from './appearance';
import { ProjectProgress } from './ProjectProgress';

interface OverdueProjectsProps {
  districtId: string;
  contractors: Contractor[];
  header?: ReactElement;
}

export function OverdueProjects({ districtId, contractors, header }: OverdueProjectsProps): ReactElement {
  const { t } = useTranslation();
  const { formatAreaName } = useFormat();
  const projects = useOverdueProjects(districtId);

  function renderProject(project: Project): ReactElement {
    const contractor = contractors.find(({ id }) => id === project.contractorId);
    const caption = [formatAreaName(project.gpName), contractor?.name].filter(Boolean).join(' · ');
    return (
      <Card onPress={() => router.push(`/contractors/${project.contractorId}`)}>
        <ProjectProgress project={project} caption={caption} />
      </Card>
    );
  }

  return (
    <CachedList
      query={projects}
      header={header}
      renderItem={renderProject}
      emptyState={
        <MessageState
          {...PROJECT_APPEARANCE.completed}
          title={t('contractors.noOverdueTitle')}
          message={t('contractors.noOverdueMessage')}
        />
      }
    />
  );
}
