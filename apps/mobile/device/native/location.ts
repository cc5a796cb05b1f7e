import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import type { LocationPermission, LocationProvider } from '../location';

const RECENT_POSITION = { maxAge: 60_000, requiredAccuracy: 200 };

function toPermission(response: Location.LocationPermissionResponse): LocationPermission {
  if (response.status === Location.PermissionStatus.GRANTED) return 'granted';
  if (response.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  return response.canAskAgain ? 'denied' : 'blocked';
}

export const nativeLocation: LocationProvider = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(toPermission),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(toPermission),
  async getPosition({ isInteractive }) {
    const { coords } =
      (await Location.getLastKnownPositionAsync(RECENT_POSITION)) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        mayShowUserSettingsDialog: isInteractive,
      }));
    return { lat: coords.latitude, lng: coords.longitude };
  },
  openSettings,
};
