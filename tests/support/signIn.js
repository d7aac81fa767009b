import { screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '../../src/navigation/navigationRef.js';
import { pressText, typeText } from './userActions.js';

const NAME_LABEL = 'Display name';

export function isSignInOpen() {
  return navigationRef.getCurrentRoute().name === 'SignIn';
}

/** Requests a mail on the open Sign-in screen and returns its `code` and `link`. */
export async function requestMail(backend, email) {
  await typeText('E-mail address', email);
  await pressText('Send me a link');
  await screen.findByText('Check your mail');
  return backend.readMailedCode(email);
}

export async function enterCode(code) {
  await typeText('Code from the mail', code);
  await pressText('Confirm and sign in');
}

export async function completeRegistration(displayName) {
  await typeText(NAME_LABEL, displayName);
  await pressText('I agree to the terms and the privacy notice');
  await pressText('Create account');
}

/**
 * Signs in on the open Sign-in screen, in English, with the code that arrives over SMTP. An address
 * without an account registers as `displayName`. Resolves once the screen has closed.
 */
export async function signInByEmail(backend, email, { displayName = 'New member' } = {}) {
  const { code } = await requestMail(backend, email);
  await enterCode(code);
  await waitFor(() => expect(!isSignInOpen() || screen.queryByLabelText(NAME_LABEL)).toBeTruthy());
  if (isSignInOpen()) await completeRegistration(displayName);
  await waitFor(() => expect(isSignInOpen()).toBe(false));
}
