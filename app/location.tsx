import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationFields } from '@/components/areas/LocationFields';
import { MyLocationButton } from '@/components/areas/MyLocationButton';
import { Button } from '@/components/ui/Button';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { useServices } from '@/context/services';
import type { CitizenLocation } from '@/context/session';
import { saveCitizenLocation } from '@/lib/account/profile';
import { useSessionState } from '@/lib/session/useIdentity';
import { navigateBack } from '@/lib/ui/navigateBack';
import { useAction } from '@/lib/ui/useAction';

export default function LocationScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const [selection, setSelection] = useState<Partial<CitizenLocation>>(useSessionState().citizenLocation ?? {});
  const { district, block, gp } = selection;

  const save = useAction(async () => {
    if (!district || !block || !gp) return;
    await saveCitizenLocation(services, { district, block, gp });
    navigateBack();
  });

  return (
    <Screen
      title={t('location.title')}
      subtitle={t('location.subtitle')}
      footer={<Button icon="arrow-right" label={t('common.continue')} isDisabled={!gp} onPress={save.run} />}
    >
      <ScrollContent>
        <MyLocationButton isPrimary={!gp} onFound={setSelection} />
        <LocationFields value={selection} onChange={setSelection} />
      </ScrollContent>
    </Screen>
  );
}
