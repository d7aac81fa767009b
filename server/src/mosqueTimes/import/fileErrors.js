import { TIMETABLE_LIMITS } from '../../../../domain/mosqueTimes.js';
import { createTimetableError } from '../timetableError.js';

export function createUnreadableError(cause) {
  return createTimetableError(
    'timetable_unreadable',
    `file must be XLSX, or CSV, TSV or text in UTF-8: ${cause}`,
  );
}

/** `limitName` is a key of TIMETABLE_LIMITS. */
export function assertWithinLimit(limitName, value) {
  const limit = TIMETABLE_LIMITS[limitName];
  if (value <= limit) return;
  throw createTimetableError('timetable_too_large', `${limitName} must be at most ${limit}`, {
    limitName,
    limit,
  });
}
