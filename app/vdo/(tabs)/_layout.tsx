import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomTabs } from '@/components/navigation/BottomTabs';
import { useInspectionSetup } from '@/lib/inspections/useInspectionSetup';

export default function VdoTabsLayout(): ReactElement {
  const { t } = useTranslation();
  // Keeps the checklist and sites in storage, so that the first inspection can be made offline.
  useInspectionSetup();

  return (
    <BottomTabs
      tabs={[
        { name: 'complaints', title: t('tabs.complaints'), icon: 'inbox-outline', activeIcon: 'inbox' },
        {
          name: 'inspections',
          title: t('tabs.inspections'),
          icon: 'clipboard-check-outline',
          activeIcon: 'clipboard-check',
        },
        { name: 'reports', title: t('tabs.reports'), icon: 'chart-box-outline', activeIcon: 'chart-box' },
      ]}
    />
  );
}
