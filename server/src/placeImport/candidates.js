import { classifyTags } from './classifyTags.js';
import { convertOpeningHours } from './convertOpeningHours.js';
import { readName, readPlaceFields } from './placeFields.js';

function findSkipReason({ osmId, position, tags }, category) {
  if (!osmId) return 'no OpenStreetMap id';
  if (!position) return 'no position';
  return category === 'mosque' || readName(tags) ? null : 'no name';
}

/**
 * Returns `{ candidates, skipReasons }`. A candidate is `{ osmId, place }` for an element that
 * belongs in the directory; several candidates can turn out to be one place.
 */
export function readCandidates(elements, cityLocator) {
  const hoursByValue = new Map();
  function readHours({ opening_hours: value }) {
    if (!hoursByValue.has(value)) hoursByValue.set(value, convertOpeningHours(value));
    return hoursByValue.get(value);
  }

  function readCandidate(element) {
    const { osmId, position, tags } = element;
    const { category, skipReason = findSkipReason(element, category) } = classifyTags(tags);
    if (skipReason) return { skipReason };
    const placeCity = cityLocator.findCity(element);
    if (!placeCity) return { skipReason: 'outside the covered countries' };
    const fields = readPlaceFields(tags, placeCity.country);
    return {
      osmId,
      place: { category, ...position, ...placeCity, ...fields, hours: readHours(tags) },
    };
  }

  const results = elements.map(readCandidate);
  return {
    candidates: results.filter((result) => result.place),
    skipReasons: results.flatMap((result) => result.skipReason ?? []),
  };
}
