import {
  deleteUnsentReports,
  getCrashlytics,
  recordError,
  setCrashlyticsCollectionEnabled,
} from '@react-native-firebase/crashlytics';
import { buildSettings } from './buildSettings.js';

let crashlytics = null;
let isEnabled = false;

/** Keeps the type and stack frames. A message can quote user content, a position or a token. */
function redactError(error) {
  const { name = 'Error', message = '', stack = '' } = error instanceof Error ? error : {};
  const frames = stack.replace(message, '').match(/^\s+at .+$/gm) ?? [];
  return Object.assign(new Error(name), { stack: [name, ...frames].join('\n') });
}

function startCrashlytics() {
  const handleWithoutReport = ErrorUtils.getGlobalHandler();
  // This installs Crashlytics' global handler, which would report the message.
  const instance = getCrashlytics();
  const handleWithReport = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    (isEnabled ? handleWithReport : handleWithoutReport)(redactError(error), isFatal),
  );
  return instance;
}

/**
 * Reports crashes, once `setEnabled(true)` has been called in a build with Firebase files. The
 * native SDK follows a change of the switch from the next launch.
 */
export const crashReporter = {
  async setEnabled(value) {
    if (!buildSettings.hasFirebase) return;
    isEnabled = value;
    try {
      crashlytics ??= startCrashlytics();
      await setCrashlyticsCollectionEnabled(crashlytics, value);
      // The SDK keeps recording while it is off, and would send those reports when turned on.
      if (!value) await deleteUnsentReports(crashlytics);
    } catch (error) {
      console.warn(`Crashlytics is unavailable: ${error.message}`);
    }
  },

  recordError(error) {
    if (crashlytics && isEnabled) recordError(crashlytics, redactError(error));
  },
};
