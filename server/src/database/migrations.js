import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { createDatabase } from './database.js';
import { listDatabaseProblems } from './databaseChecks.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const MIGRATIONS_TABLE = 'migrations';

async function assertSupportedDatabase(databaseUrl) {
  const database = createDatabase({ databaseUrl });
  const problems = await listDatabaseProblems(database).finally(database.close);
  if (problems.length > 0) throw new Error(problems.join('\n'));
}

/** Applies the pending migrations and returns their names. Concurrent callers take turns. */
export async function applyMigrations(databaseUrl) {
  await assertSupportedDatabase(databaseUrl);
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: MIGRATIONS_TABLE,
    singleTransaction: true,
    advisoryLockMode: 'wait',
    // The runner logs every statement; failures are thrown, so nothing is lost.
    log: () => {},
  });
  return migrations.map((migration) => migration.name);
}

/** Ignores migrations of a newer release, so that this one can still start during an upgrade. */
export async function listPendingMigrations(database) {
  const { tableName } = await database.queryRow('SELECT to_regclass($1) AS table_name', [
    MIGRATIONS_TABLE,
  ]);
  const rows = tableName ? await database.queryRows(`SELECT name FROM ${MIGRATIONS_TABLE}`) : [];
  const appliedNames = new Set(rows.map((row) => row.name));
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  return fileNames
    .filter((fileName) => fileName.endsWith('.sql'))
    .map((fileName) => path.basename(fileName, '.sql'))
    .filter((name) => !appliedNames.has(name));
}
