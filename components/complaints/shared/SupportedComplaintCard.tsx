import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useSupportedComplaint } from '@/lib/complaints/sharedComplaints';

import { SummaryRow } from './SummaryRow';

export function SupportedComplaintCard({ complaintId }: { complaintId: string }): ReactElement {
  const { t } = useTranslation();
  const { data, isPending } = useSupportedComplaint(complaintId);

  return (
    <Card onPress={() => router.navigate(`/citizen/supported/${complaintId}`)}>
      {data ? (
        <SummaryRow summary={data} caption={t('support.shared')} isPending={isPending} />
      ) : (
        <ListRow icon="home-group" title={t('support.shared')} />
      )}
    </Card>
  );
}
