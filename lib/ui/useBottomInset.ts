import { useEffect, useState } from 'react';
import { Keyboard, Platform, type KeyboardEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * The height, in dp, that the keyboard or else the home bar covers at the bottom of the window.
 * KeyboardAvoidingView is no substitute: on edge-to-edge Android it keeps some padding after the keyboard closes.
 */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  const [keyboardHeightDp, setKeyboardHeightDp] = useState(0);
  const isIos = Platform.OS === 'ios';

  useEffect(() => {
    function updateHeight(event: KeyboardEvent, heightDp: number): void {
      Keyboard.scheduleLayoutAnimation(event);
      setKeyboardHeightDp(heightDp);
    }

    const subscriptions = [
      Keyboard.addListener(isIos ? 'keyboardWillShow' : 'keyboardDidShow', (event) =>
        updateHeight(event, event.endCoordinates.height),
      ),
      Keyboard.addListener(isIos ? 'keyboardWillHide' : 'keyboardDidHide', (event) => updateHeight(event, 0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [isIos]);

  // The reported height includes the home bar on iOS and excludes it on Android.
  return isIos ? Math.max(keyboardHeightDp, insets.bottom) : keyboardHeightDp + insets.bottom;
}
