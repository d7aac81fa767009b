import { createFakeCamera } from './camera.js';
import { createFakeClock } from './clock.js';
import { createFakeCompass } from './compass.js';
import { createFakeCrashReporter } from './crashReporter.js';
import FakeDatePicker from './FakeDatePicker.js';
import FakePlaceMap from './FakePlaceMap.js';
import { createFakeFiles } from './files.js';
import { createFakeHaptics } from './haptics.js';
import { createFakeIdentity } from './identity.js';
import { createFakeLocation } from './location.js';
import { createFakeNetwork } from './network.js';
import { createFakeNotifier } from './notifier.js';
import { createFakeDocumentPicker, createFakeImagePicker } from './pickers.js';
import { createMemoryStorage } from './storage.js';
import { createFakeSystem } from './system.js';

/** Returns a stand-in for every adapter. `options[name]` is JSON that configures the one of that name. */
export function createStandIns(options) {
  return {
    apiUrl: options.apiUrl,
    camera: createFakeCamera(options.camera),
    clock: createFakeClock(options.clock),
    compass: createFakeCompass(options.compass),
    crashReporter: createFakeCrashReporter(options.crashReporter),
    DatePicker: FakeDatePicker,
    documentPicker: createFakeDocumentPicker(options.documentPicker),
    files: createFakeFiles(options.files),
    haptics: createFakeHaptics(),
    identity: createFakeIdentity(options.identity),
    imagePicker: createFakeImagePicker(options.imagePicker),
    location: createFakeLocation(options.location),
    network: createFakeNetwork(options.network),
    notifier: createFakeNotifier(options.notifier),
    PlaceMap: FakePlaceMap,
    secureStorage: createMemoryStorage(options.secureStorage),
    storage: createMemoryStorage(options.storage),
    system: createFakeSystem(options.system),
  };
}
