import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the pending migrations and returns their names. Concurrent callers take turns. */
export async function applyMigrations(databaseUrl) {
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    // The runner logs every statement; failures are thrown, so nothing is lost.
    log: () => {},
  });
  return migrations.map((migration) => migration.name);
}
