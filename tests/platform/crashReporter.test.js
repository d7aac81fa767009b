jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => ({})),
  setCrashlyticsCollectionEnabled: jest.fn(),
  deleteUnsentReports: jest.fn(),
  recordError: jest.fn(),
}));
jest.mock('../../src/platform/buildSettings.js', () => ({ buildSettings: { hasFirebase: true } }));

const PRIVATE_ERROR = new TypeError('member@mahalla.example\n    at 52.374, 4.890');

let firebase;
let crashReporter;
let globalHandler;

// The adapter keeps its Crashlytics instance, so each test loads it anew.
beforeEach(() => {
  jest.resetModules();
  globalHandler = jest.fn();
  global.ErrorUtils = {
    getGlobalHandler: () => globalHandler,
    setGlobalHandler(handler) {
      globalHandler = handler;
    },
  };
  firebase = require('@react-native-firebase/crashlytics');
  ({ crashReporter } = require('../../src/platform/crashReporter.js'));
});

/** Makes getCrashlytics install a global handler, as the library does, and returns that handler. */
function stubCrashlyticsHandler() {
  const handler = jest.fn();
  firebase.getCrashlytics.mockImplementation(() => {
    globalHandler = handler;
    return {};
  });
  return handler;
}

it('does not touch Firebase in a build without its files', async () => {
  require('../../src/platform/buildSettings.js').buildSettings.hasFirebase = false;
  await crashReporter.setEnabled(true);
  crashReporter.recordError(PRIVATE_ERROR);
  expect(firebase.getCrashlytics).not.toHaveBeenCalled();
  expect(firebase.recordError).not.toHaveBeenCalled();
});

it('reports the type and stack frames of an error without its message', async () => {
  await crashReporter.setEnabled(true);
  crashReporter.recordError(PRIVATE_ERROR);
  const [, { message, stack }] = firebase.recordError.mock.lastCall;
  expect(message).toBe('TypeError');
  expect(stack).toContain('crashReporter.test.js');
  expect(stack).not.toMatch(/member@|52\.374/);
});

it('removes the message of an uncaught error before Crashlytics sees it', async () => {
  const crashlyticsHandler = stubCrashlyticsHandler();
  await crashReporter.setEnabled(true);
  globalHandler(PRIVATE_ERROR, true);
  expect(crashlyticsHandler).toHaveBeenCalledWith(new Error('TypeError'), true);
});

it('reports nothing and deletes unsent reports once it is turned off', async () => {
  const crashlyticsHandler = stubCrashlyticsHandler();
  await crashReporter.setEnabled(true);
  await crashReporter.setEnabled(false);
  crashReporter.recordError(PRIVATE_ERROR);
  globalHandler(PRIVATE_ERROR, true);
  expect(firebase.setCrashlyticsCollectionEnabled).toHaveBeenLastCalledWith({}, false);
  expect(firebase.deleteUnsentReports).toHaveBeenCalled();
  expect(firebase.recordError).not.toHaveBeenCalled();
  expect(crashlyticsHandler).not.toHaveBeenCalled();
});

it('carries on when Firebase fails to start', async () => {
  const consoleWarn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  firebase.getCrashlytics.mockImplementation(() => {
    throw new Error('No Firebase App');
  });
  await crashReporter.setEnabled(true);
  crashReporter.recordError(PRIVATE_ERROR);
  expect(consoleWarn).toHaveBeenCalledWith('Crashlytics is unavailable: No Firebase App');
  consoleWarn.mockRestore();
});
