import { MINUTES_PER_DAY, parseClockTime } from './clockTime.js';

export const IQAMA_PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'];

/** The times of one day in their order, for each kind of timetable. A Friday may add `jumuah`. */
export const TIME_NAMES_BY_KIND = {
  start: ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'],
  iqama: IQAMA_PRAYERS,
};

export const TIMETABLE_KINDS = Object.keys(TIME_NAMES_BY_KIND);
export const FRIDAY_INDEX = 4;

/** How long before a timetable ends its mosque is told so. */
export const TIMETABLE_NOTICE_DAY_COUNT = 14;

export const TIMETABLE_LIMITS = {
  fileBytes: 1024 * 1024,
  expandedBytes: 8 * 1024 * 1024,
  sheetCount: 24,
  rowCount: 2000,
  columnCount: 78,
  dayCount: 731,
  yearsFromToday: 10,
  iqamaMinutesAfter: 120,
};

// The hours in which each time can fall in the covered countries, with room for a table that is an
// hour off. Each range is shorter than 12 hours, so it holds one reading of a 12-hour time.
const HOUR_RANGES = {
  fajr: [0, 10],
  sunrise: [3, 11],
  dhuhr: [10.5, 16.5],
  jumuah: [10.5, 17.5],
  asr: [12, 21],
  maghrib: [14, 23.99],
  isha: [15.5, 27],
};

/** Returns the minutes since the day's midnight. Isha at '00:15' falls after it and gives 1455. */
export function toDayMinutes(name, clockTime) {
  const minutes = parseClockTime(clockTime);
  return name === 'isha' && minutes < MINUTES_PER_DAY / 2 ? minutes + MINUTES_PER_DAY : minutes;
}

export function isPossibleTime(name, clockTime) {
  const [firstHour, lastHour] = HOUR_RANGES[name];
  const hours = toDayMinutes(name, clockTime) / 60;
  return firstHour <= hours && hours <= lastHour;
}

/**
 * Returns the first fault in a day's `times`, or null: `{ prayer }` for a time at an impossible
 * hour, and `{ prayer, previousPrayer }` for one that does not follow the time before it.
 */
export function findTimeFault(times, kind) {
  const names = TIME_NAMES_BY_KIND[kind].filter((name) => times[name]);
  // A congregation may combine two prayers, which then share an iqama time.
  const minimumGap = kind === 'iqama' ? 0 : 1;
  for (const [index, prayer] of names.entries()) {
    if (!isPossibleTime(prayer, times[prayer])) return { prayer };
    const previousPrayer = names[index - 1];
    if (!previousPrayer) continue;
    const gap =
      toDayMinutes(prayer, times[prayer]) - toDayMinutes(previousPrayer, times[previousPrayer]);
    if (gap < minimumGap) return { prayer, previousPrayer };
  }
  return times.jumuah && !isPossibleTime('jumuah', times.jumuah) ? { prayer: 'jumuah' } : null;
}

/** Returns the first prayer whose iqama is before its start, or undefined. */
export function findEarlyIqama(startTimes, iqamaTimes) {
  return IQAMA_PRAYERS.find(
    (prayer) =>
      startTimes[prayer] &&
      iqamaTimes[prayer] &&
      toDayMinutes(prayer, iqamaTimes[prayer]) < toDayMinutes(prayer, startTimes[prayer]),
  );
}
