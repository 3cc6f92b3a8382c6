import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CachedList } from '@/components/data/CachedList';
import { Chip, ChipRow } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/MessageState';
import type { ComplaintStatus } from '@/domain/complaints/complaint';
import { INBOX_STATUSES, useFilteredInbox, type InboxTab } from '@/lib/complaints/inbox';

import { OfficerComplaintCard } from './OfficerComplaintCard';

export function InboxList({ tab }: { tab: InboxTab }): ReactElement {
  const { t } = useTranslation();
  const [selectedStatus, setSelectedStatus] = useState<ComplaintStatus | null>(null);
  const complaints = useFilteredInbox(tab, selectedStatus);

  return (
    <CachedList
      query={complaints}
      header={
        <ChipRow>
          {[null, ...INBOX_STATUSES[tab]].map((status) => (
            <Chip
              key={status}
              label={status ? t(`complaintStatus.${status}`) : t('common.all')}
              isSelected={status === selectedStatus}
              onPress={() => setSelectedStatus(status)}
            />
          ))}
        </ChipRow>
      }
      renderItem={(complaint) => <OfficerComplaintCard complaint={complaint} />}
      emptyState={<EmptyState title={t(`inbox.empty.${tab}.title`)} message={t(`inbox.empty.${tab}.message`)} />}
    />
  );
}
