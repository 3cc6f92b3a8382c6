import type { ReactElement } from 'react';

import { BottomTabs } from '@/components/navigation/BottomTabs';

export default function SupervisorTabsLayout(): ReactElement {
  return (
    <BottomTabs
      tabs={[
        { name: 'today', icon: 'calendar-check-outline', activeIcon: 'calendar-check' },
        { name: 'attendance', icon: 'qrcode-scan', activeIcon: 'qrcode-scan' },
        { name: 'history', icon: 'history', activeIcon: 'history' },
      ]}
    />
  );
}
