import { hasKind, isSubstance } from './kindQueries.js';
import { REASON_CODES } from './reasons.js';
import { NO_FINDING, refineNoun } from './refineNoun.js';
import { SUBSTANCE_KINDS } from './rules/kinds.js';
import { splitClauses } from './splitClauses.js';

const PRECEDENCE = new Map(REASON_CODES.map((reasonCode, index) => [reasonCode, index]));
const GENERIC_KINDS = ['form', 'additive_class'];
// A single name in brackets is usually an allergen, not a recipe: "cheese (milk)".
const MIN_COMPONENT_COUNT = 2;

function listComponents({ children }) {
  if (children.length > 0 && hasKind(children[0].parts, ['contains'])) return [];
  return children.filter(({ role, parts }) => role === 'list' && parts.some(isSubstance));
}

function describeEntry(entry, clauses) {
  const components = listComponents(entry);
  const nouns = clauses.length === 1 ? clauses[0].nouns : clauses.flatMap(({ nouns }) => nouns);
  return {
    nouns,
    kinds: new Set(entry.parts.map(({ kind }) => kind)),
    hasNamedSubstance: nouns.some(({ kind }) => !GENERIC_KINDS.includes(kind)),
    isOnlyChild: entry.bracket !== null && entry.parent?.children.length === 1,
    hasComponents: components.length >= MIN_COMPONENT_COUNT,
    firstComponentKinds: [...new Set(components[0]?.parts.map(({ kind }) => kind))],
  };
}

/**
 * Returns `{ entry, reasonCode, concernGroups }` with the gravest reason and the groups of all
 * nouns. Returns null for an entry that names no substance of its own, such as "emulsifier:".
 */
export function assessEntry(entry) {
  const clauses = splitClauses(entry.parts);
  const description = describeEntry(entry, clauses);
  const reasonCodes = [];
  const concernGroups = new Set();
  for (const clause of clauses) {
    for (const noun of clause.nouns) {
      const refinedCode = refineNoun(noun, clause, description);
      if (refinedCode === NO_FINDING) continue;
      const result = SUBSTANCE_KINDS[noun.kind];
      reasonCodes.push(refinedCode ?? result.reasonCode);
      if (!refinedCode) result.concernGroups?.forEach((group) => concernGroups.add(group));
      if (refinedCode === 'pork') concernGroups.add('pork');
    }
  }
  if (reasonCodes.length === 0) return null;
  const reasonCode = reasonCodes.reduce((gravest, candidate) =>
    PRECEDENCE.get(candidate) < PRECEDENCE.get(gravest) ? candidate : gravest,
  );
  const isPorkGelatin = description.kinds.has('pig') && concernGroups.has('gelatin');
  return {
    entry,
    reasonCode: isPorkGelatin ? 'pork_gelatin' : reasonCode,
    concernGroups: [...concernGroups],
  };
}
