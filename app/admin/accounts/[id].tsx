import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AccountDetail } from '@/components/admin/accounts/AccountDetail';

export default function AccountDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AccountDetail uid={id} />;
}
