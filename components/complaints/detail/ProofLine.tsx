import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconText } from '@/components/ui/IconText';
import { Notice } from '@/components/ui/Notice';
import type { Complaint } from '@/domain/complaints/complaint';
import { useFormat } from '@/lib/i18n/useFormat';

/** The distance of the after photo from the complaint, as a warning when `proofFlag` is set. */
export function ProofLine({ complaint: { proofDistanceM, proofFlag } }: { complaint: Complaint }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const distanceText =
    proofDistanceM === null ? undefined : t('proof.distance', { distance: formatDistance(proofDistanceM) });

  if (proofFlag)
    return (
      <Notice
        tone="warning"
        icon="map-marker-alert-outline"
        title={t(`proof.flags.${proofFlag}`)}
        message={distanceText}
      />
    );
  return distanceText ? <IconText icon="map-marker-check-outline" text={distanceText} /> : null;
}
