import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';

import { AppRoot } from '@/AppRoot';
import type { ReleaseConfig } from '@/app.config';
import { createBackends } from '@/lib/api/backends';
import { registerBackgroundTask } from '@/lib/device/backgroundTask';
import { createPhoneDevice } from '@/lib/device/phoneDevice';
import { systemNotifier } from '@/lib/device/systemNotifier';
import { createServices } from '@/lib/services';
import { createAuthStorage } from '@/lib/session/authStorage';

const { app, firebase, hasGoogleMapsKey } = Constants.expoConfig?.extra as ReleaseConfig;

const services = createServices({
  config: app,
  device: createPhoneDevice({ notifier: systemNotifier, hasGoogleMapsKey }),
  backends: createBackends(firebase, getReactNativePersistence(createAuthStorage(AsyncStorage))),
});

registerBackgroundTask(services);
registerRootComponent(() => <AppRoot services={services} />);
