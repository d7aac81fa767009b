import { addDays, getWeekdayIndex } from '../../domain/calendarDate.js';
import { FRIDAY_INDEX } from '../../domain/mosqueTimes.js';
import { isRamadan } from './hijriDate.js';
import { computePrayerTimes, PRAYERS } from './prayerTimes.js';

/**
 * One prayer of one day. An Isha after midnight keeps the `date` of the evening before.
 *
 * @typedef {{ prayer: string, date: string, time: Date }} PrayerEvent
 */

// Yesterday's Isha can be still to come, and the phone's time zone can be a day from solar time.
const SURROUNDING_DAY_COUNT = 2;

/** @returns {PrayerEvent[]} the five prayers of `dayCount` days from `startDate`, in time order */
export function listPrayerEvents({ lat, lng }, settings, startDate, dayCount) {
  return Array.from({ length: dayCount }, (_, dayIndex) => addDays(startDate, dayIndex))
    .flatMap((date) => {
      const times = computePrayerTimes({ lat, lng, date, ...settings });
      return PRAYERS.map((prayer) => ({ prayer, date, time: times[prayer] }));
    })
    .sort((first, second) => first.time - second.time);
}

/** Returns events that include the previous and the next prayer of every moment of `date`. */
export function listSurroundingEvents(position, settings, date) {
  const startDate = addDays(date, -SURROUNDING_DAY_COUNT);
  return listPrayerEvents(position, settings, startDate, 2 * SURROUNDING_DAY_COUNT + 1);
}

export function findNextEventIndex(events, now) {
  return events.findIndex((event) => event.time > now);
}

export function isFriday(date) {
  return getWeekdayIndex(date) === FRIDAY_INDEX;
}

/** Fajr ends suhoor and Maghrib is iftar. */
export function isFastingPrayer(prayer) {
  return prayer === 'fajr' || prayer === 'maghrib';
}

/** Returns the coming Fajr or Maghrib if its day is in Ramadan. */
export function findFastingEvent(upcomingEvents, hijriCorrection) {
  const event = upcomingEvents.find(({ prayer }) => isFastingPrayer(prayer));
  return event && isRamadan(event.date, hijriCorrection) ? event : null;
}
