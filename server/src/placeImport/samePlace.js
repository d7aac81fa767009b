import { computeDistanceMeters } from '../../../domain/distance.js';
import { normalizeText } from '../../../domain/text.js';
import { toNameKey } from '../cities/cityNames.js';

/** Covers the largest distance below, up to latitude 70. */
export const SAME_PLACE_RANGE_DEGREES = { lat: 0.001, lng: 0.003 };

// The largest distances at which two elements are one place. A building's position is its centre,
// so its entrance node can be some way off, while two nodes that are apart are two doors.
const RANGE_METERS = {
  // A member places a pin by hand.
  suggestedName: 75,
  sameMosqueName: 75,
  sameBusinessName: 20,
  unnamedWithBuilding: 40,
  unnamedNodes: 10,
  otherNameWithBuilding: 10,
};

// Words that do not tell one mosque from another.
const GENERIC_WORDS = new Set(
  normalizeText(
    `mosque moskee Moschee mosquée masjid mescit mescid cami camii džamija xhamia مسجد جامع
     islamic islamitisch islamitische islamisch islamische islamisches islamischer islamique
     centre center centrum Zentrum Kulturzentrum cultureel culturel Gemeinde Verein stichting
     e.V. eV al el an ar as de der het la le the van`,
  ).split(' '),
);

function listDistinctiveWords(name) {
  return normalizeText(name ?? '')
    .split(' ')
    .filter((word) => word && !GENERIC_WORDS.has(word));
}

/** 'Fatih Camii' is distinctive; 'Moschee' and null are not. */
export function isDistinctiveName(name) {
  return listDistinctiveWords(name).length > 0;
}

/** 'Fatih Moschee' matches 'DITIB Fatih Camii', and 'Es-Salam' matches 'Moskee Essalam'. */
function haveMatchingNames(first, second) {
  const [fewerWords, moreWords] = [first, second]
    .map(({ name }) => listDistinctiveWords(name))
    .sort((firstWords, secondWords) => firstWords.length - secondWords.length);
  return (
    fewerWords.every((word) => moreWords.includes(word)) ||
    fewerWords.join('') === moreWords.join('')
  );
}

function haveConflictingAddresses(first, second) {
  return first.address && second.address && toNameKey(first.address) !== toNameKey(second.address);
}

function getRangeMeters(first, second) {
  const areBothNamed = isDistinctiveName(first.name) && isDistinctiveName(second.name);
  const isNameMatch = areBothNamed && haveMatchingNames(first, second);
  if (isNameMatch && (first.isSuggested || second.isSuggested)) return RANGE_METERS.suggestedName;
  if (first.category !== 'mosque') {
    const isSameBusiness =
      toNameKey(first.name) === toNameKey(second.name) && !haveConflictingAddresses(first, second);
    return isSameBusiness ? RANGE_METERS.sameBusinessName : null;
  }
  if (isNameMatch) return RANGE_METERS.sameMosqueName;
  if (haveConflictingAddresses(first, second)) return null;

  const areBothNodes = first.isNode && second.isNode;
  if (areBothNamed) return areBothNodes ? null : RANGE_METERS.otherNameWithBuilding;
  return areBothNodes ? RANGE_METERS.unnamedNodes : RANGE_METERS.unnamedWithBuilding;
}

/** Compares two `{ name, category, address, lat, lng, isNode, isSuggested }`. */
export function isSamePlace(first, second) {
  if (first.category !== second.category) return false;
  const rangeMeters = getRangeMeters(first, second);
  return rangeMeters !== null && computeDistanceMeters(first, second) <= rangeMeters;
}
