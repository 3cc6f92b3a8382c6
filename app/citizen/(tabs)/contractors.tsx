import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GpContractorCard } from '@/components/contractors/GpContractorCard';
import { CachedList } from '@/components/data/CachedList';
import { TabScreen } from '@/components/navigation/TabScreen';
import { EmptyState } from '@/components/ui/MessageState';
import { useGpContractors } from '@/lib/contractors/useGpContractors';

export default function GpContractorsScreen(): ReactElement {
  const { t } = useTranslation();
  const contractors = useGpContractors();

  return (
    <TabScreen title={t('tabs.contractors')}>
      <CachedList
        query={contractors}
        renderItem={(contractor) => <GpContractorCard contractor={contractor} />}
        emptyState={
          <EmptyState
            icon="account-hard-hat"
            title={t('contractors.emptyTitle')}
            message={t('contractors.emptyMessage')}
          />
        }
      />
    </TabScreen>
  );
}
