import * as Location from 'expo-location';
import { nativeLocation } from './nativeLocation';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location/build/Location.types').LocationAccuracy,
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const fix = { coords: { latitude: 1, longitude: 2, accuracy: 30 } } as Location.LocationObject;
const expectedPosition = { lat: 1, lng: 2, accuracyMeters: 30 };

function setPermission(response: { granted: boolean; canAskAgain: boolean }) {
  jest
    .mocked(Location.getForegroundPermissionsAsync)
    .mockResolvedValue(response as Location.LocationPermissionResponse);
}

beforeEach(() => setPermission({ granted: true, canAskAgain: true }));

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('permission %j is %s', async (response, expected) => {
  setPermission(response);

  expect(await nativeLocation.getPermission()).toBe(expected);
});

test('the current position is a fresh fix of high accuracy, with no system dialog', async () => {
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue(fix);

  expect(await nativeLocation.getCurrentPosition()).toEqual(expectedPosition);
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
  });
});

test('the recent position is the last known one when there is one', async () => {
  jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(fix);

  expect(await nativeLocation.getRecentPosition()).toEqual(expectedPosition);
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('the recent position is a new fix when none is known', async () => {
  jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(null);
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue(fix);

  expect(await nativeLocation.getRecentPosition()).toEqual(expectedPosition);
});

test('no fix within 15 s is a timeout', async () => {
  jest.useFakeTimers();
  jest.mocked(Location.getCurrentPositionAsync).mockReturnValue(new Promise(() => {}));

  const outcome = nativeLocation.getCurrentPosition().catch((error) => error);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await outcome).toMatchObject({ code: 'timeout' });
});

test('location services that are off make the position unavailable', async () => {
  jest.mocked(Location.getCurrentPositionAsync).mockRejectedValue(new Error('Services disabled'));

  await expect(nativeLocation.getCurrentPosition()).rejects.toMatchObject({ code: 'unavailable' });
});

test('no position is read without permission', async () => {
  setPermission({ granted: false, canAskAgain: false });

  await expect(nativeLocation.getCurrentPosition()).rejects.toMatchObject({ code: 'denied' });
});
