import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { PaperProvider } from 'react-native-paper';

import { NotificationHost } from '@/components/notifications/NotificationHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { ROLES } from '@/domain/accounts/roles';
import { useOptionalIdentity, useSessionState } from '@/lib/session/useIdentity';
import { themesByRole } from '@/styles/themes';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

export default function RootLayout(): ReactElement {
  const identity = useOptionalIdentity();
  const { official } = useSessionState();

  return (
    <PaperProvider theme={themesByRole[identity?.role ?? 'citizen']}>
      <StatusBar style="light" />
      {/* A route whose guard is false leads to the index, which redirects to the role's home. */}
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="index" />
        <Stack.Protected guard={official === null}>
          <Stack.Screen name="location" />
          <Stack.Screen name="login" />
          <Stack.Screen name="reset-password" />
        </Stack.Protected>
        <Stack.Protected guard={identity !== null}>
          <Stack.Screen name="(shared)" />
        </Stack.Protected>
        <Stack.Protected guard={official !== null}>
          <Stack.Screen name="(official)" />
        </Stack.Protected>
        <Stack.Protected guard={official?.isAdmin === true}>
          <Stack.Screen name="admin" />
        </Stack.Protected>
        {ROLES.map((role) => (
          <Stack.Protected key={role} guard={identity?.role === role}>
            <Stack.Screen name={role} />
          </Stack.Protected>
        ))}
      </Stack>
      {identity && <NotificationHost key={identity.ownerId} />}
      <ToastHost />
    </PaperProvider>
  );
}
