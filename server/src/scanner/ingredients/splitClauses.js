import { isSubstance } from './kindQueries.js';
import { CLAUSE_BOUNDARY_KINDS } from './rules/kinds.js';

// These languages put the main noun first: "vinaigre de vin" against "wine vinegar".
const HEAD_FIRST_LANGUAGES = ['fr', 'ar'];

function isHeadFirstLanguage(language) {
  return HEAD_FIRST_LANGUAGES.includes(language);
}

function findHead(nouns, index) {
  const { isLinked, languages } = nouns[index];
  const [previous, next] = [nouns[index - 1], nouns[index + 1]];
  if (isLinked && previous) return previous;
  if (!languages.some(isHeadFirstLanguage)) return next;
  // "Bovine" is both English and French, so the next noun's language decides.
  const canPrecedeHead = !languages.every(isHeadFirstLanguage);
  return canPrecedeHead && next && !next.languages.every(isHeadFirstLanguage) ? next : previous;
}

function linkHeads(nouns) {
  nouns.forEach((noun, index) => {
    noun.head = findHead(nouns, index);
    noun.head?.dependentKinds.push(noun.kind);
  });
}

/**
 * Splits an entry's parts at "and", "or" and "with". Each clause has the `kinds` of its parts and
 * its `nouns`, one for each substance. A noun's `head` is the noun that it describes: in "turkey
 * ham" and "jambon de dinde" the turkey's head is the ham, whose `dependentKinds` has the turkey's.
 */
export function splitClauses(parts) {
  const clauses = [{ kinds: new Set(), nouns: [] }];
  let isLinked = false;
  for (const part of parts) {
    const { kind, languages, isSuspended } = part;
    if (CLAUSE_BOUNDARY_KINDS.includes(kind)) {
      clauses.push({ kinds: new Set(), nouns: [] });
      isLinked = false;
      continue;
    }
    clauses.at(-1).kinds.add(kind);
    if (kind === 'link') isLinked = true;
    if (!isSubstance(part)) continue;
    clauses.at(-1).nouns.push({
      kind,
      isLinked,
      isSuspended,
      languages,
      head: undefined,
      dependentKinds: [],
    });
    isLinked = false;
  }
  for (const { nouns } of clauses) linkHeads(nouns);
  return clauses;
}
