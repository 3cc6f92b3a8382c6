import type { ReactElement, ReactNode } from 'react';

import { joinDetails } from '@/components/ui/joinDetails';
import { ASSIGNED_STATUSES } from '@/domain/complaints/complaint';
import type { ComplaintView } from '@/lib/complaints/complaintView';
import { useFormat } from '@/lib/i18n/useFormat';
import { useIdentity } from '@/lib/session/useIdentity';

import { ComplaintActions } from '../actions/ComplaintActions';
import { AlertChips, ProgressChips, ProofChip } from '../ComplaintChips';
import { ComplaintCard } from './ComplaintCard';

interface OfficerComplaintCardProps {
  complaint: ComplaintView;
  extraChips?: ReactNode;
}

export function OfficerComplaintCard({ complaint, extraChips }: OfficerComplaintCardProps): ReactElement {
  const { formatAge, formatAreaName } = useFormat();
  const { role } = useIdentity();

  const captionParts = [
    role !== 'vdo' && formatAreaName(complaint.gpName),
    complaint.status === 'reopened' ? `“${complaint.concernReason}”` : formatAge(complaint.createdAt),
    ASSIGNED_STATUSES.includes(complaint.status) && complaint.assigneeName,
  ];

  return (
    <ComplaintCard
      complaint={complaint}
      caption={joinDetails(captionParts)}
      chips={
        <>
          <ProgressChips complaint={complaint} />
          <AlertChips complaint={complaint} />
          {extraChips}
          <ProofChip complaint={complaint} />
        </>
      }
      actions={<ComplaintActions complaint={complaint} />}
    />
  );
}
