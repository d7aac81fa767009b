import pg from 'pg';

export const DEFAULT_DATABASE_URL = 'postgres://mahalla:mahalla@localhost:5432/mahalla';

const UNKNOWN_DATABASE = '3D000';

export function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getQuotedName(databaseUrl) {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function runStatement(databaseUrl, sql) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE) throw error;
    await runStatement(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `CREATE DATABASE ${getQuotedName(databaseUrl)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

export function dropDatabase(databaseUrl) {
  return runStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `DROP DATABASE IF EXISTS ${getQuotedName(databaseUrl)}`,
  );
}
