import { isSubstance } from './kindQueries.js';
import { CLAUSE_BOUNDARY_KINDS } from './rules/kinds.js';

// These languages put the main noun first: "vinaigre de vin" against "wine vinegar".
const HEAD_FIRST_LANGUAGES = ['fr', 'ar'];

function isHeadFirst({ languages }) {
  return languages.length > 0 && languages.every((code) => HEAD_FIRST_LANGUAGES.includes(code));
}

function linkHeads(nouns) {
  nouns.forEach((noun, index) => {
    const describesPrevious = index > 0 && noun.isLinked;
    noun.head = nouns[describesPrevious || noun.isHeadFirst ? index - 1 : index + 1] ?? null;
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
    const { kind, isSuspended } = part;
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
      isHeadFirst: isHeadFirst(part),
      head: null,
      dependentKinds: [],
    });
    isLinked = false;
  }
  for (const { nouns } of clauses) linkHeads(nouns);
  return clauses;
}
