import { resolvePlaceCity } from '../cities/resolveCity.js';
import { createOnce } from '../database/idempotency.js';
import { UnprocessableError } from '../errors.js';
import { queryPage } from '../http/cursors.js';
import { readLanguages, readPhone, readWebsite } from '../places/contactFields.js';

const SELECT_SUGGESTIONS = `SELECT id, name, category, address, status, place_id, decision_reason,
  decided_at, created_at FROM suggestions`;

async function insertSuggestion(transaction, { userId, input, now }) {
  const location = await resolvePlaceCity(transaction, input);
  if (!location) {
    throw new UnprocessableError('outside_coverage', 'lat and lng must be in a covered country');
  }
  const { id } = await transaction.queryRow(
    `INSERT INTO suggestions (user_id, name, category, address, lat, lng, phone, website,
       languages, facilities, note, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12) RETURNING id`,
    [
      userId,
      input.name.trim(),
      input.category,
      input.address.trim(),
      input.lat,
      input.lng,
      readPhone(input.phone?.trim(), location.country),
      readWebsite(input.website?.trim()),
      readLanguages(input.languages ?? []),
      input.facilities ?? [],
      input.note?.trim() ?? '',
      now,
    ],
  );
  return id;
}

export function createSuggestion(database, { userId, input, idempotencyKey, now }) {
  return database.runTransaction(async (transaction) => {
    const suggestionId = await createOnce(
      transaction,
      { userId, operation: 'createSuggestion', idempotencyKey },
      () => insertSuggestion(transaction, { userId, input, now }),
    );
    return transaction.queryRow(`${SELECT_SUGGESTIONS} WHERE id = $1`, [suggestionId]);
  });
}

export function listOwnSuggestions(database, userId, cursor) {
  return queryPage(database, `${SELECT_SUGGESTIONS} WHERE user_id = $1`, [userId], { cursor });
}
