import { CalculationParameters, Coordinates, Madhab, PrayerTimes } from 'adhan';
import { getLocalTime } from '../../../domain/timeZones.js';

// Steeper than any method in use here, so that no real Fajr is earlier and no real Isha later.
const FAJR_ANGLE_DEGREES = 20;
const ISHA_ANGLE_DEGREES = 19;

function computeTimes({ lat, lng }, date, madhab) {
  const parameters = new CalculationParameters('Other', FAJR_ANGLE_DEGREES, ISHA_ANGLE_DEGREES);
  parameters.madhab = madhab;
  // adhan reads the date's fields in the process's time zone.
  return new PrayerTimes(new Coordinates(lat, lng), new Date(`${date}T12:00`), parameters);
}

/** Returns the sun's events in minutes since local midnight, and the UTC offset at noon. */
export function computeSunMinutes(place, date) {
  const times = computeTimes(place, date, Madhab.Shafi);
  const noon = getLocalTime(times.dhuhr, place.timeZone).minuteOfDay;
  const toMinutes = (instant) => noon + (instant - times.dhuhr) / 60_000;
  return {
    dawn: toMinutes(times.fajr),
    sunrise: toMinutes(times.sunrise),
    noon,
    earlyAsr: toMinutes(times.asr),
    lateAsr: toMinutes(computeTimes(place, date, Madhab.Hanafi).asr),
    sunset: toMinutes(times.maghrib),
    dusk: toMinutes(times.isha),
    utcOffset: toMinutes(new Date(date)),
  };
}

/**
 * Returns `[earliest, latest]` minutes for each time. The margins admit the usual methods and the
 * precautions that tables add, such as Diyanet's 7 minutes at sunrise and sunset.
 */
export function getExpectedRanges(sun, kind) {
  const { dawn, sunrise, noon, earlyAsr, lateAsr, sunset, dusk } = sun;
  const jumuah = [noon - 30, noon + 240];
  if (kind === 'iqama') {
    return {
      fajr: [dawn - 15, sunrise - 5],
      dhuhr: [noon - 6, lateAsr],
      asr: [earlyAsr - 10, sunset - 10],
      maghrib: [sunset - 4, sunset + 30],
      isha: [sunset, dusk + 240],
      jumuah,
    };
  }
  return {
    fajr: [dawn - 15, sunrise - 50],
    sunrise: [sunrise - 15, sunrise + 6],
    dhuhr: [noon - 6, noon + 15],
    asr: [earlyAsr - 10, lateAsr + 15],
    maghrib: [sunset - 4, sunset + 20],
    isha: [sunset + 50, dusk + 20],
    jumuah,
  };
}
