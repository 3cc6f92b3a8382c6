import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useNavigationContainerRef } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/context/services';

/** Calls `onBack` in place of the action of Android's back button and of the iOS back swipe. */
export function useBackHandler(onBack: () => void, { isEnabled = true } = {}): void {
  const { device } = useServices();
  // The screen's own `dispatch` would name it as the action's source, which a parent stack cannot replace.
  const rootNavigation = useNavigationContainerRef();
  const isActive = useIsFocused() && isEnabled;

  useEffect(() => (isActive ? device.interceptBackButton(onBack) : undefined), [device, isActive, onBack]);

  // The swipe dispatches POP, which the app's own navigation never does. Unlike the `gestureEnabled` option,
  // this hook also covers the first screen of a nested stack, whose swipe belongs to the parent stack.
  usePreventRemove(isActive, ({ data: { action } }) => {
    if (action.type === 'POP') onBack();
    else rootNavigation.dispatch(action);
  });
}
