import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { CitizenLocation } from '@/context/session';
import { useLocationSuggestion, type LocationSuggestion } from '@/lib/areas/useLocationSuggestion';
import { useAction } from '@/lib/ui/useAction';

import { PositionNotice } from './PositionNotice';

interface MyLocationButtonProps {
  /** Whether this is the screen's main action, as it is until a GP is selected. */
  isPrimary: boolean;
  onFound: (location: CitizenLocation) => void;
}

/** Suggests the nearest GP, and says why when it cannot. */
export function MyLocationButton({ isPrimary, onFound }: MyLocationButtonProps): ReactElement {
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
        variant={isPrimary ? 'filled' : 'outlined'}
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
