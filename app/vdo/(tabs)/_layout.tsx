import type { ReactElement } from 'react';

import { BottomTabs } from '@/components/navigation/BottomTabs';
import { useInspectionSetup } from '@/lib/inspections/useInspectionSetup';

export default function VdoTabsLayout(): ReactElement {
  // Keeps the checklist and sites in storage, so that the first inspection can be made offline.
  useInspectionSetup();

  return (
    <BottomTabs
      tabs={[
        { name: 'complaints', icon: 'inbox-outline', activeIcon: 'inbox' },
        { name: 'inspections', icon: 'clipboard-check-outline', activeIcon: 'clipboard-check' },
        { name: 'reports', icon: 'chart-box-outline', activeIcon: 'chart-box' },
      ]}
    />
  );
}
