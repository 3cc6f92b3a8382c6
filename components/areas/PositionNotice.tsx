import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/context/services';

interface PositionNoticeProps {
  title: string;
  message: string;
  isFound: boolean;
  opensSettings: boolean;
}

/** The result of a "Use my location" button. */
export function PositionNotice({ isFound, opensSettings, ...texts }: PositionNoticeProps): ReactElement {
  const { openSettings } = useServices().device;

  return (
    <Notice
      {...texts}
      tone={isFound ? 'success' : 'pending'}
      icon={isFound ? 'map-marker-check-outline' : 'map-marker-alert-outline'}
      onPress={opensSettings ? openSettings : undefined}
    />
  );
}
