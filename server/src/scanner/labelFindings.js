import { LIMITS } from '../../../domain/limits.js';
import { countCharacters } from '../../../domain/text.js';
import { classifyIngredients } from './ingredients/classifyIngredients.js';
import { getVerdict } from './ingredients/reasons.js';
import { mergeRepetitions } from './repetitions.js';

const MIN_OCR_CONFIDENCE = 60;
const MIN_RECOGNIZED_SHARE = 0.5;
// The front of a pack or a nutrition table also names a food or two.
const MIN_ITEMS_WITHOUT_HEADING = 4;
// Words for other meat are common in the names of brands and of vegetarian products.
const NAME_GROUPS = ['pork', 'alcohol'];

function isConcern({ verdict }) {
  return verdict === 'concern';
}

/** Returns the `items` and `notes` that the rules give for a text, each ingredient once. */
export function classifyLabel(text, { isOcrText }) {
  const { items, notes, hasListHeading } = classifyIngredients(text, { isOcrText });
  return {
    items: mergeRepetitions(items, text),
    notes: mergeRepetitions(notes, text),
    hasListHeading,
  };
}

/** Returns the findings for an OCR reading, or null if they could be falsely reassuring. */
export function classifyReading({ text, confidence }) {
  if (countCharacters(text) > LIMITS.ingredientsTextLength) return null;
  const findings = classifyLabel(text, { isOcrText: true });
  const { items, hasListHeading } = findings;
  // A concern is worth showing however little of the rest was legible.
  if (items.some(isConcern)) return findings;

  const recognizedCount = items.filter((item) => item.isRuleMatch).length;
  const isLegible =
    confidence >= MIN_OCR_CONFIDENCE &&
    recognizedCount >= items.length * MIN_RECOGNIZED_SHARE &&
    recognizedCount >= (hasListHeading ? 1 : MIN_ITEMS_WITHOUT_HEADING);
  return isLegible ? findings : null;
}

/** Returns an item for what the product's record says and its ingredient list does not, if any. */
export function listProductItems(product, items) {
  const createItem = (reasonCode, concernGroups) => ({
    ingredient: product.name || product.barcode,
    verdict: getVerdict(reasonCode),
    reasonCode,
    concernGroups,
    isRuleMatch: true,
  });
  if (product.isAlcoholic && !items.some((item) => item.concernGroups.includes('alcohol'))) {
    return [createItem('alcohol', ['alcohol'])];
  }
  // A "Cider" lists only apples, and the list of a "Ham sandwich" can be incomplete.
  const isNameContradicting =
    !items.some(isConcern) &&
    classifyIngredients(product.name).items.some(({ concernGroups }) =>
      concernGroups.some((group) => NAME_GROUPS.includes(group)),
    );
  return isNameContradicting ? [createItem('mentioned', [])] : [];
}
