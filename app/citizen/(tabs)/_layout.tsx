import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomTabs } from '@/components/navigation/BottomTabs';

export default function CitizenTabsLayout(): ReactElement {
  const { t } = useTranslation();

  return (
    <BottomTabs
      tabs={[
        {
          name: 'complaints',
          title: t('tabs.complaints'),
          icon: 'clipboard-text-outline',
          activeIcon: 'clipboard-text',
        },
        { name: 'profile', title: t('tabs.profile'), icon: 'account-outline', activeIcon: 'account' },
      ]}
    />
  );
}
