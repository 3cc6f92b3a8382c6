import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ComplaintSearchAction } from '@/components/complaints/list/ComplaintSearchAction';
import { TabScreen } from '@/components/navigation/TabScreen';
import { TopTabs } from '@/components/navigation/TopTabs';
import { useInboxCount } from '@/lib/complaints/inbox';
import { useSupervisors } from '@/lib/complaints/useSupervisors';
import { useIdentity } from '@/lib/session/useIdentity';

function appendCount(title: string, count: number | undefined): string {
  return count ? `${title} (${count})` : title;
}

export default function InboxLayout(): ReactElement {
  const { t } = useTranslation();
  // Counting also keeps each tab's first page in storage.
  const toDoCount = useInboxCount('toDo');
  const inProgressCount = useInboxCount('inProgress');
  // Keeps the supervisors in storage, so that the first assignment can be made offline.
  useSupervisors(useIdentity().area.gpId);

  return (
    <TabScreen title={t('tabs.complaints')} actions={<ComplaintSearchAction />}>
      <TopTabs
        tabs={[
          { name: 'to-do', title: appendCount(t('inbox.toDo'), toDoCount) },
          { name: 'in-progress', title: appendCount(t('inbox.inProgress'), inProgressCount) },
          { name: 'done', title: t('inbox.done') },
        ]}
      />
    </TabScreen>
  );
}
