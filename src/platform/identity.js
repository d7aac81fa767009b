import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { AppleAuthenticationScope, isAvailableAsync, signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { buildSettings } from './buildSettings.js';
import ProviderButton from './ProviderButton.js';

async function requestAppleCredential() {
  const nonce = randomUUID();
  try {
    const { identityToken, authorizationCode } = await signInAsync({
      // The real name is not requested: members choose the name that others see.
      requestedScopes: [AppleAuthenticationScope.EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    });
    return { identityToken, authorizationCode, nonce };
  } catch (error) {
    if (error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

async function requestGoogleCredential() {
  // The web client's id becomes the token's audience, which the server checks.
  GoogleSignin.configure({
    webClientId: buildSettings.googleWebClientId,
    iosClientId: buildSettings.googleIosClientId,
  });
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return null;
  // The SDK then keeps nothing of the member, and offers the choice of account next time.
  await GoogleSignin.signOut();
  return { identityToken: response.data.idToken };
}

function isGoogleConfigured() {
  const { googleWebClientId, googleIosClientId } = buildSettings;
  return Boolean(googleWebClientId && (Platform.OS === 'android' || googleIosClientId));
}

export const identity = {
  ProviderButton,

  /** Resolves to the providers that this phone and build support. */
  async listProviders() {
    return [(await isAvailableAsync()) && 'apple', isGoogleConfigured() && 'google'].filter(
      Boolean,
    );
  },

  /** Resolves to the body of POST /auth/sessions/{provider}, or to null when the user cancels. */
  requestCredential(provider) {
    return provider === 'apple' ? requestAppleCredential() : requestGoogleCredential();
  },
};
