import { createHash } from 'node:crypto';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { RateLimitError, UnavailableError } from '../errors.js';

function hashSubject(subject) {
  return createHash('sha256').update(subject).digest('base64url');
}

/**
 * Returns a limiter that all server processes share. `countRequest(subject)` throws a 429 after
 * `limit` calls in `durationSeconds`. Subjects are stored hashed, since they identify people.
 * Call it outside transactions: it takes a connection of its own.
 */
export function createRateLimiter(database, { name, limit, durationSeconds }) {
  const limiter = new RateLimiterPostgres({
    storeClient: database.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: limit,
    duration: durationSeconds,
  });

  async function countRequest(subject) {
    try {
      await limiter.consume(hashSubject(subject));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) {
        const error = new UnavailableError('service_unavailable', 'The database is unavailable');
        throw Object.assign(error, { cause: rejection });
      }
      throw new RateLimitError(
        'rate_limited',
        `${name} allows ${limit} requests in ${durationSeconds} seconds`,
        { retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000) },
      );
    }
  }

  return { countRequest };
}

export async function deleteExpiredRateLimits({ database }) {
  // rate-limiter-flexible writes `expire` from the system clock.
  await database.queryRows('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
}

/** Removes the counters of `subjects` from every limiter. */
export function deleteRateLimits(database, subjects) {
  return database.queryRows(`DELETE FROM rate_limits WHERE split_part(key, ':', -1) = ANY ($1)`, [
    subjects.map(hashSubject),
  ]);
}
