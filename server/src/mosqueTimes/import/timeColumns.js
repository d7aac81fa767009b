import {
  IQAMA_PRAYERS,
  isPossibleTime,
  TIME_NAMES_BY_KIND,
} from '../../../../domain/mosqueTimes.js';
import { createTimetableError, locateCell } from '../timetableError.js';
import { hasMostly } from './tables.js';
import { isTimeCell, parseTimeCell, resolveTwelveHourTime } from './timeCells.js';
import { findPrayer, hasRoleWord } from './vocabulary.js';

const ALL_TIME_NAMES = TIME_NAMES_BY_KIND.start;
const HEADERLESS_LAYOUTS = [ALL_TIME_NAMES, IQAMA_PRAYERS];
const NAMES_WITHOUT_ISHA = ALL_TIME_NAMES.slice(0, -1);

function holdsTimes(column) {
  // 01.02 under 'Date' is a date.
  return hasMostly(column, isTimeCell) && !hasRoleWord(column.heading, 'date');
}

function suitsPrayer(column, prayer) {
  return hasMostly(column, (value) => {
    const cell = parseTimeCell(value);
    return cell && isPossibleTime(prayer, resolveTwelveHourTime(prayer, cell));
  });
}

function assignByOrder({ columns, timeRows }) {
  const timeColumns = columns.filter(holdsTimes);
  // Whatever follows Maghrib may be an Isha that could not be read.
  const isLastColumn = columns.findLast(({ values }) => values.length > 0) === timeColumns.at(-1);
  const layouts = isLastColumn ? [...HEADERLESS_LAYOUTS, NAMES_WITHOUT_ISHA] : HEADERLESS_LAYOUTS;
  const layout = layouts.find(
    (prayers) =>
      prayers.length === timeColumns.length &&
      prayers.every((prayer, index) => suitsPrayer(timeColumns[index], prayer)),
  );
  if (!layout) {
    throw createTimetableError(
      'timetable_unknown_columns',
      `a table without headings must have 5 or 6 times in prayer order, found ${timeColumns.length}`,
      locateCell(timeRows[0], timeColumns[0]?.index ?? 0),
    );
  }
  return timeColumns.map((column, index) => ({ ...column, prayer: layout[index] }));
}

/** A heading of just 'Iqama' belongs to the prayer in the column before it. */
function labelColumns(columns) {
  return columns.flatMap((column) => {
    const isIqama = hasRoleWord(column.heading, 'iqama');
    const previousHeading = columns[column.index - 1]?.heading ?? '';
    const match = findPrayer(column.heading) ?? (isIqama ? findPrayer(previousHeading) : null);
    return match ? [{ ...column, ...match, isIqama }] : [];
  });
}

function selectColumn(header, candidates, prayer) {
  const named = candidates.filter((column) => column.prayer === prayer);
  const exact = named.filter((column) => !column.isSubstitute);
  const matches = exact.length > 0 ? exact : named;
  if (matches.length <= 1) return matches;
  // A day holds one Jumu'ah time; a mosque with several enters them as its weekly times.
  if (prayer === 'jumuah') return [];
  throw createTimetableError('timetable_duplicate_column', `${prayer} must have one column`, {
    ...locateCell(header, matches[1].index),
    prayer,
  });
}

function assignByHeading({ header, columns }, kind) {
  const labelled = labelColumns(columns);
  const readsIqamaColumns = kind === 'iqama' && labelled.some((column) => column.isIqama);
  const candidates = labelled.filter((column) => column.isIqama === readsIqamaColumns);
  const selected = [...ALL_TIME_NAMES, 'jumuah'].flatMap((prayer) =>
    selectColumn(header, candidates, prayer),
  );

  const prayer = IQAMA_PRAYERS.find((name) => !selected.some((column) => column.prayer === name));
  if (!prayer) return selected;
  const unknownColumn = columns.find(
    (column) => holdsTimes(column) && !labelled.some(({ index }) => index === column.index),
  );
  if (unknownColumn) {
    throw createTimetableError(
      'timetable_unknown_heading',
      `${prayer} has no column, and this heading names no prayer`,
      { ...locateCell(header, unknownColumn.index), prayer },
    );
  }
  if (kind === 'iqama') return selected;
  throw createTimetableError('timetable_missing_column', `${prayer} has no column of start times`, {
    sheet: header.sheet,
    row: header.number,
    prayer,
  });
}

/**
 * Returns the table's columns in three groups: `timeColumns`, each with its `prayer`;
 * `ignoredColumns`, which hold times that are not imported; and `otherColumns`.
 */
export function findTimeColumns(table, kind) {
  const assigned = table.header ? assignByHeading(table, kind) : assignByOrder(table);
  const timeColumns = assigned.filter(({ prayer }) => kind === 'start' || prayer !== 'sunrise');
  const unused = table.columns.filter(
    (column) => !timeColumns.some(({ index }) => index === column.index),
  );
  return {
    timeColumns,
    ignoredColumns: unused.filter(holdsTimes),
    otherColumns: unused.filter((column) => !holdsTimes(column)),
  };
}
