import type { ReactElement } from 'react';

import { BottomTabs } from '@/components/navigation/BottomTabs';

export default function CeoTabsLayout(): ReactElement {
  return (
    <BottomTabs
      tabs={[
        { name: 'dashboard', icon: 'view-dashboard-outline', activeIcon: 'view-dashboard' },
        { name: 'attendance', icon: 'map-marker-check-outline', activeIcon: 'map-marker-check' },
        { name: 'contractors', icon: 'account-hard-hat-outline', activeIcon: 'account-hard-hat' },
        { name: 'rankings', icon: 'trophy-outline', activeIcon: 'trophy' },
      ]}
    />
  );
}
