import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useServices } from '@/context/services';
import { useAction } from '@/lib/ui/useAction';

export function DiscardButton({ itemId }: { itemId: string }): ReactElement {
  const { t } = useTranslation();
  const { queue } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const discard = useAction(() => queue.discard(itemId));

  return (
    <>
      <Button
        variant="outlined"
        icon="delete-outline"
        label={t('common.discard')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('uploads.discardTitle')}
          message={t('uploads.discardMessage')}
          confirmLabel={t('uploads.confirmDiscard')}
          isDestructive
          onConfirm={discard.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
