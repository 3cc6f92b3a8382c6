import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CachedView } from '@/components/data/CachedView';
import { TabScreen } from '@/components/navigation/TabScreen';
import { MonthlyReportCards } from '@/components/reports/MonthlyReportCards';
import { SharePdfButton } from '@/components/reports/SharePdfButton';
import { MonthSelector } from '@/components/ui/MonthSelector';
import { getCalendarMonth } from '@/domain/time';
import { useHomeAreaLabel } from '@/lib/areas/useAreaLabel';
import { useFormat } from '@/lib/i18n/useFormat';
import { createMonthlyPdf } from '@/lib/reports/createMonthlyPdf';
import { useMonthlyReport } from '@/lib/reports/useMonthlyReport';

export default function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormat();
  const areaLabel = useHomeAreaLabel() ?? t('areaTypes.gp');
  const [month, setMonth] = useState(getCalendarMonth(new Date()));
  const query = useMonthlyReport(month);
  const staleSince = query.status === 'live' ? null : query.updatedAt;

  return (
    <TabScreen
      title={t('tabs.reports')}
      footer={
        query.data && <SharePdfButton report={createMonthlyPdf(query.data, { areaLabel, staleSince }, formatter)} />
      }
    >
      <CachedView query={query} header={<MonthSelector month={month} onChange={setMonth} />}>
        {(report) => <MonthlyReportCards report={report} />}
      </CachedView>
    </TabScreen>
  );
}
