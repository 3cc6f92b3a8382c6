import { getDocumentAsync } from 'expo-document-picker';

import type { Bytes, Device, PickedFile } from '@/context/device';
import { consoleNotifier } from '@/dev/client/consoleNotifier';
import { createAudio } from '@/lib/device/audio';
import { createImageDecoder } from '@/lib/device/imageDecoder';
import { pickImageUri } from '@/lib/device/imagePicker';
import { portableDevice } from '@/lib/device/portableDevice';

import { createBrowserFileStore } from './browserFileStore';
import { browserLocation } from './browserLocation';
import { browserSharing } from './browserSharing';
import { SchematicMap } from './SchematicMap';

async function readBlobUrl(uri: string): Promise<Bytes> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ base64: true })).assets?.[0];
  if (!asset) return null;
  const [, base64 = ''] = asset.base64?.split('base64,') ?? [];
  return { name: asset.name, byteCount: asset.size ?? 0, readBase64: async () => base64 };
}

export const browserDevice: Device = {
  ...portableDevice,
  location: browserLocation,
  notifier: consoleNotifier,
  sharing: browserSharing,
  pickers: { pickImageUri, pickFile },
  audio: createAudio(readBlobUrl),
  MarkerMap: SchematicMap,
  documentFiles: createBrowserFileStore('unsent-media'),
  cacheFiles: createBrowserFileStore('downloaded-media'),
  decodeImage: createImageDecoder(readBlobUrl),
  openSettings: async () => window.alert('On a phone this opens Settings. Use the permissions in the address bar.'),
  interceptBackButton: () => () => {},
};
