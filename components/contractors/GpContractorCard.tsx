import { Fragment, type ReactElement } from 'react';
import { Divider } from 'react-native-paper';

import { Card } from '@/components/ui/Card';
import type { ContractorWithProjects } from '@/domain/contractors/projects';

import { ContractorHeading } from './ContractorHeading';
import { ProjectProgress } from './ProjectProgress';

export function GpContractorCard({ contractor }: { contractor: ContractorWithProjects }): ReactElement {
  return (
    <Card>
      <ContractorHeading contractor={contractor} />
      {contractor.projects.map((project) => (
        <Fragment key={project.id}>
          <Divider bold />
          <ProjectProgress project={project} />
        </Fragment>
      ))}
    </Card>
  );
}
