import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { Welcome } from '@/components/account/Welcome';
import type { Role } from '@/domain/accounts/roles';
import { useOptionalIdentity } from '@/lib/session/useIdentity';

const HOME_PATHS: Record<Role, string> = {
  citizen: '/citizen/complaints',
  supervisor: '/supervisor/today',
  vdo: '/vdo/complaints/to-do',
  bdo: '/bdo/dashboard',
  ceo: '/ceo/dashboard',
  smd: '/smd/dashboard',
};

export default function IndexScreen(): ReactElement {
  const identity = useOptionalIdentity();
  return identity ? <Redirect href={HOME_PATHS[identity.role]} /> : <Welcome />;
}
