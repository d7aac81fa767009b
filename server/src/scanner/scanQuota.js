import { addDays } from '../../../domain/calendarDate.js';
import { LIMITS } from '../../../domain/limits.js';
import { getInstant, getLocalTime } from '../../../domain/timeZones.js';
import { RateLimitError } from '../errors.js';

const QUOTA_TIME_ZONE = 'Europe/Amsterdam';

export function getQuotaDate(now) {
  return getLocalTime(now, QUOTA_TIME_ZONE).date;
}

function getResetTime(now) {
  return getInstant(addDays(getQuotaDate(now), 1), 0, QUOTA_TIME_ZONE);
}

export function createQuotaError(now) {
  const resetsAt = getResetTime(now);
  return new RateLimitError(
    'scan_limit_reached',
    `A member can make ${LIMITS.scansPerDay} scans a day; the count resets at ${resetsAt.toISOString()}`,
    { resetsAt, retryAfterSeconds: Math.ceil((resetsAt - now) / 1000) },
  );
}

export async function getScanQuota(database, userId, now) {
  const row = await database.queryRow(
    'SELECT scan_count FROM scan_counts WHERE user_id = $1 AND date = $2',
    [userId, getQuotaDate(now)],
  );
  return {
    limit: LIMITS.scansPerDay,
    remainingCount: Math.max(0, LIMITS.scansPerDay - (row?.scanCount ?? 0)),
    resetsAt: getResetTime(now),
  };
}

/** Counts one scan or throws a 429. The row lock makes the limit exact under concurrency. */
export async function consumeScanQuota(transaction, userId, now) {
  const row = await transaction.queryRow(
    `INSERT INTO scan_counts (user_id, date, scan_count) VALUES ($1, $2, 1)
     ON CONFLICT (user_id, date) DO UPDATE SET scan_count = scan_counts.scan_count + 1
     WHERE scan_counts.scan_count < $3 RETURNING scan_count`,
    [userId, getQuotaDate(now), LIMITS.scansPerDay],
  );
  if (!row) throw createQuotaError(now);
}
