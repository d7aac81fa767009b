import { createPersistedStore } from './createStore.js';

// The address to which this phone had a sign-in link sent. It is saved because the system may end
// the app while the user reads the mail.
export const useSignInRequestStore = createPersistedStore(
  { email: null },
  { name: 'signInRequest', version: 1, isSecret: true, isMemberData: true },
);
