const TIME_COLUMNS = 'fajr, sunrise, dhuhr, asr, maghrib, isha, jumuah';

/** Returns the API's MosqueTimes for a 'YYYY-MM' month. */
export async function listMonthTimes(database, placeId, month) {
  const rows = await database.queryRows(
    `SELECT date, kind, ${TIME_COLUMNS} FROM mosque_times
     WHERE place_id = $1 AND date >= $2::date AND date < ($2::date + interval '1 month')::date
     ORDER BY date, kind`,
    [placeId, `${month}-01`],
  );
  return rows.map((row) => Object.fromEntries(Object.entries(row).filter(([, value]) => value)));
}

/** Returns the API's TimetableCoverage. */
export function getCoverage(database, placeId, kind, today) {
  // A date belongs to the unbroken run from today when its rank equals its distance from today.
  return database.queryRow(
    `SELECT max(date) FILTER (WHERE date - $3::date = rank - 1) AS published_until,
       max(date) AS last_date, count(*) AS day_count
     FROM (SELECT date, row_number() OVER (ORDER BY date) AS rank FROM mosque_times
           WHERE place_id = $1 AND kind = $2 AND date >= $3) AS upcoming`,
    [placeId, kind, today],
  );
}

export async function countPublishedDays(database, placeId, kind, days) {
  const { dayCount } = await database.queryRow(
    `SELECT count(*) AS day_count FROM mosque_times
     WHERE place_id = $1 AND kind = $2 AND date = ANY ($3::date[])`,
    [placeId, kind, days.map((day) => day.date)],
  );
  return dayCount;
}

/** Replaces the times of these days. A day without times is deleted. */
export async function replaceDays(transaction, placeId, kind, days) {
  await transaction.queryRows(
    'DELETE FROM mosque_times WHERE place_id = $1 AND kind = $2 AND date = ANY ($3::date[])',
    [placeId, kind, days.map((day) => day.date)],
  );
  await transaction.queryRows(
    `INSERT INTO mosque_times (place_id, kind, date, ${TIME_COLUMNS})
     SELECT $1, $2, date, ${TIME_COLUMNS} FROM json_populate_recordset(null::mosque_times, $3)
     WHERE num_nonnulls(${TIME_COLUMNS}) > 0`,
    [placeId, kind, JSON.stringify(days)],
  );
}

export async function updateJumuahTimes(transaction, placeId, jumuahTimes) {
  await transaction.queryRows('UPDATE places SET jumuah_times = $2 WHERE id = $1', [
    placeId,
    jumuahTimes,
  ]);
}

export async function updateIqamaRules(transaction, placeId, iqamaRules) {
  await transaction.queryRows('UPDATE places SET iqama_rules = $2 WHERE id = $1', [
    placeId,
    iqamaRules,
  ]);
}
