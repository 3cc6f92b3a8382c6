import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ComplaintSearchAction } from '@/components/complaints/list/ComplaintSearchAction';
import { InboxList } from '@/components/complaints/list/InboxList';
import { TabScreen } from '@/components/navigation/TabScreen';

/** The home of a BDO, CEO or SMD: the complaints in their area that no supervisor has yet. */
export function HomeDashboard(): ReactElement {
  const { t } = useTranslation();

  return (
    <TabScreen title={t('tabs.complaints')} actions={<ComplaintSearchAction />}>
      <InboxList tab="toDo" />
    </TabScreen>
  );
}
