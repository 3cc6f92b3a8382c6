import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AreaChips } from '@/components/admin/list/AreaChips';
import { RECORD_ICONS } from '@/components/admin/recordIcons';
import { FeedbackCard } from '@/components/admin/records/FeedbackCard';
import { CachedList } from '@/components/data/CachedList';
import { ChipGroup } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/MessageState';
import { Screen } from '@/components/ui/Screen';
import { getAreaId } from '@/domain/areas/area';
import { createFeedbackSource } from '@/lib/admin/recordSources';
import { useHomeAreaLabel, useRowAreaLabels } from '@/lib/areas/useAreaLabel';
import { useCachedList } from '@/lib/cache/useCachedList';
import { useIdentity } from '@/lib/session/useIdentity';

export default function FeedbackInboxScreen(): ReactElement {
  const { t } = useTranslation();
  const areaLabel = useHomeAreaLabel();
  const [area, setArea] = useState(useIdentity().area);
  const messages = useCachedList(createFeedbackSource(area));
  const getAreaLabel = useRowAreaLabels('feedback', messages.data?.map(getAreaId));

  return (
    <Screen title={t('admin.links.feedback')} subtitle={areaLabel}>
      <CachedList
        query={messages}
        header={
          <ChipGroup>
            <AreaChips value={area} onChange={setArea} lowestType="block" />
          </ChipGroup>
        }
        renderItem={(feedback) => <FeedbackCard feedback={feedback} areaLabel={getAreaLabel(getAreaId(feedback))} />}
        emptyState={
          <EmptyState
            icon={RECORD_ICONS.feedback}
            title={t('adminFeedback.emptyTitle')}
            message={t('adminFeedback.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
