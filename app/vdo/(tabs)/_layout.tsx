import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomTabs } from '@/components/navigation/BottomTabs';

export default function VdoTabsLayout(): ReactElement {
  const { t } = useTranslation();

  return (
    <BottomTabs
      tabs={[{ name: 'complaints', title: t('tabs.complaints'), icon: 'inbox-outline', activeIcon: 'inbox' }]}
    />
  );
}
