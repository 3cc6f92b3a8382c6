import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ComplaintFooter } from '@/components/complaints/detail/ComplaintFooter';
import { ComplaintOverview } from '@/components/complaints/detail/ComplaintOverview';
import { ReassignedJobScreen } from '@/components/complaints/detail/ReassignedJobScreen';
import { StatusActions } from '@/components/complaints/detail/StatusActions';
import { Timeline } from '@/components/complaints/detail/Timeline';
import { CachedView } from '@/components/data/CachedView';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { formatComplaintNumber } from '@/domain/complaints/complaintNumber';
import { getAllowedStatuses } from '@/domain/complaints/stateMachine';
import { getRefusal } from '@/lib/api/errors';
import { useComplaint } from '@/lib/complaints/useComplaint';
import { useIdentity } from '@/lib/session/useIdentity';

export default function ComplaintScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, notice } = useLocalSearchParams<{ id: string; notice?: 'duplicate' }>();
  const { role } = useIdentity();
  const query = useComplaint(id);
  const { data } = query;

  if (role === 'supervisor' && getRefusal(query.error)) return <ReassignedJobScreen />;
  return (
    <Screen
      title={data ? t(`complaintTypes.${data.type}`) : t('complaints.complaint')}
      subtitle={data?.number ? t('complaints.number', { number: formatComplaintNumber(data.number) }) : undefined}
      actions={data && <StatusActions complaint={data} isSent={data.submissionStatus === 'sent'} />}
      footer={data && getAllowedStatuses(data, role).length > 0 && <ComplaintFooter complaint={data} />}
    >
      <CachedView query={query}>
        {(complaint) => (
          <>
            {notice === 'duplicate' && (
              <Notice
                tone="info"
                icon="content-copy"
                title={t('complaintDetail.duplicateTitle')}
                message={t('complaintDetail.duplicateMessage')}
              />
            )}
            <ComplaintOverview complaint={complaint} />
            <Timeline complaint={complaint} />
          </>
        )}
      </CachedView>
    </Screen>
  );
}
