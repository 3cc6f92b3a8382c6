import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CachedList } from '@/components/data/CachedList';
import { Card } from '@/components/ui/Card';
import { joinDetails } from '@/components/ui/joinDetails';
import { MessageState } from '@/components/ui/MessageState';
import type { Contractor, Project } from '@/domain/contractors/contractor';
import { useOverdueProjects } from '@/lib/contractors/districtQueries';
import { useFormat } from '@/lib/i18n/useFormat';

import { PROJECT_APPEARANCES } from './appearance';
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
    const caption = joinDetails([formatAreaName(project.gpName), contractor?.name]);
    return (
      <Card onPress={() => router.navigate(`/contractors/${project.contractorId}`)}>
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
          {...PROJECT_APPEARANCES.completed}
          title={t('contractors.noOverdueTitle')}
          message={t('contractors.noOverdueMessage')}
        />
      }
    />
  );
}
