import AsyncStorage from '@react-native-async-storage/async-storage';
import { isRunningInExpoGo, registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';

import { AppRoot } from '@/AppRoot';
import type { SystemNotifier } from '@/context/device';
import { consoleNotifier } from '@/dev/client/consoleNotifier';
import { devConfig } from '@/dev/client/devConfig';
import { createEmulatorBackends } from '@/dev/client/emulatorBackends';
import { registerBackgroundTask } from '@/lib/device/backgroundTask';
import { createPhoneDevice } from '@/lib/device/phoneDevice';
import { createServices } from '@/lib/services';

function loadNotifier(): SystemNotifier {
  if (isRunningInExpoGo()) return consoleNotifier;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- a static import would throw in Expo Go
  return require('@/lib/device/systemNotifier').systemNotifier;
}

// The emulators run on the machine that serves this bundle.
const [emulatorHost = '127.0.0.1'] = Constants.expoConfig?.hostUri?.split(':') ?? [];

const services = createServices({
  config: devConfig,
  // Expo Go has a Maps key of its own.
  device: createPhoneDevice({ notifier: loadNotifier(), hasGoogleMapsKey: isRunningInExpoGo() }),
  backends: createEmulatorBackends(emulatorHost, getReactNativePersistence(AsyncStorage)),
});

if (!isRunningInExpoGo()) registerBackgroundTask(services);
registerRootComponent(() => <AppRoot services={services} />);
