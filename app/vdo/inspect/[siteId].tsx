import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CachedView } from '@/components/data/CachedView';
import { InspectionForm } from '@/components/inspections/form/InspectionForm';
import { Screen } from '@/components/ui/Screen';
import { useDraftSubject } from '@/lib/inspections/useInspectionSetup';

export default function InspectSiteScreen(): ReactElement {
  const { t } = useTranslation();
  const { siteId } = useLocalSearchParams<{ siteId: string }>();
  const subject = useDraftSubject(siteId);

  if (subject.data) return <InspectionForm key={siteId} subject={subject.data} />;
  return (
    <Screen title={t('inspectionForm.title')}>
      <CachedView query={subject}>{() => null}</CachedView>
    </Screen>
  );
}
