import { normalizeBarcode } from '../../../domain/barcode.js';

export const OUT_OF_VIEW_MILLISECONDS = 2500;
const MIN_INTERVAL_MILLISECONDS = 500;

/**
 * The camera reports a barcode many times a second. The filter accepts it once, and again only
 * after it has been out of view. Times are in milliseconds.
 */
export function createBarcodeFilter() {
  let lastBarcode = null;
  let lastSeenTime = 0;
  let acceptedTime = -Infinity;

  return {
    acceptReading(digits, time, { isBusy }) {
      const barcode = normalizeBarcode(digits);
      if (!barcode) return false;
      const isHeld = barcode === lastBarcode && time - lastSeenTime < OUT_OF_VIEW_MILLISECONDS;
      if (isHeld) lastSeenTime = time;
      // A second barcode can arrive before the screen has rendered the request as busy.
      if (isHeld || isBusy || time - acceptedTime < MIN_INTERVAL_MILLISECONDS) return false;
      lastBarcode = barcode;
      lastSeenTime = time;
      acceptedTime = time;
      return true;
    },

    /** Call when the camera starts: the time for which it was off does not count as out of view. */
    resume(time) {
      lastSeenTime = time;
      acceptedTime = -Infinity;
    },
  };
}
