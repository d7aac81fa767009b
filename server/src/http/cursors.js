import { createParameterError } from '../errors.js';

export const PAGE_SIZE = 20;

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export function isUuid(value) {
  return typeof value === 'string' && UUID_PATTERN.test(value);
}

export function isTimestampMicroseconds(value) {
  return Number.isSafeInteger(value) && value >= 0;
}

export function encodeCursor(values) {
  return Buffer.from(JSON.stringify(values)).toString('base64url');
}

/** Returns the cursor's values, each of which must satisfy the predicate at its index. */
export function decodeCursor(cursor, predicates) {
  const createCursorError = () =>
    createParameterError('cursor', 'must be the nextCursor of the previous page');
  let values;
  try {
    values = JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    throw createCursorError();
  }
  const isValid =
    Array.isArray(values) &&
    values.length === predicates.length &&
    predicates.every((predicate, index) => predicate(values[index]));
  if (!isValid) throw createCursorError();
  return values;
}

/**
 * Returns `{ items, nextCursor }` for a query that is ordered by creation time. `sql` is a SELECT
 * without ORDER BY or LIMIT whose columns include `created_at` and a uuid `id`.
 */
export async function queryPage(database, sql, values, { cursor, order = 'newest' }) {
  // The cursor holds microseconds, which a Date would truncate.
  const [microseconds = null, id = null] = cursor
    ? decodeCursor(cursor, [isTimestampMicroseconds, isUuid])
    : [];
  const [comparison, direction] = order === 'newest' ? ['<', 'DESC'] : ['>', 'ASC'];
  const timeParameter = `$${values.length + 1}::bigint`;
  const rows = await database.queryRows(
    `SELECT *, (extract(epoch FROM created_at) * 1000000)::bigint AS cursor_microseconds
     FROM (${sql}) AS page
     WHERE ${timeParameter} IS NULL OR (created_at, id) ${comparison}
       (timestamptz 'epoch' + ${timeParameter} * interval '1 microsecond', $${values.length + 2}::uuid)
     ORDER BY created_at ${direction}, id ${direction}
     LIMIT ${PAGE_SIZE + 1}`,
    [...values, microseconds, id],
  );
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : null;
  return {
    items: rows.slice(0, PAGE_SIZE).map(({ cursorMicroseconds, ...item }) => item),
    nextCursor: lastRow && encodeCursor([lastRow.cursorMicroseconds, lastRow.id]),
  };
}
