import { Directory, File, Paths } from 'expo-file-system';
import { BackHandler, Linking, Platform } from 'react-native';

import type { Device, SystemNotifier } from '@/context/device';

import { createAudio } from './audio';
import { pickFile } from './filePicker';
import { consumeFile, createFileStore } from './fileStore';
import { createImageDecoder } from './imageDecoder';
import { pickImageUri } from './imagePicker';
import { MarkerMap } from './MarkerMap';
import { portableDevice } from './portableDevice';
import { sharing } from './sharing';

const decodeImage = createImageDecoder(consumeFile);

interface PhoneOptions {
  notifier: SystemNotifier;
  hasGoogleMapsKey: boolean;
}

export function createPhoneDevice({ notifier, hasGoogleMapsKey }: PhoneOptions): Device {
  return {
    ...portableDevice,
    notifier,
    sharing,
    pickers: { pickImageUri, pickFile },
    audio: createAudio(consumeFile),
    // iOS shows Apple's map, which needs no key.
    MarkerMap: Platform.OS === 'ios' || hasGoogleMapsKey ? MarkerMap : null,
    documentFiles: createFileStore(new Directory(Paths.document, 'unsent-media')),
    cacheFiles: createFileStore(new Directory(Paths.cache, 'downloaded-media')),
    // The camera and the picker each leave a full-size copy of several megabytes in the cache directory.
    decodeImage: (uri) => decodeImage(uri).finally(() => new File(uri).delete()),
    openSettings: () => Linking.openSettings(),
    interceptBackButton(listener) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
  };
}
