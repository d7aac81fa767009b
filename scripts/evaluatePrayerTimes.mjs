// Compares computePrayerTimes with a published table and prints the error of each time in minutes.

import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { isValidDate } from '../domain/calendarDate.js';
import { MINUTES_PER_DAY, parseClockTime } from '../domain/clockTime.js';
import { getLocalTime } from '../domain/timeZones.js';
import { computePrayerTimes, METHODS, TIME_NAMES } from '../src/utils/prayerTimes.js';

const USAGE = `Usage: npm run evaluate:prayer-times -- TABLE --lat DEGREES --lng DEGREES [--method NAME] [--time-zone ZONE]

TABLE has a header line, then one line a day: YYYY-MM-DD and the HH:mm of ${TIME_NAMES.join(', ')},
separated by tabs, commas or semicolons.
--method     one of ${METHODS.join(', ')} (default ${METHODS[0]})
--time-zone  the zone of the table's times (default Europe/Amsterdam)`;

function parseRow(line, lineNumber) {
  const [date, ...times] = line.split(/[\t,;]/).map((cell) => cell.trim());
  const hasSixTimes =
    times.length === TIME_NAMES.length &&
    times.every((time) => /^([01]\d|2[0-3]):[0-5]\d$/.test(time));
  if (!isValidDate(date) || !hasSixTimes) {
    throw new Error(
      `line ${lineNumber} must hold YYYY-MM-DD and six HH:mm times, received "${line}"`,
    );
  }
  return { date, times };
}

function parseTable(text) {
  const rows = text
    .split(/\r?\n/)
    .flatMap((line, index) => (index > 0 && /\w/.test(line) ? [parseRow(line, index + 1)] : []));
  if (rows.length === 0) throw new Error('TABLE has no rows below its header');
  return rows;
}

/** Returns the minutes between two clock readings, the short way around midnight. */
function computeErrorMinutes(time, expectedTime, timeZone) {
  const difference = Math.abs(
    getLocalTime(time, timeZone).minuteOfDay - parseClockTime(expectedTime),
  );
  return Math.min(difference, MINUTES_PER_DAY - difference);
}

async function evaluateTable() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      lat: { type: 'string' },
      lng: { type: 'string' },
      method: { type: 'string', default: METHODS[0] },
      'time-zone': { type: 'string', default: 'Europe/Amsterdam' },
    },
  });
  if (positionals.length !== 1 || !values.lat || !values.lng) throw new Error(USAGE);

  const options = { lat: Number(values.lat), lng: Number(values.lng), method: values.method };
  const rows = parseTable(await readFile(positionals[0], 'utf8'));
  const errorsByDay = rows.map(({ date, times }) => {
    const computedTimes = computePrayerTimes({ ...options, date });
    return TIME_NAMES.map((name, index) =>
      computeErrorMinutes(computedTimes[name], times[index], values['time-zone']),
    );
  });

  console.log(`${values.method}, ${rows.length} days, absolute error in minutes`);
  console.log('time\tmean\tmaximum');
  TIME_NAMES.forEach((name, index) => {
    const errors = errorsByDay.map((dayErrors) => dayErrors[index]);
    const mean = errors.reduce((sum, error) => sum + error) / errors.length;
    console.log(`${name}\t${mean.toFixed(2)}\t${Math.max(...errors)}`);
  });
}

try {
  await evaluateTable();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
