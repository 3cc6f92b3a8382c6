import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useIdentity } from '@/lib/session/useIdentity';

/** Leads a district administrator who follows a link to a state-only screen to the admin home. */
export function StateAdminGuard({ children }: { children: ReactElement }): ReactElement {
  return useIdentity().role === 'smd' ? children : <Redirect href="/admin" />;
}
