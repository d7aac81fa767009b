import { getLocalTime } from '../../../domain/timeZones.js';

export const AMSTERDAM = { lat: 52.374, lng: 4.89, timeZone: 'Europe/Amsterdam' };

/** Returns the times as 'HH:mm' in Central European time, by name. */
export function formatTimes(times) {
  return Object.fromEntries(
    Object.entries(times).map(([name, time]) => [
      name,
      getLocalTime(time, AMSTERDAM.timeZone).time,
    ]),
  );
}

export function countMinutesBetween(startTime, endTime) {
  return (endTime - startTime) / 60_000;
}
