import type { LocationPermission, LocationProvider } from '@salpim/mobile/device/location';
import { nativeLocation } from '@salpim/mobile/device/native/location';

/** A browser never asks again after a refusal. */
function toBrowserPermission(permission: LocationPermission): LocationPermission {
  return permission === 'denied' ? 'blocked' : permission;
}

export const browserLocation: LocationProvider = {
  getPermission: () => nativeLocation.getPermission().then(toBrowserPermission),
  requestPermission: () => nativeLocation.requestPermission().then(toBrowserPermission),
  // expo-location accepts a browser's cached position of any age.
  getPosition: () =>
    new Promise((resolve, reject) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        reject,
      );
    }),
  openSettings() {
    alert('Allow location for this site from the icon beside the address bar.');
    return Promise.resolve();
  },
};
