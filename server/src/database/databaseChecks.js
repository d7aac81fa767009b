// Opening hours are stored as a multirange.
const MINIMUM_MAJOR_VERSION = 14;

function describeConnectionError(error) {
  // A refused connection is an AggregateError with a code and no message.
  const { message, code } = error.cause ?? error;
  return message || code;
}

/** Returns one message for each reason why the schema cannot be used on `database`. */
export async function listDatabaseProblems(database) {
  let settings;
  try {
    settings = await database.queryRow(
      `SELECT current_setting('server_version_num')::int / 10000 AS major_version,
         current_setting('server_encoding') AS encoding`,
    );
  } catch (error) {
    return [`DATABASE_URL: cannot connect to the database: ${describeConnectionError(error)}`];
  }

  const problems = [];
  if (settings.majorVersion < MINIMUM_MAJOR_VERSION) {
    problems.push(
      `DATABASE_URL: PostgreSQL must be version ${MINIMUM_MAJOR_VERSION} or newer, found ${settings.majorVersion}`,
    );
  }
  // The locale does not matter, since search keys bypass PostgreSQL's text parser. The encoding
  // does: no single-byte one holds both Arabic and Turkish, and SQL_ASCII counts lengths in bytes.
  if (settings.encoding !== 'UTF8') {
    problems.push(
      `DATABASE_URL: the database's encoding must be UTF8 to store and search Arabic, found ${settings.encoding}; create it with: createdb --template template0 --encoding UTF8`,
    );
  }
  return problems;
}
