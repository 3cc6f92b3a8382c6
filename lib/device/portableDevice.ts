import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';

import type { Device } from '@/context/device';

import { camera } from './camera';
import { location } from './location';
import { speech } from './speech';
import { uploadBytes } from './uploadBytes';

// The app's own requests show whether the server is reachable; NetInfo's probe would spend data on a third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** The parts of `Device` whose libraries work wherever React Native runs. */
export const portableDevice = {
  storage: AsyncStorage,
  camera,
  location,
  speech,
  uploadBytes,
  createUuid: randomUUID,
  subscribeToNetwork: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state !== 'background'));
    return () => subscription.remove();
  },
} satisfies Partial<Device>;
