import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, ViewfinderProps } from '@/context/device';

function Viewfinder({ ref, isTorchOn, onReady, onError, onCodeScanned }: ViewfinderProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      if (!cameraRef.current) throw new Error('takePicture requires a mounted CameraView');
      const picture = await cameraRef.current.takePictureAsync({ quality: 0.8 });
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      barcodeScannerSettings={onCodeScanned && { barcodeTypes: ['qr'] }}
      onBarcodeScanned={onCodeScanned && (({ data }) => onCodeScanned(data))}
    />
  );
}

async function hasPermission(): Promise<boolean> {
  return (await ExpoCamera.getCameraPermissionsAsync()).granted;
}

export const camera: Camera = {
  hasPermission,
  requestPermission: async () => (await hasPermission()) || (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  Viewfinder,
};
