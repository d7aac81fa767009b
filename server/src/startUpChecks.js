import { randomUUID } from 'node:crypto';
import { listDatabaseProblems } from './database/databaseChecks.js';
import { listPendingMigrations } from './database/migrations.js';

async function listMigrationProblems(database) {
  const names = await listPendingMigrations(database);
  if (names.length === 0) return [];
  return [`DATABASE_URL: the database lacks the migrations from ${names[0]}; run npm run migrate`];
}

async function listMediaProblems({ config, mediaStorage }) {
  const key = randomUUID();
  try {
    await mediaStorage.writeFiles(key, { full: Buffer.alloc(1) });
    await mediaStorage.deleteFiles(key);
    return [];
  } catch (error) {
    return [`MEDIA_DIRECTORY: cannot write to ${config.mediaDirectory}: ${error.cause.code}`];
  }
}

/**
 * Throws an error with one line per problem of the database and the media directory. SMTP, the
 * identity providers and the AI model are not checked: most of the API works without them.
 */
export async function assertReadyToServe(dependencies) {
  const { database } = dependencies;
  const problems = await listDatabaseProblems(database);
  if (problems.length === 0) problems.push(...(await listMigrationProblems(database)));
  problems.push(...(await listMediaProblems(dependencies)));
  if (problems.length > 0) throw new Error(problems.join('\n'));
}
