import NetInfo from '@react-native-community/netinfo';
import * as Haptics from 'expo-haptics';
import * as SecureStore from 'expo-secure-store';
import { AppState, Linking } from 'react-native';
import { haptics } from '../../src/platform/haptics.js';
import { links } from '../../src/platform/links.js';
import { network } from '../../src/platform/network.js';
import { secureStorage } from '../../src/platform/secureStorage.js';
import { storage } from '../../src/platform/storage.js';
import { system } from '../../src/platform/system.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this device',
  setItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
}));

function getLastListener(addEventListener) {
  return addEventListener.mock.lastCall.at(-1);
}

it.each([
  [true, true],
  [false, false],
  [null, true],
])('network reports isConnected %s as %s', (isConnected, expectedValue) => {
  const listener = jest.fn();
  network.subscribe(listener);
  getLastListener(NetInfo.addEventListener)({ isConnected });
  expect(listener).toHaveBeenCalledWith(expectedValue);
});

it('storage returns what was saved', async () => {
  await storage.setItem('settings', '{}');
  expect(await storage.getItem('settings')).toBe('{}');
});

it('secureStorage keeps the session on this device only', async () => {
  await secureStorage.setItem('session', '{}');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', '{}', {
    keychainAccessible: 'this device',
  });
});

it('secureStorage passes a keychain failure on', async () => {
  SecureStore.getItemAsync.mockRejectedValue(new Error('Could not decrypt'));
  await expect(secureStorage.getItem('session')).rejects.toThrow('Could not decrypt');
});

it('haptics resolve on a phone without a vibrator', async () => {
  Haptics.selectionAsync.mockRejectedValue(new Error('Unavailable'));
  await expect(haptics.tick()).resolves.toBeUndefined();
});

it('system.openUrl resolves to true when an app opens the URL', async () => {
  Linking.openURL.mockResolvedValue(true);
  expect(await system.openUrl('tel:1')).toBe(true);
});

it('system.openUrl resolves to false when no app takes the URL', async () => {
  Linking.openURL.mockRejectedValue(new Error('No activity found'));
  expect(await system.openUrl('tel:1')).toBe(false);
});

it('system reports only the return to the foreground', () => {
  const listener = jest.fn();
  system.subscribeToForeground(listener);
  ['background', 'inactive', 'active'].forEach(getLastListener(AppState.addEventListener));
  expect(listener).toHaveBeenCalledTimes(1);
});

it('links pass on a URL that arrives while the app runs', () => {
  const listener = jest.fn();
  links.subscribe(listener);
  getLastListener(Linking.addEventListener)({ url: 'mahalla://place/1' });
  expect(listener).toHaveBeenCalledWith('mahalla://place/1');
});
