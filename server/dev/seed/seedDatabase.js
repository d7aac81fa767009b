import { COUNTRIES } from '../../../domain/countries.js';
import { getLocalTime } from '../../../domain/timeZones.js';
import { saveCities } from '../../src/cities/cityWrites.js';
import { insertPlaces } from '../../src/places/placeWrites.js';
import { SAMPLE_ACCOUNTS } from './sampleAccounts.js';
import { SAMPLE_CITIES } from './sampleCities.js';
import { SAMPLES } from './samplePlaces.js';
import { SAMPLE_PRODUCT_ROWS } from './sampleProducts.js';
import { createContentRows, createDatedRows, createQueueRows, getOwner } from './sampleRows.js';
import { createTimetableRows } from './sampleTimetables.js';

const DATE_COLUMNS = {
  certificates: ['valid_until'],
  offers: ['valid_from', 'valid_to'],
  announcements: ['starts_at', 'expires_at'],
};

/** Inserts rows that all have the same columns, and skips those that exist. */
function insertMissingRows(transaction, tableName, rows) {
  const columns = Object.keys(rows[0]);
  return transaction.queryRows(
    `INSERT INTO ${tableName} (${columns})
     SELECT ${columns} FROM json_populate_recordset(null::${tableName}, $1)
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(rows)],
  );
}

/** Copies `columns` from `rows` to the existing rows with the same id. */
function updateRows(transaction, tableName, rows, columns) {
  return transaction.queryRows(
    `UPDATE ${tableName} SET ${columns.map((column) => `${column} = sample.${column}`)}
     FROM json_populate_recordset(null::${tableName}, $1) AS sample
     WHERE ${tableName}.id = sample.id`,
    [JSON.stringify(rows)],
  );
}

async function insertMissingCities(transaction) {
  const storedCities = await transaction.queryRows('SELECT id FROM cities WHERE id = ANY ($1)', [
    SAMPLE_CITIES.map((city) => city.id),
  ]);
  const missingCities = SAMPLE_CITIES.filter(
    ({ id }) => !storedCities.some((row) => row.id === id),
  );
  await saveCities(
    transaction,
    missingCities.map((city) => ({ ...city, timeZone: COUNTRIES[city.country].timeZone })),
  );
}

function insertMissingAccounts(transaction, now) {
  const rows = SAMPLE_ACCOUNTS.map(({ displayName, ...account }) => ({
    ...account,
    display_name: displayName,
    terms_accepted_at: now,
    created_at: now,
  }));
  return insertMissingRows(transaction, 'users', rows);
}

/** Returns a function that gives a sample account's id in the database. */
async function createUserIdLookup(transaction) {
  const users = await transaction.queryRows('SELECT id, email FROM users WHERE email = ANY ($1)', [
    SAMPLE_ACCOUNTS.map((account) => account.email),
  ]);
  return (account) => users.find((user) => user.email === account.email).id;
}

async function insertSamples(transaction, context) {
  const { now, getUserId } = context;
  await insertMissingCities(transaction);
  const places = SAMPLES.map((sample) => sample.place);
  await insertPlaces(transaction, places, now);
  const managedColumns = SAMPLES.map((sample) => ({
    id: sample.place.id,
    owner_id: sample.isClaimed ? getUserId(getOwner(sample)) : null,
    jumuah_times: sample.jumuahTimes ?? [],
    iqama_rules: sample.iqamaRules ?? {},
  }));
  await updateRows(transaction, 'places', managedColumns, [
    'owner_id',
    'jumuah_times',
    'iqama_rules',
  ]);

  const tables = {
    ...createDatedRows(context),
    ...createContentRows(context),
    ...createQueueRows(context),
  };
  for (const [tableName, rows] of Object.entries(tables)) {
    await insertMissingRows(transaction, tableName, rows);
  }
}

async function refreshDates(transaction, context) {
  for (const [tableName, rows] of Object.entries(createDatedRows(context))) {
    await updateRows(transaction, tableName, rows, DATE_COLUMNS[tableName]);
  }
}

/**
 * Adds the sample data. A later run keeps what a developer changed in the app: it only restores
 * deleted accounts, moves the sample dates to the current day and extends the timetables.
 */
export async function seedDatabase({ database, clock }) {
  const now = clock.now();
  const today = getLocalTime(now, COUNTRIES.NL.timeZone).date;

  await database.runTransaction(async (transaction) => {
    await transaction.queryRows(`SELECT pg_advisory_xact_lock(hashtext('seedDatabase'))`);
    await insertMissingAccounts(transaction, now);
    const context = { now, today, getUserId: await createUserIdLookup(transaction) };
    const isSeeded = await transaction.queryRow('SELECT id FROM places WHERE id = $1', [
      SAMPLES[0].place.id,
    ]);
    if (isSeeded) await refreshDates(transaction, context);
    else await insertSamples(transaction, context);
    await insertMissingRows(transaction, 'mosque_times', createTimetableRows(today));
    await insertMissingRows(transaction, 'products', SAMPLE_PRODUCT_ROWS);
  });
}
