import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  DEFAULT_DATABASE_URL,
  replaceDatabaseName,
} from '../../dev/databases.js';
import { applyMigrations } from '../../src/database/migrations.js';

/** Creates an empty database with a random name on the server of DATABASE_URL. Returns its URL. */
export async function createEmptyDatabase() {
  const databaseUrl = replaceDatabaseName(
    process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL,
    `mahalla_test_${randomBytes(6).toString('hex')}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

export async function createTestDatabase() {
  const databaseUrl = await createEmptyDatabase();
  await applyMigrations(databaseUrl);
  return databaseUrl;
}

export async function listTableNames(database) {
  const rows = await database.queryRows(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'`,
  );
  return rows.map((row) => row.tablename);
}

/** DELETE is several times faster than TRUNCATE on nearly empty tables. */
export async function deleteAllRows(database) {
  const deletions = (await listTableNames(database)).map(
    (tableName) => `deleted_${tableName} AS (DELETE FROM ${tableName})`,
  );
  // One statement defers the foreign key checks; its triggers then fill media_deletions.
  await database.queryRows(`WITH ${deletions.join(', ')} SELECT 1`);
  await database.queryRows('DELETE FROM media_deletions');
}
