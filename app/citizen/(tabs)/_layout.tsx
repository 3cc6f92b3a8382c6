import type { ReactElement } from 'react';

import { BottomTabs } from '@/components/navigation/BottomTabs';
import { useContentPrefetch } from '@/lib/content/useContentPrefetch';

export default function CitizenTabsLayout(): ReactElement {
  useContentPrefetch();

  return (
    <BottomTabs
      tabs={[
        { name: 'complaints', icon: 'clipboard-text-outline', activeIcon: 'clipboard-text' },
        { name: 'schemes', icon: 'hand-heart-outline', activeIcon: 'hand-heart' },
        { name: 'events', icon: 'calendar-month-outline', activeIcon: 'calendar-month' },
        { name: 'contractors', icon: 'account-hard-hat-outline', activeIcon: 'account-hard-hat' },
        { name: 'profile', icon: 'account-outline', activeIcon: 'account' },
      ]}
    />
  );
}
