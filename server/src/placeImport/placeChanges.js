import { isDeepStrictEqual } from 'node:util';
import { computeDistanceMeters } from '../../../domain/distance.js';
import { isDistinctiveName } from './samePlace.js';

// An edit of one of these fields protects all of them, since they only make sense together.
const LOCATION_FIELDS = ['lat', 'lng', 'cityId', 'city', 'country'];

function isEmpty(value) {
  return value === null || value.length === 0;
}

/** Returns the first place, with its empty fields filled from the others. */
export function combinePlaces([firstPlace, ...otherPlaces]) {
  const combined = { ...firstPlace };
  for (const place of otherPlaces) {
    for (const field of Object.keys(combined)) {
      if (isEmpty(combined[field]) && !LOCATION_FIELDS.includes(field))
        combined[field] = place[field];
    }
  }
  return combined;
}

// The element at the stored position leads, so that the choice survives a moderator's merge.
function combineSources(storedPlace, candidates) {
  const sortedPlaces = candidates
    .map((candidate) => candidate.place)
    .sort(
      (first, second) =>
        isDistinctiveName(second.name) - isDistinctiveName(first.name) ||
        computeDistanceMeters(first, storedPlace) - computeDistanceMeters(second, storedPlace),
    );
  const source = combinePlaces(sortedPlaces);
  const hasAllElements = storedPlace.osmIds.every((osmId) =>
    candidates.some((candidate) => candidate.osmId === osmId),
  );
  if (hasAllElements) return source;

  // The elements that this file lacks may be where the other values came from.
  const isNameWorse = isDistinctiveName(storedPlace.name) && !isDistinctiveName(source.name);
  return combinePlaces([isNameWorse ? { ...source, name: null } : source, storedPlace]);
}

/** Returns the fields of `storedPlace` that its candidates change and nobody has edited. */
export function computeChanges(storedPlace, candidates) {
  const { editedFields } = storedPlace;
  const isLocationEdited = LOCATION_FIELDS.some((field) => editedFields.includes(field));
  const protectedFields = [...editedFields, ...(isLocationEdited ? LOCATION_FIELDS : [])];
  const changes = Object.fromEntries(
    Object.entries(combineSources(storedPlace, candidates)).filter(
      ([field, value]) =>
        !protectedFields.includes(field) && !isDeepStrictEqual(value, storedPlace[field]),
    ),
  );

  // Only a mosque may be unnamed, and an edit can protect one of the two fields without the other.
  const { name, category } = { ...storedPlace, ...changes };
  if (name === null && category !== 'mosque') {
    delete changes.name;
    delete changes.category;
  }
  return changes;
}
