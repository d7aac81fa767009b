import { TIME_NAMES } from '../../utils/prayerTimes.js';

// The path is a diagram: every day has the same shape, and time runs evenly between its six points.
// A position is a fraction of its width.

export const ARC_HEIGHT = 116;
export const HORIZON_Y = 84;

const DAY_HEIGHT = 68;
const NIGHT_DEPTH = 24;
const SUNRISE_POSITION = 0.17;
const MAGHRIB_POSITION = 1 - SUNRISE_POSITION;
const FAJR_POSITION = 0.06;
const ISHA_POSITION = 1 - FAJR_POSITION;
const SEGMENT_COUNT = 100;

export function computeY(position) {
  const phase = (Math.PI * (position - SUNRISE_POSITION)) / (MAGHRIB_POSITION - SUNRISE_POSITION);
  const height = DAY_HEIGHT * Math.sin(phase);
  return HORIZON_Y - (height >= 0 ? height : NIGHT_DEPTH * Math.tanh(height / NIGHT_DEPTH));
}

export function createPathData(width) {
  const points = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
    const position = index / SEGMENT_COUNT;
    return `${(position * width).toFixed(1)} ${computeY(position).toFixed(1)}`;
  });
  return `M${points.join('L')}`;
}

/** Returns the positions of the six times, in the order of TIME_NAMES. */
export function listTimePositions({ dhuhr, asr, maghrib }) {
  const asrPosition = 0.5 + ((MAGHRIB_POSITION - 0.5) * (asr - dhuhr)) / (maghrib - dhuhr);
  return [FAJR_POSITION, SUNRISE_POSITION, 0.5, asrPosition, MAGHRIB_POSITION, ISHA_POSITION];
}

/** Returns the position of the sun at `now`, or null before Fajr and from Isha on. */
export function computeSunPosition(times, now) {
  const endIndex = TIME_NAMES.findIndex((name) => times[name] > now);
  if (endIndex < 1) return null;
  const [startTime, endTime] = [times[TIME_NAMES[endIndex - 1]], times[TIME_NAMES[endIndex]]];
  const [start, end] = listTimePositions(times).slice(endIndex - 1);
  return start + ((end - start) * (now - startTime)) / (endTime - startTime);
}
