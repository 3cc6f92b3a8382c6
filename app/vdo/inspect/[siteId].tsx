import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallbackScreen } from '@/components/data/QueryFallbackScreen';
import { InspectionForm } from '@/components/inspections/form/InspectionForm';
import { useDraftSubject } from '@/lib/inspections/useInspectionSetup';

export default function InspectSiteScreen(): ReactElement {
  const { t } = useTranslation();
  const { siteId } = useLocalSearchParams<{ siteId: string }>();
  const subject = useDraftSubject(siteId);

  if (subject.data) return <InspectionForm key={siteId} subject={subject.data} />;
  return <QueryFallbackScreen title={t('inspectionForm.title')} query={subject} />;
}
