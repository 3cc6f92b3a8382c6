import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomTabs } from '@/components/navigation/BottomTabs';

export default function SupervisorTabsLayout(): ReactElement {
  const { t } = useTranslation();

  return (
    <BottomTabs
      tabs={[
        { name: 'today', title: t('tabs.today'), icon: 'calendar-check-outline', activeIcon: 'calendar-check' },
        { name: 'attendance', title: t('tabs.attendance'), icon: 'qrcode-scan', activeIcon: 'qrcode-scan' },
        { name: 'history', title: t('tabs.history'), icon: 'history', activeIcon: 'history' },
      ]}
    />
  );
}
