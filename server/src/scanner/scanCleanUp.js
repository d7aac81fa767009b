import { addDays } from '../../../domain/calendarDate.js';
import { getQuotaDate } from './scanQuota.js';

const ASSESSMENT_LIFETIME_DAYS = 30;

/** Deletes past days' scan counts, and the cached AI answers that are due to be asked again. */
export async function deleteExpiredScanCounts({ database, clock }) {
  const today = getQuotaDate(clock.now());
  // Yesterday's row stays for a scan that started before midnight.
  await database.queryRows('DELETE FROM scan_counts WHERE date < $1', [addDays(today, -1)]);
  await database.queryRows('DELETE FROM ingredient_assessments WHERE created_at < $1', [
    addDays(today, -ASSESSMENT_LIFETIME_DAYS),
  ]);
}
