import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TodayAttendanceCard } from '@/components/attendance/TodayAttendanceCard';
import { JobCard } from '@/components/complaints/list/JobCard';
import { CachedList } from '@/components/data/CachedList';
import { TabScreen } from '@/components/navigation/TabScreen';
import { joinDetails } from '@/components/ui/joinDetails';
import { EmptyState } from '@/components/ui/MessageState';
import { Text } from '@/components/ui/Text';
import { useArea } from '@/lib/areas/useAreas';
import { useAssignedComplaints, useJobCount } from '@/lib/complaints/roleLists';
import { useResolutionDraftCleanup } from '@/lib/complaints/useResolutionDraft';
import { useFormat } from '@/lib/i18n/useFormat';
import { useCurrentPosition } from '@/lib/location/useCurrentPosition';
import { useIdentity } from '@/lib/session/useIdentity';

export default function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatPattern, formatAreaName } = useFormat();
  const gp = useArea(useIdentity().area.gpId).data;
  const jobs = useAssignedComplaints();
  useResolutionDraftCleanup(jobs);
  const currentPosition = useCurrentPosition();
  const count = useJobCount(jobs);
  const subtitleParts = [formatPattern(new Date(), 'EEEE, d MMMM'), gp && formatAreaName(gp)];

  return (
    <TabScreen title={t('tabs.today')} subtitle={joinDetails(subtitleParts)}>
      <CachedList
        query={jobs}
        header={
          <>
            <TodayAttendanceCard />
            {count > 0 && <Text variant="title">{t('today.jobs', { count })}</Text>}
          </>
        }
        renderItem={(complaint) => <JobCard complaint={complaint} currentPosition={currentPosition} />}
        emptyState={<EmptyState title={t('today.emptyTitle')} message={t('today.emptyMessage')} />}
      />
    </TabScreen>
  );
}
