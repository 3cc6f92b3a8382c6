import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { CitizenLocation } from '@/context/session';
import { useLocationSuggestion, type LocationSuggestion } from '@/lib/areas/useLocationSuggestion';
import { useAction } from '@/lib/ui/useAction';

import { PositionNotice } from './PositionNotice';

/** Suggests the nearest GP, and says why when it cannot. */
export function MyLocationButton({ onFound }: { onFound: (location: CitizenLocation) => void }): ReactElement {
  const { t } = useTranslation();
  const suggestLocation = useLocationSuggestion();
  const [status, setStatus] = useState<LocationSuggestion['status'] | null>(null);

  const suggest = useAction(async () => {
    const suggestion = await suggestLocation();
    setStatus(suggestion.status);
    if (suggestion.status === 'found') onFound(suggestion.location);
  });

  return (
    <>
      <Button
        variant="outlined"
        icon="crosshairs-gps"
        label={t('location.useMyLocation')}
        isLoading={suggest.isRunning}
        onPress={suggest.run}
      />
      {status ? (
        <PositionNotice
          title={t(`location.results.${status}.title`)}
          message={t(`location.results.${status}.message`)}
          isFound={status === 'found'}
          opensSettings={status === 'denied'}
        />
      ) : (
        <Text variant="caption" align="center">
          {t('location.orChoose')}
        </Text>
      )}
    </>
  );
}
