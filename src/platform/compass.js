import * as Location from 'expo-location';
import { Platform } from 'react-native';

// Accuracy runs from 0 to 3. Level 2 is up to 35° off on iOS, and a usable "medium" on Android.
const MINIMUM_ACCURACY = Platform.OS === 'ios' ? 3 : 2;
// Reported until there is a position fix. Magnetic north is no substitute: it is 3° to 5° off here.
const UNKNOWN_HEADING = -1;

function toReading({ trueHeading, accuracy }) {
  if (trueHeading === UNKNOWN_HEADING) return null;
  return { heading: (trueHeading + 360) % 360, isAccurate: accuracy >= MINIMUM_ACCURACY };
}

/** Resolves to the subscription, or to null when there can be no readings. */
async function startWatching(listener) {
  // Without location permission Android never emits and iOS throws.
  const { granted } = await Location.getForegroundPermissionsAsync();
  if (!granted) return null;
  return Location.watchHeadingAsync(
    (heading) => listener(toReading(heading)),
    () => listener(null),
  );
}

export const compass = {
  /**
   * Calls `listener` with `{ heading, isAccurate }`, in degrees from true north, or with null when
   * there is no heading. An Android phone without a compass never calls it. Never prompts.
   */
  subscribe(listener) {
    let isActive = true;
    const emitReading = (reading) => isActive && listener(reading);
    const started = startWatching(emitReading).catch(() => null);
    started.then((subscription) => subscription ?? emitReading(null));
    return () => {
      isActive = false;
      started.then((subscription) => subscription?.remove());
    };
  },
};
