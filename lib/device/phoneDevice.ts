import { Directory, Paths } from 'expo-file-system';
import { BackHandler, Linking } from 'react-native';

import type { Device, SystemNotifier } from '@/context/device';

import { consumeFile, createFileStore } from './fileStore';
import { createImageDecoder } from './imageDecoder';
import { portableDevice } from './portableDevice';

export function createPhoneDevice(notifier: SystemNotifier): Device {
  return {
    ...portableDevice,
    notifier,
    documentFiles: createFileStore(new Directory(Paths.document, 'unsent-media')),
    cacheFiles: createFileStore(new Directory(Paths.cache, 'downloaded-media')),
    decodeImage: createImageDecoder(consumeFile),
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
