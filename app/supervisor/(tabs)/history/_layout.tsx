import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/navigation/TabScreen';
import { TopTabs } from '@/components/navigation/TopTabs';

export default function HistoryLayout(): ReactElement {
  const { t } = useTranslation();

  return (
    <TabScreen title={t('tabs.history')}>
      <TopTabs
        tabs={[
          { name: 'calendar', title: t('attendanceHistory.calendar') },
          { name: 'map', title: t('attendance.map') },
          { name: 'resolved', title: t('attendanceHistory.resolved') },
        ]}
      />
    </TabScreen>
  );
}
