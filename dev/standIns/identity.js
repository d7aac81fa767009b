export function createFakeIdentity() {
  return {};
}
