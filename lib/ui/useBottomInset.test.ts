import { act, renderHook } from '@testing-library/react-native/pure';
import { Keyboard, Platform } from 'react-native';

import { useBottomInset } from './useBottomInset';

jest.mock('react-native', () => ({
  Platform: {},
  Keyboard: { addListener: jest.fn(() => ({ remove: jest.fn() })), scheduleLayoutAnimation: jest.fn() },
}));
jest.mock('react-native-safe-area-context', () => ({ useSafeAreaInsets: () => ({ bottom: 24 }) }));

// React Native's Jest preset sets this flag; without it the renderer logs a deprecation error.
globalThis.IS_REACT_NATIVE_TEST_ENVIRONMENT = true;

function renderInset(platform) {
  Platform.OS = platform;
  return renderHook(useBottomInset).result;
}

function emitKeyboardEvent(eventName, height) {
  const [, listener] = jest.mocked(Keyboard.addListener).mock.calls.findLast(([name]) => name === eventName);
  act(() => listener({ endCoordinates: { height } }));
}

it('adds the home bar to the keyboard height on Android', () => {
  const inset = renderInset('android');

  emitKeyboardEvent('keyboardDidShow', 280);

  expect(inset.current).toBe(304);
});

it('uses the keyboard height alone on iOS', () => {
  const inset = renderInset('ios');

  emitKeyboardEvent('keyboardWillShow', 280);

  expect(inset.current).toBe(280);
});

it.each([
  ['android', 'keyboardDidShow', 'keyboardDidHide'],
  ['ios', 'keyboardWillShow', 'keyboardWillHide'],
])('returns to the home bar height after the keyboard closes on %s', (platform, showEventName, hideEventName) => {
  const inset = renderInset(platform);
  emitKeyboardEvent(showEventName, 280);

  emitKeyboardEvent(hideEventName, 280);

  expect(inset.current).toBe(24);
});
