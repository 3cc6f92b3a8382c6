import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomTabs } from '@/components/navigation/BottomTabs';

export default function CeoTabsLayout(): ReactElement {
  const { t } = useTranslation();

  return (
    <BottomTabs
      tabs={[
        { name: 'dashboard', title: t('tabs.dashboard'), icon: 'view-dashboard-outline', activeIcon: 'view-dashboard' },
        {
          name: 'attendance',
          title: t('tabs.attendance'),
          icon: 'map-marker-check-outline',
          activeIcon: 'map-marker-check',
        },
        {
          name: 'contractors',
          title: t('tabs.contractors'),
          icon: 'account-hard-hat-outline',
          activeIcon: 'account-hard-hat',
        },
        { name: 'rankings', title: t('tabs.rankings'), icon: 'trophy-outline', activeIcon: 'trophy' },
      ]}
    />
  );
}
