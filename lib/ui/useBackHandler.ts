import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/context/services';

/** Replaces the action of Android's back button while the screen is focused. */
export function useBackHandler(onBack: () => void): void {
  const { device } = useServices();
  const isFocused = useIsFocused();

  useEffect(() => (isFocused ? device.interceptBackButton(onBack) : undefined), [device, isFocused, onBack]);
}
