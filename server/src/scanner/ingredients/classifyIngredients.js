import { LIMITS } from '../../../../domain/limits.js';
import { countCharacters } from '../../../../domain/text.js';
import { assessEntry } from './assessEntry.js';
import { hasKind } from './kindQueries.js';
import { formatEntryName, parseLabel } from './parseLabel.js';
import { getReasonText, getVerdict } from './reasons.js';
import { SPECIES_KINDS } from './rules/kinds.js';

// Running text has many short words that are one letter away from a term of concern.
const MIN_ASIDE_NEAR_MISS_LENGTH = 6;
// The list decides what a product named "Chicken sausage" is made of.
const NAME_REASON_CODES = ['usually_pork', 'meat'];
const MEAT_REASON_CODES = ['meat', 'halal_claim'];

function isConcernFinding({ reasonCode }) {
  return getVerdict(reasonCode) === 'concern';
}

function hasLongNearMiss({ parts }) {
  return parts.some(
    ({ kind, word }) => kind === 'near_miss' && word.length >= MIN_ASIDE_NEAR_MISS_LENGTH,
  );
}

/** Removes each ok entry that has a concern among its components: "tomato sauce (tomato, ham)". */
function removeContradictedParents(findings) {
  const contradicted = new Set();
  for (const { entry } of findings.filter(isConcernFinding)) {
    if (entry.role === 'trace') continue;
    let { parent } = entry;
    for (; parent && !contradicted.has(parent); parent = parent.parent) contradicted.add(parent);
  }
  return findings.filter(
    ({ entry, reasonCode }) => !contradicted.has(entry) || getVerdict(reasonCode) !== 'ok',
  );
}

/** Keeps every finding in the list, and from other text each concern that the list lacks. */
function selectItemFindings(findings) {
  const listFindings = findings.filter(({ entry }) => entry.role === 'list');
  if (listFindings.length === findings.length) return findings;
  const listReasonCodes = new Set(listFindings.map(({ reasonCode }) => reasonCode));
  const listGroups = new Set(listFindings.flatMap(({ concernGroups }) => concernGroups));
  const listNamesMeat = MEAT_REASON_CODES.some((reasonCode) => listReasonCodes.has(reasonCode));

  return findings.flatMap((finding) => {
    const { entry, reasonCode, concernGroups } = finding;
    if (entry.role === 'list') return finding;
    if (!isConcernFinding(finding)) return hasLongNearMiss(entry) ? finding : [];
    if (entry.role === 'trace') return [];
    const isReported =
      concernGroups.length > 0
        ? concernGroups.every((group) => listGroups.has(group))
        : listReasonCodes.has(reasonCode);
    const isListedPork =
      reasonCode === 'meat' && listGroups.has('pork') && !hasKind(entry.parts, SPECIES_KINDS);
    if (isReported || isListedPork) return [];
    const isProductName =
      entry.isBeforeList && listNamesMeat && NAME_REASON_CODES.includes(reasonCode);
    return entry.role === 'mention' || isProductName
      ? { entry, reasonCode: 'mentioned', concernGroups: [] }
      : finding;
  });
}

function formatItem({ entry, reasonCode, concernGroups }, language) {
  return {
    ingredient: formatEntryName(entry),
    verdict: getVerdict(reasonCode),
    reasonCode,
    reason: getReasonText(reasonCode, language),
    concernGroups,
    isRuleMatch: reasonCode !== 'not_recognized',
  };
}

/**
 * Classifies each ingredient in a label's text by the rule list.
 *
 * `items` are in label order. `isRuleMatch` is false for an unknown item that no rule decided.
 * `notes` are the concerns in "may contain" statements. `isOcrText` makes near misses of a term of
 * concern count even when they are short or are words themselves.
 *
 * @throws {RangeError} If `text` is longer than `LIMITS.ingredientsTextLength`.
 */
export function classifyIngredients(text, { language = 'en', isOcrText = false } = {}) {
  const characterCount = countCharacters(text);
  if (characterCount > LIMITS.ingredientsTextLength) {
    throw new RangeError(
      `text must have at most ${LIMITS.ingredientsTextLength} characters, received ${characterCount}`,
    );
  }
  const { entries, hasListHeading } = parseLabel(text, { isOcrText });
  const findings = entries.map(assessEntry).filter(Boolean);
  const items = selectItemFindings(removeContradictedParents(findings)).map((finding) =>
    formatItem(finding, language),
  );
  const notes = findings
    .filter((finding) => finding.entry.role === 'trace' && isConcernFinding(finding))
    .map((finding) => {
      const { verdict, isRuleMatch, ...note } = formatItem(finding, language);
      return note;
    });
  return { items, notes, hasListHeading };
}
