import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CachedList } from '@/components/data/CachedList';
import { MessageState } from '@/components/ui/MessageState';
import { useComplaintsByNumber } from '@/lib/complaints/roleLists';

import { OfficerComplaintCard } from './OfficerComplaintCard';

export function ComplaintSearchResults({ digits }: { digits: string }): ReactElement {
  const { t } = useTranslation();
  const complaints = useComplaintsByNumber(digits);

  return (
    <CachedList
      query={complaints}
      renderItem={(complaint) => <OfficerComplaintCard complaint={complaint} />}
      emptyState={
        <MessageState
          icon="magnify-close"
          tone="neutral"
          title={t('common.noMatchTitle')}
          message={t('inbox.searchEmptyMessage')}
        />
      }
    />
  );
}
