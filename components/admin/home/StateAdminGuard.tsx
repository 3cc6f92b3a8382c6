import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useIdentity } from '@/lib/session/useIdentity';

/** Redirects a district administrator from a state-only route to the admin home. */
export function StateAdminGuard({ children }: { children: ReactElement }): ReactElement {
  return useIdentity().role === 'smd' ? children : <Redirect href="/admin" />;
}
