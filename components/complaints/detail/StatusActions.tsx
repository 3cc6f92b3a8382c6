import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBarAction } from '@/components/ui/AppBar';
import { SpeakerAction } from '@/components/voice/SpeakerAction';
import { useServices } from '@/context/services';
import type { Complaint } from '@/domain/complaints/complaint';
import { formatComplaintNumber } from '@/domain/complaints/complaintNumber';
import type { ComplaintSummary } from '@/domain/complaints/support';
import { useFormat } from '@/lib/i18n/useFormat';
import { logError } from '@/lib/logError';
import { useIdentity } from '@/lib/session/useIdentity';

interface StatusActionsProps {
  complaint: ComplaintSummary & Partial<Complaint>;
  isSent: boolean;
}

/** App bar buttons that read a complaint's status aloud and share it as text. */
export function StatusActions({ complaint, isSent }: StatusActionsProps): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices().device;
  const { uid } = useIdentity();
  const { formatAreaName, formatDate, formatFullDate } = useFormat();
  const { number, status } = complaint;
  const type = t(`complaintTypes.${complaint.type}`);

  const spokenLines = [
    type,
    t(`voice.status.${isSent ? status : 'unsent'}`, {
      date: formatDate(complaint.dueAt),
      reason: complaint.rejectReason ?? '',
    }),
    status === 'resolved' && complaint.citizenId === uid && t('voice.confirmResolution'),
  ];

  function shareStatus(digits: string): void {
    const text = t('voice.shareText', {
      appName: t('common.appName'),
      number: formatComplaintNumber(digits),
      type,
      gpName: formatAreaName(complaint.gpName),
      date: formatFullDate(complaint.createdAt),
      status: t(`complaintStatus.${status}`),
    });
    sharing.shareText(text).catch(logError);
  }

  return (
    <>
      <SpeakerAction text={spokenLines.filter(Boolean).join('\n')} />
      {number !== null && (
        <AppBarAction icon="share-variant-outline" label={t('common.share')} onPress={() => shareStatus(number)} />
      )}
    </>
  );
}
