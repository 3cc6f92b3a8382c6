import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

import { useEffect, useImperativeHandle, useRef } from 'react';
import { Text, View } from 'react-native';

import type { Device, MarkerMapProps, ViewfinderProps } from '@/context/device';
import { createMemoryFileStore, createMemoryStorage } from '@/tests/support/phone/memoryStorage';
import { createDataUri, decodeImage } from '@/tests/support/phone/sharpDecoder';
import { createJpeg } from '@/tests/support/photos';
import { createPosition } from '@/tests/support/requests';

function MarkerMap({ markers }: MarkerMapProps) {
  return (
    <View testID="map">
      {markers.map((marker) => (
        <Text key={marker.id}>Marker: {marker.title}</Text>
      ))}
    </View>
  );
}

/** Stand-ins for the phone's hardware. Each is a Jest mock, and `events` carries what the operating system emits. */
export function createTestDevice() {
  const events = new EventEmitter();
  const takePicture = jest.fn(async () => createDataUri(await createJpeg()));

  const createSubscriber = (eventName: string) => (listener) => {
    events.on(eventName, listener);
    return () => void events.off(eventName, listener);
  };

  function Viewfinder({ ref, onReady, onCodeScanned }: ViewfinderProps) {
    const initialOnReady = useRef(onReady);
    useImperativeHandle(ref, () => ({ takePicture }));
    useEffect(() => initialOnReady.current?.(), []);
    useEffect(() => onCodeScanned && createSubscriber('codeScanned')(onCodeScanned), [onCodeScanned]);
    return <View testID="viewfinder" />;
  }

  const device = {
    storage: createMemoryStorage(),
    documentFiles: createMemoryFileStore(),
    cacheFiles: createMemoryFileStore(),
    camera: { hasPermission: jest.fn(async () => true), requestPermission: jest.fn(async () => true), Viewfinder },
    location: { requestPermission: jest.fn(async () => true), getPosition: jest.fn(async () => createPosition()) },
    notifier: {
      hasPermission: jest.fn(async () => true),
      requestPermission: jest.fn(async () => {}),
      show: jest.fn(async () => {}),
      dismissAll: jest.fn(async () => {}),
      subscribeToTaps: jest.fn(createSubscriber('notificationTap')),
    },
    sharing: {
      shareText: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
      sharePdf: jest.fn(async () => {}),
    },
    pickers: { pickImageUri: takePicture, pickFile: jest.fn(async () => null) },
    speech: { hasVoice: jest.fn(async () => true), speak: jest.fn(async () => {}), stop: jest.fn() },
    audio: { useRecorder: jest.fn(), play: jest.fn(() => () => {}) },
    MarkerMap,
    decodeImage,
    uploadBytes: jest.fn(async ({ url, headers, bytes, signal }) => {
      const response = await fetch(url, { method: 'POST', headers, body: bytes, signal });
      return { status: response.status, body: await response.text() };
    }),
    createUuid: randomUUID,
    openSettings: jest.fn(async () => {}),
    interceptBackButton: createSubscriber('backButton'),
    subscribeToNetwork: createSubscriber('network'),
    subscribeToForeground: createSubscriber('foreground'),
  } satisfies Device;

  return { device, events, takePicture };
}
