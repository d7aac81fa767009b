import * as Location from 'expo-location';
import { location } from '../../src/platform/location.js';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const FIX = { coords: { latitude: 52.374, longitude: 4.89 } };

beforeEach(() => Location.getLastKnownPositionAsync.mockResolvedValue(null));
afterEach(() => jest.useRealTimers());

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reports the permission %j as %s', async (permission, expectedStatus) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(permission);
  expect([await location.getPermissionStatus(), await location.requestPermission()]).toEqual([
    expectedStatus,
    expectedStatus,
  ]);
});

it('uses a recent position without waiting for a fix', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(FIX);
  expect(await location.getPosition()).toEqual({ lat: 52.374, lng: 4.89 });
});

it('asks for a fix when there is no recent position', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(FIX);
  expect(await location.getPosition()).toEqual({ lat: 52.374, lng: 4.89 });
});

it('returns null when location services are off', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  expect(await location.getPosition()).toBeNull();
});

it('returns null when no fix arrives in 10 s', async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const position = location.getPosition();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await position).toBeNull();
});
