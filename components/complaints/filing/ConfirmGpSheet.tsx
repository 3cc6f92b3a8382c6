import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/i18n/useFormat';
import { useCitizenLocation } from '@/lib/session/useIdentity';

/** Asks a citizen who has no position whether the complaint belongs to their saved GP. */
export function ConfirmGpSheet({ onConfirm, onClose }: { onConfirm: () => void; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatAreaName } = useFormat();
  const { gp } = useCitizenLocation();

  function changeLocation(): void {
    onClose();
    router.navigate('/location');
  }

  return (
    <Sheet
      title={t('filing.confirmGpTitle', { name: formatAreaName(gp) })}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button variant="outlined" label={t('filing.changeGp')} onPress={changeLocation} />
          <Button icon="send" label={t('filing.confirmGp')} onPress={onConfirm} />
        </ButtonRow>
      }
    >
      <Text>{t('filing.confirmGpMessage')}</Text>
    </Sheet>
  );
}
