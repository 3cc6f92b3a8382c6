import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { Complaint } from '@/domain/complaints/complaint';
import { checkProof } from '@/domain/complaints/proof';
import type { Position } from '@/domain/position';
import { useFormat } from '@/lib/i18n/useFormat';

interface DistantPhotoNoticeProps {
  complaint: Complaint;
  position: Position | null;
}

/** Warns a supervisor that the server will flag an after photo taken at `position`, while they can still retake it. */
export function DistantPhotoNotice({ complaint, position }: DistantPhotoNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const { proofFlag, proofDistanceM } = checkProof(complaint, position);
  if (proofFlag !== 'distant' || proofDistanceM === null) return null;

  return (
    <Notice
      tone="warning"
      icon="map-marker-alert-outline"
      title={t('resolution.distantTitle', { distance: formatDistance(proofDistanceM) })}
      message={t('resolution.distantMessage')}
    />
  );
}
