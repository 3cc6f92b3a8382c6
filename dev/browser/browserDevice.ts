import type { Bytes, Device } from '@/context/device';
import { consoleNotifier } from '@/dev/client/consoleNotifier';
import { createImageDecoder } from '@/lib/device/imageDecoder';
import { portableDevice } from '@/lib/device/portableDevice';

import { createBrowserFileStore } from './browserFileStore';

async function readBlobUrl(uri: string): Promise<Bytes> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

export const browserDevice: Device = {
  ...portableDevice,
  notifier: consoleNotifier,
  documentFiles: createBrowserFileStore('unsent-media'),
  cacheFiles: createBrowserFileStore('downloaded-media'),
  decodeImage: createImageDecoder(readBlobUrl),
  openSettings: async () => window.alert('On a phone this opens Settings. Use the permissions in the address bar.'),
  interceptBackButton: () => () => {},
};
