import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { DeliveryChip } from '@/components/uploads/DeliveryChip';
import { getPreciseCoordinates } from '@/domain/complaints/duplicates';
import { getDistanceM, type Position } from '@/domain/position';
import type { ComplaintView } from '@/lib/complaints/complaintView';
import { useFormat } from '@/lib/i18n/useFormat';

import { ComplaintActions } from '../actions/ComplaintActions';
import { ComplaintStatusChip, DueChip } from '../ComplaintChips';
import { ComplaintCard } from './ComplaintCard';

interface JobCardProps {
  complaint: ComplaintView;
  currentPosition: Position | null;
}

/** A complaint in its supervisor's list. */
export function JobCard({ complaint, currentPosition }: JobCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatAge, formatDistance } = useFormat();
  const coordinates = getPreciseCoordinates(complaint);
  const wasReopened = complaint.reopenCount > 0;

  const caption =
    coordinates && currentPosition
      ? t('complaints.distanceAway', { distance: formatDistance(getDistanceM(currentPosition, coordinates)) })
      : formatAge(complaint.createdAt);

  return (
    <ComplaintCard
      complaint={complaint}
      caption={caption}
      chips={
        <>
          <DueChip complaint={complaint} />
          {wasReopened && <ComplaintStatusChip status="reopened" />}
          {complaint.hasPendingChange && <DeliveryChip status="pending" />}
        </>
      }
      actions={<ComplaintActions complaint={complaint} />}
    >
      {wasReopened && (
        <Text variant="caption" numberOfLines={2}>
          “{complaint.concernReason}”
        </Text>
      )}
    </ComplaintCard>
  );
}
