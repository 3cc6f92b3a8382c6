import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdminFormScreen } from '@/components/admin/form/AdminFormScreen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { MessageState } from '@/components/ui/MessageState';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { getInitialPosting, type PostingSuggestion } from '@/lib/accounts/initialPosting';
import { useAccountActions, type PasswordLink } from '@/lib/accounts/useAccountActions';
import { useAccountForm } from '@/lib/accounts/useAccountForm';
import { useOfficial } from '@/lib/session/useIdentity';
import { navigateBack } from '@/lib/ui/navigateBack';
import { playHaptic } from '@/lib/ui/haptics';
import { useAction } from '@/lib/ui/useAction';

import { AccountFields } from './AccountFields';

export function NewAccount({ suggestion }: { suggestion: PostingSuggestion }): ReactElement {
  const { t } = useTranslation();
  const { createAccount } = useAccountActions();
  const [passwordLink, setPasswordLink] = useState<PasswordLink | null>(null);
  const posting = getInitialPosting(useOfficial(), suggestion);
  const form = useAccountForm({ ...posting, officialId: '', name: '', isAdmin: false, contractorId: null });

  if (passwordLink) return <AccountCreated passwordLink={passwordLink} />;
  return (
    <AdminFormScreen
      title={t('accounts.new')}
      form={form}
      uniqueFieldName="officialId"
      submitLabel={t('accounts.form.create')}
      onSubmit={async (values) => {
        setPasswordLink(await createAccount(values));
        playHaptic('success');
      }}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="officialId"
          label={t('login.officialId')}
          hint={t('accounts.form.officialIdHint')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <AccountFields form={form} />
      </Card>
    </AdminFormScreen>
  );
}

function AccountCreated({ passwordLink }: { passwordLink: PasswordLink }): ReactElement {
  const { t } = useTranslation();
  const { sharePasswordLink } = useAccountActions();
  const share = useAction(
    () => sharePasswordLink(passwordLink),
    () => t('common.noAppForLink'),
  );
  const footer = (
    <>
      <Button icon="share-variant-outline" label={t('accounts.link.share')} onPress={share.run} />
      <Button variant="outlined" label={t('accounts.created.done')} onPress={navigateBack} />
    </>
  );

  return (
    <Screen title={t('accounts.new')} footer={footer}>
      <ScrollContent>
        <MessageState
          icon="account-check-outline"
          tone="success"
          title={t('accounts.created.title')}
          message={t('accounts.created.message', { name: passwordLink.name, officialId: passwordLink.officialId })}
        />
      </ScrollContent>
    </Screen>
  );
}
