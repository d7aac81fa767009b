import { addDays } from '../../../domain/calendarDate.js';
import { MINUTES_PER_DAY } from '../../../domain/clockTime.js';
import { resolveSchedule } from '../../../domain/mosqueSchedule.js';
import { TIME_NAMES_BY_KIND } from '../../../domain/mosqueTimes.js';
import { getLocalTime } from '../../../domain/timeZones.js';
import { computePrayerTimes } from '../../utils/prayerTimes.js';

/** Returns the calculated clock times of `date` in the mosque's time zone. */
export function computeClockTimes({ lat, lng, timeZone }, date, settings) {
  const instants = computePrayerTimes({ lat, lng, date, ...settings });
  return Object.fromEntries(
    TIME_NAMES_BY_KIND.start.map((name) => [name, getLocalTime(instants[name], timeZone).time]),
  );
}

/** Returns the schedules of the day before `today`, of `today` and of the day after. */
export function resolveSurroundingSchedules(place, today, settings) {
  return [-1, 0, 1].map((dayOffset) => {
    const date = addDays(today, dayOffset);
    const schedule = resolveSchedule(place, date, computeClockTimes(place, date, settings));
    return schedule.map((entry) => ({ ...entry, dayOffset }));
  });
}

/** A prayer stays the next one until its iqama, since that is when a visitor has to be there. */
export function findNextEntry(schedules, minuteOfDay) {
  return schedules
    .flat()
    .find(
      ({ start, iqama, dayOffset }) =>
        (iqama?.minutes ?? start.minutes) + dayOffset * MINUTES_PER_DAY > minuteOfDay,
    );
}
