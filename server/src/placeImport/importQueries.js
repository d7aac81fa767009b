import { PLACE_COLUMNS } from '../places/placeQueries.js';

const OSM_IDS = 'ARRAY(SELECT osm_id FROM place_osm_elements WHERE place_id = places.id)';

/** Makes concurrent imports take turns, until the transaction ends. */
export function lockImport(transaction) {
  return transaction.queryRows(`SELECT pg_advisory_xact_lock(hashtext('importPlaces'))`);
}

/** Returns every place with its `osmIds`, which are empty for one that only a member suggested. */
export function listStoredPlaces(database) {
  return database.queryRows(
    `SELECT ${PLACE_COLUMNS}, array_remove(array_agg(osm_id), NULL) AS osm_ids
     FROM places LEFT JOIN place_osm_elements ON place_id = places.id
     GROUP BY places.id ORDER BY places.id`,
  );
}

export function lockImportedPlaces(transaction, placeIds) {
  return transaction.queryRows(
    `SELECT ${PLACE_COLUMNS}, ${OSM_IDS} AS osm_ids
     FROM places WHERE id = ANY ($1) ORDER BY id FOR NO KEY UPDATE`,
    [placeIds],
  );
}

/** Records each `{ osmId, placeId }`. */
export function linkElements(transaction, links) {
  return transaction.queryRows(
    'INSERT INTO place_osm_elements (osm_id, place_id) SELECT * FROM unnest($1::text[], $2::uuid[])',
    [links.map((link) => link.osmId), links.map((link) => link.placeId)],
  );
}
