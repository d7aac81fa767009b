export function createIdentityProviders() {
  return {};
}
