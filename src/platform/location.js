import * as Location from 'expo-location';
import { toPermissionStatus } from './permissionStatus.js';

const POSITION_TIMEOUT_MILLISECONDS = 10_000;
const LAST_POSITION_MAXIMUM_AGE_MILLISECONDS = 5 * 60_000;

async function readPosition() {
  const recentPosition = await Location.getLastKnownPositionAsync({
    maxAge: LAST_POSITION_MAXIMUM_AGE_MILLISECONDS,
  });
  const { coords } =
    recentPosition ??
    (await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      // Android would otherwise show a dialog on every launch while location is switched off.
      mayShowUserSettingsDialog: false,
    }));
  return { lat: coords.latitude, lng: coords.longitude };
}

export const location = {
  /** Resolves to 'granted', 'undetermined' (the system can still ask) or 'denied'. Never prompts. */
  getPermissionStatus: async () =>
    toPermissionStatus(await Location.getForegroundPermissionsAsync()),

  requestPermission: async () =>
    toPermissionStatus(await Location.requestForegroundPermissionsAsync()),

  /** Resolves to `{ lat, lng }`, or null when location is off or gives no fix in time. */
  getPosition() {
    return new Promise((resolve) => {
      const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MILLISECONDS);
      readPosition()
        .then(resolve, () => resolve(null))
        .finally(() => clearTimeout(timer));
    });
  },
};
