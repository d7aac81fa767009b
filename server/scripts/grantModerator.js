import { grantModeratorRole } from '../src/accounts/profile.js';
import { runDatabaseCommand } from './runDatabaseCommand.js';

await runDatabaseCommand(async (database) => {
  const email = process.argv[2];
  if (!email) throw new Error('Missing argument. Usage: npm run grant:moderator -- EMAIL');
  await grantModeratorRole(database, email);
  console.log(`${email} is now a moderator.`);
});
