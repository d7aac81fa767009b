import { hasKind, isConcern, isSubstance } from './kindQueries.js';
import { CLAUSE_BOUNDARY_KINDS, NEGATION_KINDS } from './rules/kinds.js';

const SKIPPED_KINDS = ['filler', 'link'];
const CLAIM_KINDS = ['form', 'nutrient', 'additive_class', 'modifier', ...SKIPPED_KINDS];
const COORDINATOR_KINDS = ['conjunction', 'alternative'];
// "Not certified halal" must not read as halal, however far the negation reaches.
const CLAIMED_KINDS = ['halal', 'vegetarian'];

/**
 * Returns the parts that a negation covers, from `candidates` in order of distance. It covers one
 * word, so "sans couenne jambon" keeps the ham, and one more after each "or". A claim that stands
 * alone also covers whole terms and "and": "sans viande de porc et alcool".
 */
function takeNegatedParts(candidates, isClaim) {
  const negated = [];
  let lastWord = null;
  let expectsWord = true;
  for (const part of candidates) {
    const continuesTerm =
      isClaim &&
      lastWord !== null &&
      (isConcern(lastWord) || CLAIM_KINDS.includes(lastWord.kind)) &&
      (isConcern(part) || CLAIM_KINDS.includes(part.kind));
    if (part.kind === 'alternative' || (isClaim && part.kind === 'conjunction')) {
      expectsWord = true;
    } else if (CLAUSE_BOUNDARY_KINDS.includes(part.kind)) {
      break;
    } else if (!(expectsWord && SKIPPED_KINDS.includes(part.kind))) {
      if (!expectsWord && !continuesTerm && part.start !== lastWord.start) break;
      lastWord = part;
      expectsWord = false;
    }
    negated.push(part);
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
