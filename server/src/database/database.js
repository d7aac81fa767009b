import pg from 'pg';
import { UnauthorizedError, UnavailableError } from '../errors.js';

const CONNECTION_TIMEOUT_MILLISECONDS = 3000;
const QUERY_TIMEOUT_MARGIN_MILLISECONDS = 1000;
const FOREIGN_KEY_VIOLATION = '23503';
// SQLSTATE classes 08 (connection), 53 (resources) and 57 (shutdown, timeout), and 40 (deadlock).
const TRANSIENT_SQL_STATE = /^(08|40|53|57)/;

// pg's defaults turn a DATE into local midnight, and bigint and numeric into strings.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

const propertyNames = new Map();

function toPropertyName(columnName) {
  if (!propertyNames.has(columnName)) {
    propertyNames.set(
      columnName,
      columnName.replace(/_([a-z])/g, (_match, letter) => letter.toUpperCase()),
    );
  }
  return propertyNames.get(columnName);
}

function toObjects({ fields, rows }) {
  const names = fields.map((field) => toPropertyName(field.name));
  return rows.map((values) => {
    const row = {};
    for (let index = 0; index < names.length; index += 1) row[names[index]] = values[index];
    return row;
  });
}

function throwUnavailableError(cause) {
  const error = new UnavailableError('service_unavailable', 'The database is unavailable');
  throw Object.assign(error, { cause });
}

function throwQueryError(error) {
  // A write whose member deleted the account after the request was authenticated.
  if (error.code === FOREIGN_KEY_VIOLATION && error.constraint === `${error.table}_user_id_fkey`) {
    throw new UnauthorizedError('unauthorized', 'The account no longer exists');
  }
  if (error instanceof pg.DatabaseError && !TRANSIENT_SQL_STATE.test(error.code)) throw error;
  throwUnavailableError(error);
}

function createQueryMethods(client) {
  /** Returns rows with camelCase properties. With `statementName` the statement is prepared. */
  async function queryRows(text, values, statementName) {
    const query = { text, values, name: statementName, rowMode: 'array' };
    return toObjects(await client.query(query).catch(throwQueryError));
  }

  /** Returns the first row, or null. */
  async function queryRow(text, values, statementName) {
    const [row = null] = await queryRows(text, values, statementName);
    return row;
  }

  return { queryRows, queryRow };
}

/** Returns a pool. Query functions accept either it or a transaction as their first parameter. */
export function createDatabase({ databaseUrl, logger, poolSize = 10, statementTimeout = 0 }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MILLISECONDS,
    statement_timeout: statementTimeout,
    // PostgreSQL enforces statement_timeout, which is no help when it or the network stops answering.
    query_timeout: statementTimeout && statementTimeout + QUERY_TIMEOUT_MARGIN_MILLISECONDS,
    // Frees the locks of a server process that froze or lost its network.
    idle_in_transaction_session_timeout: 3 * statementTimeout,
    // JIT compilation pays off only for long queries; it added 400 ms to a snapshot.
    options: '-c jit=off',
    types,
  });
  // Without listeners, a lost connection is an unhandled 'error' event that ends the process.
  const logConnectionError = (error) => logger?.warn({ err: error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  /** Commits when `execute(transaction)` resolves and rolls back when it rejects. */
  async function runTransaction(execute) {
    const client = await pool.connect().catch(throwUnavailableError);
    const transaction = createQueryMethods(client);
    let isConnectionBroken = false;
    try {
      await transaction.queryRows('BEGIN');
      const result = await execute(transaction);
      await transaction.queryRows('COMMIT');
      return result;
    } catch (error) {
      // Closing the connection rolls back too, and does not wait for a second timeout.
      isConnectionBroken = error instanceof UnavailableError;
      if (!isConnectionBroken) {
        await client.query('ROLLBACK').catch(() => {
          isConnectionBroken = true;
        });
      }
      throw error;
    } finally {
      client.release(isConnectionBroken);
    }
  }

  return { ...createQueryMethods(pool), runTransaction, pool, close: () => pool.end() };
}
