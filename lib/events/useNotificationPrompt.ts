import { useEffect } from 'react';

import { useServices } from '@/context/services';
import { useProfile } from '@/lib/account/useProfile';
import { logError } from '@/lib/logError';
import { requestNotificationPermission } from '@/lib/notifications/requestNotificationPermission';

/** A citizen who never files a complaint gets the system's permission prompt only here. */
export function useNotificationPrompt(): void {
  const services = useServices();
  const { pushEnabled } = useProfile();

  useEffect(() => {
    if (pushEnabled) requestNotificationPermission(services).catch(logError);
  }, [services, pushEnabled]);
}
