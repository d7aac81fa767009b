import { readDatabaseUrl } from '../src/config.js';
import { createDatabase } from '../src/database/database.js';
import { runCommand } from './runCommand.js';

/** Runs an operator command as `execute(database)` on the database that DATABASE_URL names. */
export function runDatabaseCommand(execute) {
  return runCommand(async () => {
    const database = createDatabase({ databaseUrl: readDatabaseUrl(process.env) });
    try {
      await execute(database);
    } finally {
      await database.close();
    }
  });
}
