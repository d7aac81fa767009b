import FakeProviderButton from './FakeProviderButton.js';

/** `credentials` has an entry for each provider of the phone: what it returns, or null to cancel. */
export function createFakeIdentity({ credentials = {}, isFailing = false } = {}) {
  return {
    ProviderButton: FakeProviderButton,
    listProviders: async () => Object.keys(credentials),
    async requestCredential(provider) {
      if (isFailing) throw new Error(`Sign-in with ${provider} failed`);
      return credentials[provider];
    },
  };
}
