import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ComplaintSearchAction } from '@/components/complaints/list/ComplaintSearchAction';
import { TabScreen } from '@/components/navigation/TabScreen';
import { TopTabs } from '@/components/navigation/TopTabs';
import type { CachedListQuery } from '@/lib/cache/useCachedList';
import { useInboxComplaints } from '@/lib/complaints/roleLists';
import { useSupervisors } from '@/lib/complaints/useSupervisors';
import { useIdentity } from '@/lib/session/useIdentity';

function appendCount(title: string, { data, hasMore }: CachedListQuery<unknown>): string {
  return data?.length ? `${title} (${data.length}${hasMore ? '+' : ''})` : title;
}

export default function InboxLayout(): ReactElement {
  const { t } = useTranslation();
  const toDo = useInboxComplaints('toDo');
  const inProgress = useInboxComplaints('inProgress');
  // Keeps the supervisors in storage, so that the first assignment can be made offline.
  useSupervisors(useIdentity().area.gpId);

  return (
    <TabScreen title={t('tabs.complaints')} actions={<ComplaintSearchAction />}>
      <TopTabs
        tabs={[
          { name: 'to-do', title: appendCount(t('inbox.toDo'), toDo) },
          { name: 'in-progress', title: appendCount(t('inbox.inProgress'), inProgress) },
          { name: 'done', title: t('inbox.done') },
        ]}
      />
    </TabScreen>
  );
}
