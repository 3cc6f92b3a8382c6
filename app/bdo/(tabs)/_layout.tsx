import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomTabs } from '@/components/navigation/BottomTabs';

export default function BdoTabsLayout(): ReactElement {
  const { t } = useTranslation();

  return (
    <BottomTabs
      tabs={[
        { name: 'dashboard', title: t('tabs.dashboard'), icon: 'view-dashboard-outline', activeIcon: 'view-dashboard' },
        {
          name: 'inspections',
          title: t('tabs.inspections'),
          icon: 'clipboard-check-outline',
          activeIcon: 'clipboard-check',
        },
        { name: 'export', title: t('tabs.export'), icon: 'tray-arrow-down', activeIcon: 'tray-arrow-down' },
      ]}
    />
  );
}
