import { addDays } from '../../../../domain/calendarDate.js';
import { findMonth, listWeekdayIndexes, listWords } from './vocabulary.js';

/**
 * What one cell says about a date. `isOrderKnown` is false for 01/02, where `day` and `month` may
 * have to be exchanged. `weekdayWords` are the names of the day that stand in the cell.
 *
 * @typedef {{ year?: number, month?: number, day: number, isOrderKnown: boolean,
 *   weekdayWords: string[] }} DateParts
 */

const SPREADSHEET_EPOCH = '1899-12-30';
const MIDNIGHT_SUFFIX = /[T ]0?0:00(:00(\.0+)?)?Z?$/;
const ORDINAL_SUFFIX = /(?<=\d)(st|nd|rd|th|er)\b/gi;
// '12 Recep 1448' or '12.07.1448', which some tables print beside the Gregorian date.
const HIJRI_DATE = /\b\d{1,2}(?: \D+ |[./-]\d{1,2}[./-])14\d\d\b/;

export function isWeekdayWord(word) {
  return listWeekdayIndexes(word).length > 0;
}

function toFullYear(digits) {
  if (digits === undefined) return undefined;
  return digits.length === 2 ? 2000 + Number(digits) : Number(digits);
}

function readNamedMonthDate(month, numbers) {
  if (numbers.length < 1 || numbers.length > 2) return null;
  const [day, year] = numbers[0].length === 4 ? numbers.toReversed() : numbers;
  return { year: toFullYear(year), month, day: Number(day), isOrderKnown: true };
}

function readNumericDate(numbers, text) {
  const [first, second, third] = numbers;
  if (numbers.length === 1 && first.length === 5) {
    return readNumericDate(addDays(SPREADSHEET_EPOCH, Number(first)).split('-'), text);
  }
  if (numbers.length === 1 && first.length === 8) {
    return readNumericDate([first.slice(0, 4), first.slice(4, 6), first.slice(6)], text);
  }
  if (numbers.length === 1) return { day: Number(first), isOrderKnown: true };
  if (numbers.length === 3 && first.length === 4) {
    return { year: Number(first), month: Number(second), day: Number(third), isOrderKnown: true };
  }
  if (numbers.length !== 2 && numbers.length !== 3) return null;
  // Only day-first countries write a date with dots.
  const isOrderKnown = /\d\. ?\d/.test(text);
  return { year: toFullYear(third), month: Number(second), day: Number(first), isOrderKnown };
}

/** @returns {DateParts | null} null unless `cellText` is a Gregorian date or a day of the month */
export function parseDateCell(cellText = '') {
  const text = cellText
    .replace(MIDNIGHT_SUFFIX, '')
    .replace(ORDINAL_SUFFIX, '')
    .replace(HIJRI_DATE, '');
  const numbers = text.match(/\d+/g) ?? [];
  const words = listWords(text);
  // 'mar' is mardi in 'mar 5 janv' and in 'mar 05/01/2027', and March in 'Fri 5 Mar'.
  const monthWords = /\d[./-]\d+[./-]\d/.test(text) ? [] : words.filter(findMonth);
  const monthWord = monthWords.find((word) => !isWeekdayWord(word)) ?? monthWords.at(-1);
  const weekdayWords = monthWord ? words.toSpliced(words.lastIndexOf(monthWord), 1) : words;
  if (!weekdayWords.every(isWeekdayWord) || text.includes(':')) return null;

  const parts = monthWord
    ? readNamedMonthDate(findMonth(monthWord), numbers)
    : readNumericDate(numbers, text);
  const isGregorianYear = parts?.year === undefined || (parts.year >= 2000 && parts.year < 3000);
  return parts?.day >= 1 && parts.day <= 31 && isGregorianYear ? { ...parts, weekdayWords } : null;
}

/** Returns 1 to 12 for a month's number or name, or undefined. */
export function parseMonthCell(text = '') {
  if (/^(0?[1-9]|1[0-2])$/.test(text)) return Number(text);
  const words = listWords(text);
  return words.length === 1 && !/\d/.test(text) ? findMonth(words[0]) : undefined;
}

export function parseYearCell(text) {
  return /^2\d{3}$/.test(text) ? Number(text) : undefined;
}
