import * as Location from 'expo-location';
import {
  LocationError,
  type LocationPermission,
  type LocationProvider,
  POSITION_TIMEOUT_MS,
  type Position,
} from './location';

const RECENT_POSITION_MAX_AGE_MS = 60_000;

/** Android can show its prompt again after one refusal, which counts as not yet decided. */
function parsePermission(response: Location.LocationPermissionResponse): LocationPermission {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}

async function getPermission(): Promise<LocationPermission> {
  return parsePermission(await Location.getForegroundPermissionsAsync());
}

/** Android's dialog asks for network location, and declining it fails even with a working GPS. */
function requestFix(accuracy: Location.Accuracy): Promise<Location.LocationObject> {
  return Location.getCurrentPositionAsync({ accuracy, mayShowUserSettingsDialog: false });
}

/** expo-location has no timeout of its own, and waits indefinitely indoors. */
async function readPosition(getFix: () => Promise<Location.LocationObject>): Promise<Position> {
  if ((await getPermission()) !== 'granted') throw new LocationError('denied');
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new LocationError('timeout')), POSITION_TIMEOUT_MS);
    getFix()
      .then(({ coords }) =>
        resolve({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyMeters: coords.accuracy ?? 0,
        }),
      )
      .catch((cause: unknown) => reject(new LocationError('unavailable', { cause })))
      .finally(() => clearTimeout(timer));
  });
}

export const nativeLocation: LocationProvider = {
  getPermission,
  requestPermission: async () =>
    parsePermission(await Location.requestForegroundPermissionsAsync()),
  getCurrentPosition: () => readPosition(() => requestFix(Location.Accuracy.High)),
  getRecentPosition: () =>
    readPosition(
      async () =>
        (await Location.getLastKnownPositionAsync({ maxAge: RECENT_POSITION_MAX_AGE_MS })) ??
        requestFix(Location.Accuracy.Balanced),
    ),
};
