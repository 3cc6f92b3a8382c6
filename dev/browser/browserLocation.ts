import type { LocationProvider } from '@/context/device';
import { location } from '@/lib/device/location';

/** In a browser expo-location returns its first fix for ever, so a scan would ignore a changed position. */
export const browserLocation: LocationProvider = {
  ...location,
  async getPosition() {
    const { coords } = await new Promise<GeolocationPosition>((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(resolve, reject),
    );
    return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, isMocked: false };
  },
};
