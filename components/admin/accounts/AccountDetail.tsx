import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CachedView } from '@/components/data/CachedView';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { canManageAccount } from '@/domain/accounts/permissions';
import { useAccount } from '@/lib/accounts/useAccounts';
import { useOfficial } from '@/lib/session/useIdentity';

import { AccountSummary } from './AccountCard';
import { AccountEditor } from './AccountEditor';

export function AccountDetail({ uid }: { uid: string }): ReactElement {
  const { t } = useTranslation();
  const administrator = useOfficial();
  const query = useAccount(uid);

  if (query.data && canManageAccount(administrator, query.data)) return <AccountEditor account={query.data} />;
  return (
    <Screen title={t('account.title')}>
      <CachedView query={query}>
        {(account) => (
          <>
            <Card>
              <AccountSummary account={account} />
            </Card>
            <Notice tone="neutral" icon="lock-outline" title={t('accounts.readOnly')} />
          </>
        )}
      </CachedView>
    </Screen>
  );
}
