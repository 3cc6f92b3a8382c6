import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdminListScreen } from '@/components/admin/list/AdminListScreen';
import { AreaChips } from '@/components/admin/list/AreaChips';
import { AppBarAction } from '@/components/ui/AppBar';
import { Chip, ChipGroup, ChipRow } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/MessageState';
import { OFFICIAL_ROLES } from '@/domain/accounts/roles';
import { getAreaId } from '@/domain/areas/area';
import type { AccountFilter } from '@/lib/accounts/accountQuery';
import { useAccounts } from '@/lib/accounts/useAccounts';
import { useAreaLabel, useRowAreaLabels } from '@/lib/areas/useAreaLabel';
import { useIdentity } from '@/lib/session/useIdentity';

import { AccountCard } from './AccountCard';

export function AccountList(): ReactElement {
  const { t } = useTranslation();
  const { area } = useIdentity();
  const [filter, setFilter] = useState<AccountFilter>({ area, role: null, isActive: true });
  const accounts = useAccounts(filter);
  const areaId = getAreaId(filter.area);
  const areaLabel = useAreaLabel(areaId);
  const getAreaLabel = useRowAreaLabels('accounts', accounts.data?.map(getAreaId));

  return (
    <AdminListScreen
      title={t('accounts.title')}
      subtitle={areaLabel}
      actions={
        <AppBarAction
          icon="file-upload-outline"
          label={t('accounts.import')}
          onPress={() => router.navigate('/admin/import?kind=accounts')}
        />
      }
      list={accounts}
      renderItem={(account) => <AccountCard account={account} areaLabel={getAreaLabel(getAreaId(account))} />}
      filters={<AccountFilters filter={filter} onChange={setFilter} />}
      emptyState={
        <EmptyState icon="account-group" title={t('accounts.emptyTitle')} message={t('accounts.emptyMessage')} />
      }
      addLabel={t('accounts.new')}
      onAdd={() => router.navigate({ pathname: '/admin/accounts/new', params: { role: filter.role, areaId } })}
    />
  );
}

interface AccountFiltersProps {
  filter: AccountFilter;
  onChange: (filter: AccountFilter) => void;
}

function AccountFilters({ filter, onChange }: AccountFiltersProps): ReactElement {
  const { t } = useTranslation();
  const ownRole = useIdentity().role;
  const roles = OFFICIAL_ROLES.filter((role) => role !== 'smd' || ownRole === 'smd');

  return (
    <>
      <ChipRow>
        {[null, ...roles].map((role) => (
          <Chip
            key={role ?? 'all'}
            label={role ? t(`accounts.roles.${role}`) : t('common.all')}
            isSelected={filter.role === role}
            onPress={() => onChange({ ...filter, role })}
          />
        ))}
      </ChipRow>
      <ChipGroup>
        <AreaChips value={filter.area} onChange={(area) => onChange({ ...filter, area })} />
        <Chip
          icon="account-off-outline"
          label={t('accounts.inactive')}
          isSelected={!filter.isActive}
          onPress={() => onChange({ ...filter, isActive: !filter.isActive })}
        />
      </ChipGroup>
    </>
  );
}
