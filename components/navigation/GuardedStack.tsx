import { Redirect, Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useOptionalIdentity } from '@/lib/session/useIdentity';

/**
 * The stack of a directory that the root layout opens to certain roles.
 * Its screens close when the identity changes, so one user's screens never stay open for the next.
 */
export function GuardedStack(): ReactElement {
  const ownerId = useOptionalIdentity()?.ownerId;
  const [initialOwnerId] = useState(ownerId);

  if (ownerId === undefined || ownerId !== initialOwnerId) return <Redirect href="/" />;
  return <Stack screenOptions={{ headerShown: false }} />;
}
