import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContractorHeading } from '@/components/contractors/ContractorHeading';
import { ProjectProgress } from '@/components/contractors/ProjectProgress';
import { CachedList } from '@/components/data/CachedList';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/MessageState';
import { Screen } from '@/components/ui/Screen';
import { useContractor, useContractorProjects } from '@/lib/contractors/districtQueries';
import { useFormat } from '@/lib/i18n/useFormat';

export default function ContractorScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatAreaLabel } = useFormat();
  const { id } = useLocalSearchParams<{ id: string }>();
  const contractor = useContractor(id).data;
  const projects = useContractorProjects(id);

  return (
    <Screen title={t('contractors.contractor')}>
      <CachedList
        query={projects}
        header={
          contractor && (
            <Card>
              <ContractorHeading contractor={contractor} />
            </Card>
          )
        }
        renderItem={(project) => (
          <Card>
            <ProjectProgress project={project} caption={formatAreaLabel('gp', project.gpName)} />
          </Card>
        )}
        emptyState={
          <EmptyState
            icon="hammer-wrench"
            title={t('contractors.noProjectsTitle')}
            message={t('contractors.noProjectsMessage')}
          />
        }
      />
    </Screen>
  );
}
