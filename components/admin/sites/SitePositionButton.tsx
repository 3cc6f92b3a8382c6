import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PositionNotice } from '@/components/areas/PositionNotice';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/context/services';
import { PRECISE_ACCURACY_M, type Coordinates } from '@/domain/position';
import { requestPosition, type PositionResult } from '@/lib/location/requestPosition';
import { useAction } from '@/lib/ui/useAction';

/** Reports the phone's position unless it is imprecise, which would make every later scan at the site too far. */
export function SitePositionButton({ onFound }: { onFound: (coordinates: Coordinates) => void }): ReactElement {
  const { t } = useTranslation();
  const { location } = useServices().device;
  const [status, setStatus] = useState<PositionResult['status'] | 'imprecise' | null>(null);

  const locate = useAction(async () => {
    const result = await requestPosition(location);
    if (result.status !== 'found') return setStatus(result.status);
    if (result.position.accuracyM > PRECISE_ACCURACY_M) return setStatus('imprecise');
    setStatus('found');
    onFound(result.position);
  });

  return (
    <>
      <Button
        variant="tonal"
        icon="crosshairs-gps"
        label={t('location.useMyLocation')}
        isLoading={locate.isRunning}
        onPress={locate.run}
      />
      {status ? (
        <PositionNotice
          title={t(`adminSites.position.${status}.title`)}
          message={t(`adminSites.position.${status}.message`)}
          isFound={status === 'found'}
          opensSettings={status === 'denied' || status === 'imprecise'}
        />
      ) : (
        <Text variant="caption">{t('adminSites.positionHint')}</Text>
      )}
    </>
  );
}
