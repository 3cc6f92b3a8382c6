import type { ReactElement, ReactNode } from 'react';

import { ASSIGNED_STATUSES } from '@/domain/complaints/complaint';
import type { ComplaintView } from '@/lib/complaints/complaintView';
import { useFormat } from '@/lib/i18n/useFormat';
import { useIdentity } from '@/lib/session/useIdentity';

import { ComplaintActions } from '../actions/ComplaintActions';
import { AlertChips, ProgressChips } from '../ComplaintChips';
import { ProofChip } from '../detail/ProofLine';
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
      caption={captionParts.filter(Boolean).join(' · ')}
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
