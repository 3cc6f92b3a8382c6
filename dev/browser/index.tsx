import '@expo/metro-runtime';

import { prepareZXingModule } from 'barcode-detector';
import { registerRootComponent } from 'expo';
import { Asset } from 'expo-asset';
import { browserLocalPersistence } from 'firebase/auth';
import { disableNetwork } from 'firebase/firestore';
import decoderAsset from 'zxing-wasm/reader/zxing_reader.wasm';

import { AppRoot } from '@/AppRoot';
import { devConfig } from '@/dev/client/devConfig';
import { createEmulatorBackends } from '@/dev/client/emulatorBackends';
import { createServices } from '@/lib/services';

import { browserDevice } from './browserDevice';

// By default the QR decoder is downloaded from a CDN.
const decoderUri = Asset.fromModule(decoderAsset).uri;
prepareZXingModule({ overrides: { locateFile: () => decoderUri } });

const backends = createEmulatorBackends(window.location.hostname, browserLocalPersistence);
const services = createServices({ config: devConfig, device: browserDevice, backends });

// The emulator keeps the listeners of an unloaded page, and each one slows every later write.
window.addEventListener('pagehide', ({ persisted }) => {
  if (persisted) return;
  for (const { firestore } of [backends.citizen, backends.official]) void disableNetwork(firestore);
});

registerRootComponent(() => <AppRoot services={services} />);
