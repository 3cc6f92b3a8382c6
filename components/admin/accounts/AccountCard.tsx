import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { joinDetails } from '@/components/ui/joinDetails';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import type { OfficialUser } from '@/domain/accounts/user';
import { getAreaId } from '@/domain/areas/area';
import { useAreaLabel } from '@/lib/areas/useAreaLabel';
import { layout } from '@/styles/layout';

interface AccountCardProps {
  account: OfficialUser;
  areaLabel: string | undefined;
}

export function AccountCard({ account, areaLabel }: AccountCardProps): ReactElement {
  return (
    <Card onPress={() => router.navigate(`/admin/accounts/${account.id}`)}>
      <AccountRow account={account} areaLabel={areaLabel} trailing={<Icon name="chevron-right" />} />
    </Card>
  );
}

export function AccountSummary({ account }: { account: OfficialUser }): ReactElement {
  return <AccountRow account={account} areaLabel={useAreaLabel(getAreaId(account))} />;
}

function AccountRow({ account, areaLabel, trailing }: AccountCardProps & { trailing?: ReactElement }): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={layout.row}>
      <IconTile
        icon={account.role === 'supervisor' ? 'account-hard-hat-outline' : 'account-tie-outline'}
        tone={account.isActive ? undefined : 'neutral'}
        size={44}
      />
      <View style={layout.fill}>
        <Text variant="label">{account.name}</Text>
        <Text variant="caption">{joinDetails([t(`accounts.roles.${account.role}`), areaLabel])}</Text>
        <View style={layout.wrappingRow}>
          <Text variant="caption" style={layout.shrink}>
            {account.officialId}
          </Text>
          {account.isAdmin && <StatusChip tone="info" icon="shield-account-outline" label={t('accounts.admin')} />}
          {!account.isActive && <StatusChip tone="danger" icon="account-off-outline" label={t('accounts.inactive')} />}
        </View>
      </View>
      {trailing}
    </View>
  );
}
