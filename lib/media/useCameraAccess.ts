import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/context/services';

interface CameraAccess {
  isDenied: boolean;
  /** Whether the camera is permitted and its screen is visible. */
  canRun: boolean;
}

/** Asks for the camera once, and checks again whenever the user returns, as they do from Settings. */
export function useCameraAccess(): CameraAccess {
  const { connection, device } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useStore(connection.store, (state) => state.isForeground);
  const isVisible = isFocused && isForeground;
  const [isGranted, setIsGranted] = useState<boolean | null>(null);
  const hasRequested = useRef(false);

  useEffect(() => {
    if (!isVisible) return;
    // Android's prompt sends the app to the background, so asking on every return would loop.
    const permission = hasRequested.current ? device.camera.hasPermission() : device.camera.requestPermission();
    hasRequested.current = true;
    permission.then(setIsGranted, () => setIsGranted(false));
  }, [device, isVisible]);

  return { isDenied: isGranted === false, canRun: isGranted === true && isVisible };
}
