import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AdminFormScreen } from '@/components/admin/form/AdminFormScreen';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import type { CreateAccountRequest, OfficialUser } from '@/domain/accounts/user';
import { useAccountActions } from '@/lib/accounts/useAccountActions';
import { useStoredAccountForm } from '@/lib/accounts/useAccountForm';
import { navigateBack } from '@/lib/ui/navigateBack';
import { showToast } from '@/lib/ui/toast';

import { DeactivateButton, PasswordLinkButton, ReactivateButton } from './AccountButtons';
import { AccountSummary } from './AccountCard';
import { AccountFields } from './AccountFields';

export function AccountEditor({ account }: { account: OfficialUser }): ReactElement {
  const { t } = useTranslation();
  const { updateAccount } = useAccountActions();
  const form = useStoredAccountForm(account);
  const [role, areaId] = useWatch({ control: form.control, name: ['role', 'areaId'] });
  const returnsOpenWork = account.openComplaintCount > 0 && (role !== account.role || areaId !== account.gpId);

  async function saveAccount({ officialId: _officialId, ...values }: CreateAccountRequest): Promise<void> {
    await updateAccount({ uid: account.id, ...values });
    showToast('success', t('accounts.saved'));
    navigateBack();
  }

  return (
    <AdminFormScreen title={t('accounts.edit')} form={form} onSubmit={saveAccount}>
      <Card>
        <AccountSummary account={account} />
        {account.isActive ? <PasswordLinkButton account={account} /> : <ReactivateButton account={account} />}
      </Card>
      <Card>
        <AccountFields form={form} />
      </Card>
      {returnsOpenWork && (
        <Notice
          tone="warning"
          icon="swap-horizontal"
          title={t('accounts.openWork', { count: account.openComplaintCount })}
        />
      )}
      {account.isActive && <DeactivateButton account={account} />}
    </AdminFormScreen>
  );
}
