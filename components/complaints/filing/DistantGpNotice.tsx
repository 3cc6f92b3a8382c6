import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { isFarFromGp } from '@/domain/areas/centroid';
import type { Position } from '@/domain/position';
import { useFormat } from '@/lib/i18n/useFormat';
import { useCitizenLocation } from '@/lib/session/useIdentity';

/** Warns a citizen who files far from their saved GP. It does not block Submit, because a centroid can be wrong. */
export function DistantGpNotice({ position }: { position: Position | null }): ReactElement | null {
  const { t } = useTranslation();
  const { formatAreaName } = useFormat();
  const { gp } = useCitizenLocation();
  if (!position || !isFarFromGp(position, gp)) return null;

  return (
    <Notice
      tone="warning"
      icon="map-marker-alert-outline"
      title={t('filing.distantGpTitle', { name: formatAreaName(gp) })}
      message={t('filing.distantGpMessage')}
      onPress={() => router.navigate('/location')}
    />
  );
}
