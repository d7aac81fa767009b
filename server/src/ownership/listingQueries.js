export function listOffers(database, placeId) {
  return database.queryRows(
    `SELECT id, title, valid_from, valid_to FROM offers WHERE place_id = $1
     ORDER BY valid_from, valid_to, title`,
    [placeId],
  );
}

export function listAnnouncements(database, placeId) {
  return database.queryRows(
    `SELECT id, title, body, starts_at, expires_at FROM announcements WHERE place_id = $1
     ORDER BY starts_at, expires_at, title, body`,
    [placeId],
  );
}

/** Returns the latest certificate, followed by the verified one if that is another. */
export function listCurrentCertificates(database, placeId) {
  return database.queryRows(
    `SELECT id, issuer, valid_until, image_key, status,
       CASE WHEN status <> 'verified' THEN decision_reason END AS decision_reason
     FROM (
       SELECT *, row_number() OVER (ORDER BY status = 'pending' DESC, created_at DESC) AS recency
       FROM certificates WHERE place_id = $1
     ) AS ranked
     WHERE recency = 1 OR status = 'verified' ORDER BY recency`,
    [placeId],
  );
}

export async function replaceMenu(transaction, placeId, menu) {
  await transaction.queryRows('DELETE FROM menu_items WHERE place_id = $1', [placeId]);
  await transaction.queryRows(
    `INSERT INTO menu_items (place_id, sort_index, name, price, note)
     SELECT $1, "sortIndex", name, price, note
     FROM json_to_recordset($2) AS item ("sortIndex" integer, name text, price numeric, note text)`,
    [placeId, JSON.stringify(menu.map((item, sortIndex) => ({ ...item, sortIndex })))],
  );
}

export async function replaceOffers(transaction, placeId, offers) {
  await transaction.queryRows('DELETE FROM offers WHERE place_id = $1', [placeId]);
  await transaction.queryRows(
    `INSERT INTO offers (place_id, title, valid_from, valid_to)
     SELECT $1, offer.*
     FROM json_to_recordset($2) AS offer (title text, "validFrom" date, "validTo" date)`,
    [placeId, JSON.stringify(offers)],
  );
}

export async function replaceAnnouncements(transaction, placeId, announcements) {
  await transaction.queryRows('DELETE FROM announcements WHERE place_id = $1', [placeId]);
  await transaction.queryRows(
    `INSERT INTO announcements (place_id, title, body, starts_at, expires_at)
     SELECT $1, announcement.* FROM json_to_recordset($2)
       AS announcement (title text, body text, "startsAt" date, "expiresAt" date)`,
    [placeId, JSON.stringify(announcements)],
  );
}

/** The replacement has a new id, so a moderator cannot verify values that they have not seen. */
export async function replacePendingCertificate(transaction, certificate, now) {
  const { placeId, userId, issuer, validUntil, imageKey } = certificate;
  await transaction.queryRows(
    "DELETE FROM certificates WHERE place_id = $1 AND status = 'pending'",
    [placeId],
  );
  await transaction.queryRows(
    `INSERT INTO certificates (place_id, user_id, issuer, valid_until, image_key, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [placeId, userId, issuer, validUntil, imageKey, now],
  );
}
