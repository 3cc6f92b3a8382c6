import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CachedView } from '@/components/data/CachedView';
import { InspectionReport } from '@/components/inspections/report/InspectionReport';
import { SharePdfButton } from '@/components/reports/SharePdfButton';
import { Screen } from '@/components/ui/Screen';
import { useFormat } from '@/lib/i18n/useFormat';
import { createInspectionPdf } from '@/lib/inspections/createInspectionPdf';
import { useInspection } from '@/lib/inspections/useInspection';

export default function InspectionScreen(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormat();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useInspection(id);
  const { data } = query;

  return (
    <Screen
      title={data?.siteName ?? t('inspectionReport.title')}
      subtitle={data ? formatter.formatAreaLabel('gp', data.gpName) : undefined}
      footer={data && <SharePdfButton report={createInspectionPdf(data, formatter)} />}
    >
      <CachedView query={query}>{(inspection) => <InspectionReport inspection={inspection} />}</CachedView>
    </Screen>
  );
}
