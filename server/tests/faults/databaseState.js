import { waitUntil } from '../support/waitUntil.js';

export async function countRows(database, tableName, user) {
  const { count } = await database.queryRow(
    `SELECT count(*) FROM ${tableName} WHERE user_id = $1`,
    [user.id],
  );
  return count;
}

/** Returns the places whose stored counts differ from their rows. */
export function listMiscountedPlaces(database) {
  return database.queryRows(
    `SELECT id FROM places
     WHERE (review_count, rating_sum) <> (SELECT count(*), coalesce(sum(rating), 0) FROM reviews
         WHERE place_id = places.id AND status = 'visible')
       OR confirmation_count <> (SELECT count(*) FROM halal_confirmations WHERE place_id = places.id)`,
  );
}

/** Returns the process ids once `queryCount` connections to this database wait for a lock. */
export function waitForBlockedQueries(database, queryCount) {
  return waitUntil(`${queryCount} queries wait for a lock`, async () => {
    const rows = await database.queryRows(
      `SELECT pid FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return rows.length === queryCount && rows.map((row) => row.pid);
  });
}
