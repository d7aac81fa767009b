import { countDaysBetween } from '../../../domain/calendarDate.js';
import { formatClockTime } from '../../../domain/clockTime.js';
import { findTimeFault, TIME_NAMES_BY_KIND, toDayMinutes } from '../../../domain/mosqueTimes.js';
import { getLocalTime } from '../../../domain/timeZones.js';
import { computeSunMinutes, getExpectedRanges } from './sunRanges.js';

const WARNING_TYPES = ['hour_early', 'hour_late', 'other_location', 'unusual_time'];
// No method changes these, so they identify the location and the date.
const SOLAR_TIME_NAMES = ['sunrise', 'dhuhr', 'maghrib'];
const SPIKE_MINUTES = 8;
const MAXIMUM_OTHER_LOCATION_SHARE = 0.25;
const PRECAUTION_MINUTES = 8;
const MINIMUM_PATTERN_DAY_COUNT = 7;
const HOUR_MINUTES = 60;

function shiftDay(day, kind, shiftMinutes) {
  if (shiftMinutes === 0) return day;
  const shiftedTimes = TIME_NAMES_BY_KIND[kind]
    .filter((name) => day[name])
    .map((name) => [name, formatClockTime(toDayMinutes(name, day[name]) + shiftMinutes)]);
  return { ...day, ...Object.fromEntries(shiftedTimes) };
}

function listOutliers(day, ranges, toleranceMinutes = 0) {
  return Object.keys(ranges).filter((name) => {
    if (!day[name]) return false;
    const minutes = toDayMinutes(name, day[name]);
    const [earliest, latest] = ranges[name];
    return minutes < earliest - toleranceMinutes || minutes > latest + toleranceMinutes;
  });
}

/** Returns the minutes that correct a daylight-saving mistake in `day`: 60, -60 or 0. */
function findShiftMinutes({ day, kind, ranges, isSummerTime }) {
  // A Dhuhr iqama is a round time of the mosque's choice, but a Maghrib iqama follows the sun.
  const anchor = kind === 'start' ? 'dhuhr' : 'maghrib';
  if (!listOutliers(day, ranges).includes(anchor)) return 0;
  // A table can lack summer time only in summer, but can have an hour too many all year.
  const shifts = isSummerTime ? [HOUR_MINUTES, -HOUR_MINUTES] : [-HOUR_MINUTES];
  const isCorrection = (shiftMinutes) => {
    const shifted = shiftDay(day, kind, shiftMinutes);
    return (
      !listOutliers(shifted, ranges).includes(anchor) &&
      !listOutliers(shifted, ranges, 15).some((name) => SOLAR_TIME_NAMES.includes(name)) &&
      !findTimeFault(shifted, kind)
    );
  };
  return shifts.find(isCorrection) ?? 0;
}

function getWinterOffset({ timeZone }, date) {
  const winterNoon = new Date(`${date.slice(0, 4)}-01-01T12:00Z`);
  return getLocalTime(winterNoon, timeZone).minuteOfDay - 12 * HOUR_MINUTES;
}

function createReferences(days, place, kind) {
  const winterOffset = days.length > 0 ? getWinterOffset(place, days[0].date) : 0;
  return days.map((day) => {
    const sun = computeSunMinutes(place, day.date);
    const ranges = getExpectedRanges(sun, kind);
    return { day, kind, sun, ranges, isSummerTime: sun.utcOffset > winterOffset };
  });
}

function inspectDay({ day, kind, sun, ranges }, shiftMinutes) {
  const correctedDay = shiftDay(day, kind, shiftMinutes);
  const outliers = listOutliers(correctedDay, ranges);
  const isOtherLocation = outliers.some((name) => SOLAR_TIME_NAMES.includes(name));
  return { correctedDay, shiftMinutes, outliers, isOtherLocation, sun };
}

