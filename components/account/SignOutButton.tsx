import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useServices } from '@/context/services';
import { useUnsentItems } from '@/lib/queue/useQueue';
import { useAction } from '@/lib/ui/useAction';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const signOut = useAction(useServices().session.signOutOfficial);
  const count = useUnsentItems().length;
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button variant="outlined" icon="logout" label={t('account.signOut')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={t('account.signOutTitle')}
          message={count > 0 ? t('account.unsentWarning', { count }) : t('account.signOutMessage')}
          confirmLabel={t('account.confirmSignOut')}
          isDestructive={count > 0}
          onConfirm={signOut.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
