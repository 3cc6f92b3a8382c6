import '@expo/metro-runtime';

import { prepareZXingModule } from 'barcode-detector';
import { registerRootComponent } from 'expo';
import { Asset } from 'expo-asset';
import { browserLocalPersistence } from 'firebase/auth';
import decoderAsset from 'zxing-wasm/reader/zxing_reader.wasm';

import { AppRoot } from '@/AppRoot';
import { devConfig } from '@/dev/client/devConfig';
import { createEmulatorBackends } from '@/dev/client/emulatorBackends';
import { createServices } from '@/lib/services';

import { browserDevice } from './browserDevice';

// By default the QR decoder is downloaded from a CDN.
const decoderUri = Asset.fromModule(decoderAsset).uri;
prepareZXingModule({ overrides: { locateFile: () => decoderUri } });

const services = createServices({
  config: devConfig,
  device: browserDevice,
  backends: createEmulatorBackends(window.location.hostname, browserLocalPersistence),
});

registerRootComponent(() => <AppRoot services={services} />);
