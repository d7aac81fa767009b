export function createFakeCompass() {
  return {};
}
