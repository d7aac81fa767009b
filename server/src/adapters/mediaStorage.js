export function createMediaStorage() {
  return {};
}
