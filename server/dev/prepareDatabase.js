import { createDatabaseIfMissing, DEFAULT_DATABASE_URL } from './databases.js';

// SQLSTATE class 28 is a refused login; 42501 is a role that may not create databases.
const ACCESS_ERROR_CODE = /^(28|42501)/;

function describeFailure(databaseUrl, error) {
  if (!URL.canParse(databaseUrl)) return `DATABASE_URL must look like ${DEFAULT_DATABASE_URL}`;
  const { host, username } = new URL(databaseUrl);
  return ACCESS_ERROR_CODE.test(error.code)
    ? `PostgreSQL at ${host} refused user ${username}: run "createuser --createdb --pwprompt ${username}" or set DATABASE_URL.`
    : `PostgreSQL is unreachable at ${host} (${error.code ?? error.message}): start it, or set DATABASE_URL to a running server.`;
}

/** Returns the development database's URL, creating the database, or exits with the remedy. */
export async function prepareDatabase() {
  const databaseUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    console.error(describeFailure(databaseUrl, error));
    process.exit(1);
  }
  return databaseUrl;
}
