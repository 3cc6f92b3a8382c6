import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { OfficialUser } from '@/domain/accounts/user';
import { useAccountActions } from '@/lib/accounts/useAccountActions';
import { describeRequestError } from '@/lib/api/describeError';
import { showToast } from '@/lib/ui/toast';
import { useAction } from '@/lib/ui/useAction';

interface AccountProps {
  account: OfficialUser;
}

export function PasswordLinkButton({ account }: AccountProps): ReactElement {
  const { t } = useTranslation();
  const { createPasswordLink, sharePasswordLink } = useAccountActions();
  const share = useAction(async () => sharePasswordLink(await createPasswordLink(account)), describeRequestError);

  return (
    <Button
      variant="tonal"
      icon="share-variant-outline"
      label={t('accounts.link.share')}
      isLoading={share.isRunning}
      onPress={share.run}
    />
  );
}

export function ReactivateButton({ account }: AccountProps): ReactElement {
  const { t } = useTranslation();
  const { updateAccount } = useAccountActions();
  const reactivate = useAction(async () => {
    await updateAccount({ uid: account.id, isActive: true });
    showToast('success', t('accounts.reactivated'));
  }, describeRequestError);

  return (
    <Button
      variant="tonal"
      icon="account-reactivate-outline"
      label={t('accounts.reactivate')}
      isLoading={reactivate.isRunning}
      onPress={reactivate.run}
    />
  );
}

export function DeactivateButton({ account }: AccountProps): ReactElement {
  const { t } = useTranslation();
  const { updateAccount } = useAccountActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const deactivate = useAction(async () => {
    await updateAccount({ uid: account.id, isActive: false });
    setIsConfirming(false);
    showToast('success', t('accounts.deactivation.done'));
  }, describeRequestError);

  const { name, openComplaintCount } = account;
  const consequences: string[] = [t('accounts.deactivation.message', { name })];
  if (openComplaintCount > 0) consequences.push(t('accounts.openWork', { count: openComplaintCount }));

  return (
    <>
      <Button
        variant="outlined"
        icon="account-off-outline"
        label={t('accounts.deactivation.start')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('accounts.deactivation.title')}
          message={consequences.join(' ')}
          confirmLabel={t('accounts.deactivation.confirm')}
          isDestructive
          isLoading={deactivate.isRunning}
          onConfirm={deactivate.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
