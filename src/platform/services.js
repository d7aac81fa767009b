import { camera } from './camera.js';
import { compass } from './compass.js';
import DatePicker from './DatePicker.js';
import { documentPicker } from './documentPicker.js';
import { files } from './files.js';
import { haptics } from './haptics.js';
import { imagePicker } from './imagePicker.js';
import { links } from './links.js';
import { location } from './location.js';
import { network } from './network.js';
import { notifier } from './notifier.js';
import PlaceMap from './PlaceMap.js';
import { secureStorage } from './secureStorage.js';
import { storage } from './storage.js';
import { system } from './system.js';

/**
 * The adapters that need only Expo's own native modules. index.js adds `apiUrl`, and `identity`
 * and `crashReporter`, which need a build of the app.
 */
export const deviceServices = {
  clock: { now: () => new Date() },
  camera,
  compass,
  DatePicker,
  documentPicker,
  files,
  haptics,
  imagePicker,
  links,
  location,
  network,
  notifier,
  PlaceMap,
  secureStorage,
  storage,
  system,
};
