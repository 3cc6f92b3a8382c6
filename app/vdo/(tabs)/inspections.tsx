import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CachedList } from '@/components/data/CachedList';
import { DraftNotice } from '@/components/inspections/list/DraftNotice';
import { InspectionCard } from '@/components/inspections/list/InspectionCard';
import { SitePickerSheet } from '@/components/inspections/list/SitePickerSheet';
import { TabScreen } from '@/components/navigation/TabScreen';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { EmptyState } from '@/components/ui/MessageState';
import type { Site } from '@/domain/sites/site';
import { useInspectionDrafts } from '@/lib/inspections/inspectionDrafts';
import { useInspectionLog } from '@/lib/inspections/useInspections';

export default function InspectionLogScreen(): ReactElement {
  const { t } = useTranslation();
  const inspections = useInspectionLog();
  const drafts = useInspectionDrafts();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openForm(site: Site): void {
    setIsPickerOpen(false);
    router.navigate(`/vdo/inspect/${site.id}`);
  }

  const draftNotices = drafts.map((draft) => (
    <DraftNotice key={draft.subject.site.id} draft={draft} onPress={() => openForm(draft.subject.site)} />
  ));
  const emptyState = (
    <EmptyState
      icon="clipboard-check-outline"
      title={t('inspectionLog.emptyTitle')}
      message={t('inspectionLog.emptyMessage')}
    />
  );

  return (
    <TabScreen title={t('tabs.inspections')}>
      <CachedList
        query={inspections}
        isPagedByButton
        header={drafts.length > 0 ? <>{draftNotices}</> : null}
        renderItem={(inspection) => <InspectionCard inspection={inspection} />}
        emptyState={drafts.length > 0 ? <View /> : emptyState}
        hasFloatingButton
      />
      <FloatingButton icon="plus" label={t('inspectionLog.newInspection')} onPress={() => setIsPickerOpen(true)} />
      {isPickerOpen && <SitePickerSheet onSelect={openForm} onClose={() => setIsPickerOpen(false)} />}
    </TabScreen>
  );
}
