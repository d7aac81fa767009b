export function createMailer() {
  return {};
}
