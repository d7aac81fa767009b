import { formatClockTime } from '../../domain/clockTime.js';
import { toWesternDigits } from '../../domain/text.js';

// Arabic speakers in these countries read Western digits and use the Gregorian calendar.
const LOCALES = {
  en: 'en-GB',
  ar: 'ar-u-ca-gregory-nu-latn',
  tr: 'tr',
  nl: 'nl',
  fr: 'fr',
  de: 'de',
};

const DATE_STYLES = {
  short: { day: 'numeric', month: 'short' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'long' },
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  monthYear: { month: 'long', year: 'numeric' },
  month: { month: 'long' },
  weekday: { weekday: 'short' },
};
const NUMBER_STYLES = {
  decimal: { maximumFractionDigits: 1 },
  rating: { minimumFractionDigits: 1, maximumFractionDigits: 1 },
  price: { style: 'currency', currency: 'EUR' },
};

// Constructing an Intl formatter is a slow native call on Hermes.
const formatters = new Map();

function getFormatter(key, createFormatter) {
  if (!formatters.has(key)) formatters.set(key, createFormatter());
  return formatters.get(key);
}

/** Formats a 'YYYY-MM-DD' calendar date in one of DATE_STYLES. */
export function formatDate(date, language, style = 'medium') {
  const options = { ...DATE_STYLES[style], timeZone: 'UTC' };
  return getFormatter(
    `date ${language} ${style}`,
    () => new Intl.DateTimeFormat(LOCALES[language], options),
  ).format(new Date(date));
}

/** Formats a number in one of NUMBER_STYLES. */
export function formatNumber(value, language, style = 'decimal') {
  return getFormatter(
    `number ${language} ${style}`,
    () => new Intl.NumberFormat(LOCALES[language], NUMBER_STYLES[style]),
  ).format(value);
}

/** Keeps text such as a time range or a phone number in left-to-right order inside Arabic text. */
export function isolateLeftToRight(text) {
  return `\u2066${text}\u2069`;
}

/** Joins the parts that are present into one line of details. */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Turns typed digits into 'HH:mm': '930', '9.30' and '9:30' give '09:30'. Null if not a time. */
export function parseTypedTime(text) {
  const match = toWesternDigits(text)
    .trim()
    .match(/^(\d{1,2}?)(?:[:.,]?(\d{2}))?$/);
  if (!match) return null;
  const [hour, minute] = [Number(match[1]), Number(match[2] ?? 0)];
  const isValid = minute < 60 && hour * 60 + minute <= 24 * 60;
  return isValid ? formatClockTime(hour * 60 + minute) : null;
}
