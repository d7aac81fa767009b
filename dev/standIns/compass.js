import { createEmitter } from './createEmitter.js';

/** `reading` is `{ heading, isAccurate }`, or null for no compass. A silent one never reports. */
export function createFakeCompass({ reading = null, isSilent = false } = {}) {
  const readings = createEmitter();
  return {
    emitReading: readings.emit,
    subscribe(listener) {
      if (!isSilent) listener(reading);
      return readings.subscribe(listener);
    },
  };
}