/** Another city's table is an hour off in some season by chance, and no correction repairs it. */
function inspectDays(days, place, kind) {
  const references = createReferences(days, place, kind);
  const shifted = references.map((reference) => inspectDay(reference, findShiftMinutes(reference)));
  const otherLocationCount = shifted.filter((inspection) => inspection.isOtherLocation).length;
  if (otherLocationCount <= days.length * MAXIMUM_OTHER_LOCATION_SHARE) return shifted;
  return references.map((reference) => inspectDay(reference, 0));
}

/** Start times move gradually, so one that stands out from both its neighbours is a typing error. */
function listSpikes(inspections, index) {
  const neighbourhood = inspections.slice(Math.max(0, index - 1), index + 2);
  const dates = neighbourhood.map(({ correctedDay }) => correctedDay.date);
  if (dates.length < 3 || countDaysBetween(dates[0], dates[2]) !== 2) return [];
  return TIME_NAMES_BY_KIND.start.filter((name) => {
    if (!neighbourhood.every(({ correctedDay }) => correctedDay[name])) return false;
    const [before, minutes, after] = neighbourhood.map(
      ({ correctedDay, sun }) => toDayMinutes(name, correctedDay[name]) - sun.utcOffset,
    );
    return (
      minutes > Math.max(before, after) + SPIKE_MINUTES ||
      minutes < Math.min(before, after) - SPIKE_MINUTES
    );
  });
}

/** Iqama times that leave no time after the start of Dhuhr and Asr, day after day, are starts. */
function resemblesStartTimes(inspections) {
  const isAtStart = ({ correctedDay, sun }) => {
    const isNear = (name, minutes) =>
      correctedDay[name] &&
      Math.abs(toDayMinutes(name, correctedDay[name]) - minutes) <= PRECAUTION_MINUTES;
    return isNear('dhuhr', sun.noon) && (isNear('asr', sun.earlyAsr) || isNear('asr', sun.lateAsr));
  };
  return inspections.length >= MINIMUM_PATTERN_DAY_COUNT && inspections.every(isAtStart);
}

/** Returns the names of the affected times for each type of warning that one day has. */
function classifyDay({ shiftMinutes, outliers, isOtherLocation }, unusualNames) {
  const prayers = [...outliers, ...unusualNames];
  return {
    ...(shiftMinutes > 0 && { hour_early: [] }),
    ...(shiftMinutes < 0 && { hour_late: [] }),
    ...(prayers.length > 0 && { [isOtherLocation ? 'other_location' : 'unusual_time']: prayers }),
  };
}

function summarizeWarning(type, days, findings) {
  const dateRanges = [];
  days.forEach(({ date }, index) => {
    if (!findings[index][type]) return;
    if (findings[index - 1]?.[type]) dateRanges.at(-1).lastDate = date;
    else dateRanges.push({ firstDate: date, lastDate: date });
  });
  const prayerLists = findings.map((finding) => finding[type]).filter(Boolean);
  const prayers = [...TIME_NAMES_BY_KIND.start, 'jumuah'].filter((name) =>
    prayerLists.some((list) => list.includes(name)),
  );
  return { type, dayCount: prayerLists.length, dateRanges, prayers };
}

/**
 * Compares ascending `days` with the sun at `place`. Returns `warnings`, and `correctedDays`,
 * which is null unless a daylight-saving correction applies.
 */
export function checkTimetable(days, place, kind) {
  const inspections = inspectDays(days, place, kind);
  const mistakenIqamas =
    kind === 'iqama' && resemblesStartTimes(inspections) ? ['dhuhr', 'asr'] : [];
  const findings = inspections.map((inspection, index) =>
    classifyDay(inspection, kind === 'start' ? listSpikes(inspections, index) : mistakenIqamas),
  );
  const warnings = WARNING_TYPES.map((type) => summarizeWarning(type, days, findings));
  const hasCorrection = inspections.some(({ shiftMinutes }) => shiftMinutes !== 0);
  return {
    warnings: warnings.filter((warning) => warning.dayCount > 0),
    correctedDays: hasCorrection ? inspections.map(({ correctedDay }) => correctedDay) : null,
  };
}
