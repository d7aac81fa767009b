import { formatDateRange } from '../../utils/dateRange.js';
import { getErrorMessage } from '../../utils/errorMessages.js';
import { joinDetails } from '../../utils/format.js';

const LISTED_RANGE_COUNT = 6;
const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Returns `error` with the prayers and dates of its details in the user's language. */
export function localizeTimetableError({ code, status, details = {} }, t, formatDate) {
  const { prayer, previousPrayer, date } = details;
  const localizedDetails = {
    ...details,
    prayer: prayer && t(`prayerName.${prayer}`),
    previousPrayer: previousPrayer && t(`prayerName.${previousPrayer}`),
    date: date && formatDate(date),
  };
  return { code, status, details: localizedDetails };
}

export function getTimetableErrorMessage(error, t, formatDate) {
  if (error.code !== 'timetable_too_large') {
    return getErrorMessage(localizeTimetableError(error, t, formatDate), t);
  }
  const { limitName, limit } = error.details;
  const shownLimit = limitName.endsWith('Bytes') ? limit / BYTES_PER_MEGABYTE : limit;
  return t(`mosqueTimes.limit.${limitName}`, { limit: shownLimit });
}

/** Returns the message for a result of findTimeFault. */
export function getTimeFaultMessage(fault, t) {
  const code = fault.previousPrayer ? 'timetable_time_order' : 'timetable_impossible_time';
  return getTimetableErrorMessage({ code, details: fault }, t);
}

/** Returns 'Row 12, column 3' for a refusal, or '' when it concerns the whole file. */
export function formatCellPosition({ sheet, row, column } = {}, t) {
  if (!row) return '';
  const key = column ? 'mosqueTimes.refusal.cell' : 'mosqueTimes.refusal.row';
  return joinDetails([sheet, t(key, { row, column })]);
}

export function formatWarningDates({ dateRanges }, t, formatDate) {
  const otherRangeCount = dateRanges.length - LISTED_RANGE_COUNT;
  return joinDetails([
    ...dateRanges.slice(0, LISTED_RANGE_COUNT).map((range) => formatDateRange(range, formatDate)),
    otherRangeCount > 0 && t('mosqueTimes.warning.moreDates', { total: otherRangeCount }),
  ]);
}

export function getWarningMessage({ type, prayers }, t) {
  const names = prayers.map((prayer) => t(`prayerName.${prayer}`));
  return t(`mosqueTimes.warning.${type}.message`, {
    prayers: names.join(t('mosqueTimes.listSeparator')),
  });
}
