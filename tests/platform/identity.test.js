import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { isAvailableAsync, signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';
import { buildSettings } from '../../src/platform/buildSettings.js';
import { identity } from '../../src/platform/identity.js';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  isAvailableAsync: jest.fn(),
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  randomUUID: () => 'random-nonce',
  digestStringAsync: async (algorithm, text) => `${algorithm}(${text})`,
}));
jest.mock('../../src/platform/buildSettings.js', () => ({ buildSettings: {} }));

beforeEach(() => {
  jest.resetAllMocks();
  Object.assign(buildSettings, { googleWebClientId: 'web-id', googleIosClientId: 'ios-id' });
});

describe('listProviders', () => {
  it('lists Apple where it is available and Google where it is configured', async () => {
    isAvailableAsync.mockResolvedValue(true);
    expect(await identity.listProviders()).toEqual(['apple', 'google']);
  });

  it('lists neither otherwise', async () => {
    buildSettings.googleWebClientId = undefined;
    expect(await identity.listProviders()).toEqual([]);
  });

  it('needs the iOS client id only on iOS', async () => {
    buildSettings.googleIosClientId = undefined;
    expect(await identity.listProviders()).toEqual(Platform.OS === 'ios' ? [] : ['google']);
  });
});

describe('Apple', () => {
  it('gets the hash of the nonce, and the server the nonce itself', async () => {
    signInAsync.mockResolvedValue({ identityToken: 'token', authorizationCode: 'code' });
    expect(await identity.requestCredential('apple')).toEqual({
      identityToken: 'token',
      authorizationCode: 'code',
      nonce: 'random-nonce',
    });
    expect(signInAsync.mock.lastCall[0].nonce).toBe('SHA-256(random-nonce)');
  });

  it('resolves to null when the user cancels', async () => {
    signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });
    expect(await identity.requestCredential('apple')).toBeNull();
  });

  it('rejects when the request fails', async () => {
    signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_FAILED' });
    await expect(identity.requestCredential('apple')).rejects.toEqual({
      code: 'ERR_REQUEST_FAILED',
    });
  });
});

describe('Google', () => {
  it('returns the token and leaves no account in the SDK', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'token' } });
    expect(await identity.requestCredential('google')).toEqual({ identityToken: 'token' });
    expect(GoogleSignin.signOut).toHaveBeenCalled();
  });

  it('resolves to null when the user cancels', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });
    expect(await identity.requestCredential('google')).toBeNull();
  });

  it('rejects without Play services', async () => {
    GoogleSignin.hasPlayServices.mockRejectedValue(new Error('Play services not available'));
    await expect(identity.requestCredential('google')).rejects.toThrow('Play services');
  });
});
