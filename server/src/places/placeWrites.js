import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { COUNTRIES } from '../../../domain/countries.js';
import { toCartesianPoint } from '../../../domain/distance.js';
import { computeOpenRanges } from '../../../domain/openingHours.js';
import { listPlaceSearchWords } from '../../../domain/textSearch.js';
import { ConflictError } from '../errors.js';
import { formatFilterKeys } from './filterKeys.js';
import { formatSearchKeys } from './searchKeys.js';

// Every write of a place's own fields goes through this module, which derives the search columns.

const PLACE_DEFAULTS = {
  name: null,
  nameAr: null,
  cityId: null,
  address: '',
  phone: null,
  website: null,
  languages: [],
  facilities: [],
  hours: null,
  halalListing: null,
  source: 'community',
  editedFields: [],
  status: 'active',
};

const WRITTEN_COLUMNS = `name, name_ar, category, country, city_id, city, address, lat, lng,
  time_zone, phone, website, languages, facilities, hours, halal_listing, source, edited_fields,
  status, updated_at, position, open_minutes, filter_keys, search_keys`;

function formatOpenMinutes(openRanges) {
  const ranges = openRanges.map(([start, end]) => `[${start},${end})`);
  return `{${ranges.join(',')}}`;
}

function toRecord(place, now) {
  const openRanges = place.hours && computeOpenRanges(place.hours);
  const searchWords = listPlaceSearchWords(place);
  return {
    id: place.id,
    name: place.name,
    name_ar: place.nameAr,
    category: place.category,
    country: place.country,
    city_id: place.cityId,
    city: place.city,
    address: place.address,
    lat: place.lat,
    lng: place.lng,
    time_zone: COUNTRIES[place.country].timeZone,
    phone: place.phone,
    website: place.website,
    languages: place.languages,
    facilities: place.facilities,
    hours: place.hours,
    halal_listing: place.halalListing,
    source: place.source,
    edited_fields: place.editedFields,
    status: place.status,
    updated_at: now,
    position: `(${toCartesianPoint(place)})`,
    open_minutes: openRanges && formatOpenMinutes(openRanges),
    filter_keys: formatFilterKeys({ ...place, openRanges, searchWords }),
    search_keys: formatSearchKeys(searchWords, place.category),
  };
}

/** Inserts places that have at least category, country, city, lat and lng. Returns their ids. */
export async function insertPlaces(database, places, now) {
  const records = places.map((place) =>
    toRecord({ id: randomUUID(), ...PLACE_DEFAULTS, ...place }, now),
  );
  await database.queryRows(
    `INSERT INTO places (id, ${WRITTEN_COLUMNS})
     SELECT id, ${WRITTEN_COLUMNS} FROM json_populate_recordset(null::places, $1)`,
    [JSON.stringify(records)],
  );
  return records.map((record) => record.id);
}

/** Overwrites places with whole records that the caller read with PLACE_COLUMNS and locked. */
export async function updatePlaces(transaction, places, now) {
  await transaction.queryRows(
    `UPDATE places SET version = places.version + 1,
       (${WRITTEN_COLUMNS}) = (SELECT ${WRITTEN_COLUMNS} FROM (SELECT changed.*) AS source)
     FROM json_populate_recordset(null::places, $1) AS changed
     WHERE places.id = changed.id`,
    [JSON.stringify(places.map((place) => toRecord(place, now)))],
  );
}

/**
 * Saves an owner's or moderator's `changes` to a place from lockPlace, and protects the changed
 * fields from later imports. With no changes it only increments the version.
 */
export async function editPlace(transaction, place, changes, now) {
  const changedFields = Object.keys(changes).filter(
    (field) => !isDeepStrictEqual(changes[field], place[field]),
  );
  const editedFields = [...new Set([...place.editedFields, ...changedFields])];
  await updatePlaces(transaction, [{ ...place, ...changes, editedFields }], now);
}

export function assertCurrentVersion(place, version) {
  if (version !== place.version) {
    throw new ConflictError(
      'stale_version',
      `version must be the place's current version ${place.version}, received ${version}`,
    );
  }
}
