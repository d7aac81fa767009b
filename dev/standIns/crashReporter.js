export function createFakeCrashReporter() {
  return {};
}
