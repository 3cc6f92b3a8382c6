import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { REQUIREMENTS, sumGpCounts, type Readiness } from '@/domain/admin/readiness';

import { GpProgress } from './GpProgress';

/** How many GPs of `areas` meet each requirement. */
export function RequirementsCard({ areas }: { areas: Readiness[] }): ReactElement {
  const { t } = useTranslation();
  const gpCounts = sumGpCounts(areas);

  return (
    <Card>
      {REQUIREMENTS.map((requirement) => (
        <GpProgress
          key={requirement}
          label={t(`adminReadiness.has.${requirement}`)}
          gpCount={gpCounts[requirement]}
          totalCount={gpCounts.total}
        />
      ))}
    </Card>
  );
}
