export function createFakeCrashReporter() {
  const crashReporter = {
    isEnabled: false,
    errors: [],
    async setEnabled(isEnabled) {
      crashReporter.isEnabled = isEnabled;
    },
    recordError(error) {
      if (crashReporter.isEnabled) crashReporter.errors.push(error);
    },
  };
  return crashReporter;
}
