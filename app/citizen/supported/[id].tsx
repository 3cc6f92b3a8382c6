import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusActions } from '@/components/complaints/detail/StatusActions';
import { TimingCaption } from '@/components/complaints/detail/TimingCaption';
import { SummaryRow } from '@/components/complaints/shared/SummaryRow';
import { CachedView } from '@/components/data/CachedView';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconText } from '@/components/ui/IconText';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { OPEN_STATUSES } from '@/domain/complaints/complaint';
import { formatComplaintNumber } from '@/domain/complaints/complaintNumber';
import { useSupportedComplaint } from '@/lib/complaints/sharedComplaints';
import { useFormat } from '@/lib/i18n/useFormat';

export default function SupportedComplaintScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatAreaName, formatDate } = useFormat();
  const query = useSupportedComplaint(useLocalSearchParams<{ id: string }>().id);
  const { data } = query;

  return (
    <Screen
      title={data ? t(`complaintTypes.${data.type}`) : t('complaints.complaint')}
      subtitle={data?.number ? t('complaints.number', { number: formatComplaintNumber(data.number) }) : undefined}
      actions={data && <StatusActions complaint={data} isSent />}
      footer={
        data &&
        !OPEN_STATUSES.includes(data.status) && (
          <Button
            variant="outlined"
            icon="camera"
            label={t('support.fileOwn')}
            onPress={() => router.replace('/citizen/new-complaint')}
          />
        )
      }
    >
      <CachedView query={query}>
        {(summary) => (
          <>
            <Card>
              <SummaryRow summary={summary} caption={t('support.shared')} isPending={query.isPending} />
              <TimingCaption complaint={summary} />
            </Card>
            <Card>
              <ListRow
                icon="home-group"
                title={t('support.households', { count: summary.supporterCount + 1 })}
                description={t('support.reportedOn', {
                  date: formatDate(summary.createdAt),
                  name: formatAreaName(summary.gpName),
                })}
              />
              <IconText icon="shield-lock-outline" text={t('support.privacy')} />
            </Card>
          </>
        )}
      </CachedView>
    </Screen>
  );
}
