import { computeOpenRanges, findOpenRange, MINUTES_PER_WEEK } from '../../domain/openingHours.js';
import { readTextFile } from '../src/cities/readTextFile.js';
import { convertOpeningHours, parseOpeningHours } from '../src/placeImport/convertOpeningHours.js';
import { resolveArgumentPath, runCommand } from './runCommand.js';

const USAGE = 'node scripts/evaluateOpeningHours.js FILE';
const STEP_MINUTES = 30;

// The week of Monday 14 September 2026 has no holiday, and is in another season and year than
// the week that the converter evaluates.
function createComparisonDate(minuteOfWeek) {
  return new Date(2026, 8, 14, 0, minuteOfWeek);
}

function agreesWithLibrary(value, hours) {
  const openingHours = parseOpeningHours(value);
  const ranges = computeOpenRanges(hours);
  for (let minuteOfWeek = 0; minuteOfWeek < MINUTES_PER_WEEK; minuteOfWeek += STEP_MINUTES) {
    const iterator = openingHours.getIterator(createComparisonDate(minuteOfWeek));
    const isOpen = Boolean(findOpenRange(ranges, minuteOfWeek));
    if (iterator.getUnknown() || iterator.getState() !== isOpen) return false;
  }
  return true;
}

function parseRow(line) {
  const { value, count } = JSON.parse(line);
  if (typeof value !== 'string' || !Number.isInteger(count)) {
    throw new Error(
      `Each line must have a string "value" and an integer "count", received ${line}`,
    );
  }
  return { value, count, hours: convertOpeningHours(value) };
}

function sumCounts(rows) {
  return rows.reduce((sum, row) => sum + row.count, 0);
}

await runCommand(async () => {
  const text = await readTextFile(resolveArgumentPath(process.argv[2], USAGE));
  const rows = text
    .split('\n')
    .filter((line) => line.trim())
    .map(parseRow);
  if (rows.length === 0) throw new Error('The file is empty');
  const convertedRows = rows.filter((row) => row.hours);
  const disagreeingRows = convertedRows.filter(
    ({ value, hours }) => !agreesWithLibrary(value, hours),
  );

  const percentage = ((100 * sumCounts(convertedRows)) / sumCounts(rows)).toFixed(2);
  console.log(
    `Converted: ${convertedRows.length} of ${rows.length} values, ${percentage}% by count`,
  );
  console.log(`Disagreeing with opening_hours at some half hour: ${disagreeingRows.length}`);
  for (const { value } of disagreeingRows) console.log(`  ${value}`);
  if (disagreeingRows.length > 0) process.exitCode = 1;
});
