import type { ReactElement } from 'react';

import { BottomTabs } from '@/components/navigation/BottomTabs';

export default function BdoTabsLayout(): ReactElement {
  return (
    <BottomTabs
      tabs={[
        { name: 'dashboard', icon: 'view-dashboard-outline', activeIcon: 'view-dashboard' },
        { name: 'inspections', icon: 'clipboard-check-outline', activeIcon: 'clipboard-check' },
        { name: 'export', icon: 'tray-arrow-down', activeIcon: 'tray-arrow-down' },
      ]}
    />
  );
}
