import { hasKind, isConcern, isSubstance } from './kindQueries.js';
import {
  CLAUSE_BOUNDARY_KINDS,
  COORDINATOR_KINDS,
  NEGATION_KINDS,
  SPECIES_KINDS,
} from './rules/kinds.js';

const SKIPPED_KINDS = ['filler', 'link'];
const ANIMAL_KINDS = ['pig', 'animal_origin', ...SPECIES_KINDS];
const GENERIC_KINDS = [
  'meat',
  'gelatin',
  'rennet',
  'animal_fat',
  'nutrient',
  'form',
  'additive_class',
];
// These languages join two nouns without a preposition.
const UNLINKED_LANGUAGES = ['ar', 'tr'];
// "Not certified halal" must not read as halal, however far the negation reaches.
const CLAIMED_KINDS = ['halal', 'vegetarian'];

/** Tests whether two nouns are one name: "pork fat", "viande de porc" or "لحم الخنزير". */
function continuesName(previous, part, isLinked) {
  if (ANIMAL_KINDS.includes(previous.kind)) return GENERIC_KINDS.includes(part.kind);
  const isJoined =
    isLinked ||
    part.kind === 'animal_origin' ||
    part.languages.some((code) => UNLINKED_LANGUAGES.includes(code));
  return isJoined && GENERIC_KINDS.includes(previous.kind) && ANIMAL_KINDS.includes(part.kind);
}

/**
 * Returns the parts that a negation covers, from `candidates` in order of distance. It covers one
 * word, so "no salt ham" keeps the ham, and one more after each "or". A claim that stands alone
 * also covers two-noun names and "and": "sans viande de porc et alcool".
 */
function takeNegatedParts(candidates, isClaim) {
  const negated = [];
  let expectsWord = true;
  let isLinked = false;
  for (const part of candidates) {
    const previous = negated.at(-1);
    const isEnumerable = previous && (isConcern(previous) || GENERIC_KINDS.includes(previous.kind));
    if (part.kind === 'alternative' || (part.kind === 'conjunction' && isClaim && isEnumerable)) {
      expectsWord = true;
    } else if (CLAUSE_BOUNDARY_KINDS.includes(part.kind)) {
      break;
    } else if (SKIPPED_KINDS.includes(part.kind)) {
      isLinked = true;
    } else if (
      expectsWord ||
      part.start === previous.start ||
      (isClaim && continuesName(previous, part, isLinked))
    ) {
      negated.push(part);
      expectsWord = isLinked = false;
    } else {
      break;
    }
  }
  return negated;
}

function findNegatedParts(parts, startIndex, index, endIndex) {
  const before = parts.slice(startIndex, index).reverse();
  const after = parts.slice(index + 1, endIndex);
  switch (parts[index].kind) {
    case 'negation':
      return takeNegatedParts(after, startIndex === 0 && !before.some(isSubstance));
    case 'negation_verb':
      return takeNegatedParts(before, true);
    default: {
      // "Pork and alcohol free" is a claim, while "ham fat free" names ham.
      const isClaim =
        after.length === 0 &&
        before.every((part) => isConcern(part) || COORDINATOR_KINDS.includes(part.kind));
      const hasDrink = hasKind(before, ['wine', 'alcoholic_drink']);
      return isClaim && !hasDrink ? before : before.slice(0, 1);
    }
  }
}

/** Removes the negated parts of an entry. Negated alcohol becomes the qualifier 'dealcoholized'. */
export function applyNegation(parts) {
  if (!hasKind(parts, NEGATION_KINDS)) return parts;
  const indexes = [...parts.keys()].filter((index) => NEGATION_KINDS.includes(parts[index].kind));
  const negated = new Set(
    indexes.flatMap((index, order) =>
      findNegatedParts(parts, (indexes[order - 1] ?? -1) + 1, index, indexes[order + 1]),
    ),
  );
  return parts.flatMap((part) => {
    if (negated.has(part)) return part.kind === 'ethanol' ? { ...part, kind: 'dealcoholized' } : [];
    return CLAIMED_KINDS.includes(part.kind) ? [] : part;
  });
}
