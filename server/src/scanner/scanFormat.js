import { getReasonText } from './ingredients/reasons.js';

const VERDICT_ORDER = ['concern', 'unknown', 'ok'];
const PREVIEW_INGREDIENT_COUNT = 3;

function sortByVerdict(items) {
  return VERDICT_ORDER.flatMap((verdict) => items.filter((item) => item.verdict === verdict));
}

/** Drops what the classifier adds for its callers, such as the reason in one language. */
export function toStoredFinding({ reason, isRuleMatch, ...finding }) {
  return finding;
}

function formatNote({ ingredient, reasonCode, concernGroups, explanations }, language) {
  const reason = explanations?.[language] || getReasonText(reasonCode, language);
  return { ingredient, reason, concernGroups };
}

function formatItem(item, language) {
  const { verdict, isAiAssessed = false } = item;
  return { ...formatNote(item, language), verdict, isAiAssessed };
}

function describeScan({ id, barcode, productName, source, items, notes, createdAt }) {
  const verdictCounts = { concern: 0, unknown: 0, ok: 0 };
  for (const { verdict } of items) verdictCounts[verdict] += 1;
  return {
    id,
    barcode,
    productName,
    source,
    verdictCounts,
    hasTraces: notes.length > 0,
    createdAt,
  };
}

export function formatScanSummary(scan) {
  const previewItems = sortByVerdict(scan.items).slice(0, PREVIEW_INGREDIENT_COUNT);
  return { ...describeScan(scan), previewIngredients: previewItems.map((item) => item.ingredient) };
}

export function formatScan(scan, language) {
  return {
    ...describeScan(scan),
    ingredientsText: scan.ingredientsText,
    items: sortByVerdict(scan.items).map((item) => formatItem(item, language)),
    notes: scan.notes.map((note) => formatNote(note, language)),
  };
}
