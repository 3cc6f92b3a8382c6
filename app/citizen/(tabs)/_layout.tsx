import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomTabs } from '@/components/navigation/BottomTabs';
import { useContentPrefetch } from '@/lib/content/useContentPrefetch';

export default function CitizenTabsLayout(): ReactElement {
  const { t } = useTranslation();
  useContentPrefetch();

  return (
    <BottomTabs
      tabs={[
        {
          name: 'complaints',
          title: t('tabs.complaints'),
          icon: 'clipboard-text-outline',
          activeIcon: 'clipboard-text',
        },
        { name: 'schemes', title: t('tabs.schemes'), icon: 'hand-heart-outline', activeIcon: 'hand-heart' },
        { name: 'events', title: t('tabs.events'), icon: 'calendar-month-outline', activeIcon: 'calendar-month' },
        {
          name: 'contractors',
          title: t('tabs.contractors'),
          icon: 'account-hard-hat-outline',
          activeIcon: 'account-hard-hat',
        },
        { name: 'profile', title: t('tabs.profile'), icon: 'account-outline', activeIcon: 'account' },
      ]}
    />
  );
}
