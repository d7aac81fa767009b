import { readDatabaseUrl } from '../src/config.js';
import { applyMigrations } from '../src/database/migrations.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  const names = await applyMigrations(readDatabaseUrl(process.env));
  console.log(names.length > 0 ? `Applied ${names.join(', ')}` : 'The database is up to date');
});
