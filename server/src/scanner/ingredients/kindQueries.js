import { getVerdict } from './reasons.js';
import { SUBSTANCE_KINDS } from './rules/kinds.js';

const KIND_VERDICTS = new Map(
  Object.entries(SUBSTANCE_KINDS).map(([kind, { reasonCode }]) => [kind, getVerdict(reasonCode)]),
);

export function isSubstance({ kind }) {
  return KIND_VERDICTS.has(kind);
}

export function isConcern({ kind }) {
  return KIND_VERDICTS.get(kind) === 'concern';
}

export function isOkSubstance({ kind }) {
  return KIND_VERDICTS.get(kind) === 'ok';
}

export function hasKind(parts, kinds) {
  return parts.some((part) => kinds.includes(part.kind));
}
