import { parseSearchTerms } from '../../../../domain/textSearch.js';
import { createLocalTimeLookup } from '../../../../domain/timeZones.js';
import { findLikelyDuplicates } from '../../contributions/likelyDuplicates.js';
import { queryPage } from '../../http/cursors.js';
import { getPlace, toPlaceSummary } from '../../places/placeQueries.js';
import { formatSearchQuery } from '../../places/searchKeys.js';
import { PHOTO_COLUMNS, REVIEW_COLUMNS, selectMember, selectPlace } from './columns.js';

/** Returns the place in any status, with what a moderator can revoke or merge. */
export async function getModeratedPlace(database, placeId, now) {
  const { editedFields, ownerId, ...place } = await getPlace(database, placeId, {
    includeHidden: true,
  });
  const related = await database.queryRow(
    `SELECT ${selectMember('$2')} AS owner,
       (SELECT json_build_object('id', id, 'issuer', issuer, 'validUntil', valid_until)
        FROM certificates WHERE place_id = $1 AND status = 'verified') AS certificate`,
    [placeId, ownerId],
  );
  const matches = await findLikelyDuplicates(database, { ...place, name: place.name ?? '' }, now);
  return {
    ...toPlaceSummary(place, createLocalTimeLookup(now)),
    ...related,
    duplicates: matches.filter((match) => match.id !== placeId),
  };
}

async function listPlaceContent(database, { tableName, columns }, placeId, { status, cursor }) {
  await getPlace(database, placeId, { includeHidden: true });
  return queryPage(
    database,
    `SELECT ${columns} FROM ${tableName} WHERE place_id = $1 AND ($2::text IS NULL OR status = $2)`,
    [placeId, status],
    { cursor },
  );
}

export function listPlaceReviews(database, placeId, options) {
  const source = { tableName: 'reviews', columns: REVIEW_COLUMNS };
  return listPlaceContent(database, source, placeId, options);
}

export function listPlacePhotos(database, placeId, options) {
  const source = { tableName: 'photos', columns: PHOTO_COLUMNS };
  return listPlaceContent(database, source, placeId, options);
}

/** Lists the closed and hidden places that can be reopened, last changed first. */
export async function listUnlistedPlaces(database, { q = '', cursor }) {
  const terms = parseSearchTerms(q);
  const page = await queryPage(
    database,
    `SELECT id, updated_at AS created_at, ${selectPlace('unlisted.id')} AS place
     FROM places AS unlisted WHERE status <> 'active' AND merged_into_id IS NULL
       AND ($1::tsquery IS NULL OR search_keys @@ $1)`,
    [terms.length > 0 ? formatSearchQuery(terms) : null],
    { cursor },
  );
  return { ...page, items: page.items.map((row) => row.place) };
}

export function listSuspensions(database, { cursor }) {
  return queryPage(
    database,
    `SELECT id, suspended_at AS created_at, suspension_reason AS reason,
       ${selectMember('suspended.id')} AS member
     FROM users AS suspended WHERE suspended_at IS NOT NULL`,
    [],
    { cursor },
  );
}
