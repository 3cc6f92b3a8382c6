import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { LocationProvider } from '@/context/device';

/** Stands for a fix that states no accuracy, so that it never passes as precise. */
const UNKNOWN_ACCURACY_M = 10_000;

export const location: LocationProvider = {
  // On Android a request pauses the activity even when the permission is already granted, which restarts the camera.
  requestPermission: async () =>
    (await getForegroundPermissionsAsync()).granted || (await requestForegroundPermissionsAsync()).granted,

  async getPosition() {
    const { coords, mocked } = await getCurrentPositionAsync({ accuracy: Accuracy.High });
    return {
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy ?? UNKNOWN_ACCURACY_M,
      isMocked: mocked ?? false,
    };
  },
};
