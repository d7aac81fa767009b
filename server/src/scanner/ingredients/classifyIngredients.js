import { LIMITS } from '../../../../domain/limits.js';
import { countCharacters, normalizeText } from '../../../../domain/text.js';
import { getReasonText, getVerdict } from './reasons.js';

const HEADING = /(?:ingr[eé]di[eë]nt(?:s|en)|zutaten|içindekiler|المكونات)\s*:/iu;
const RULES = [
  [/gelatin|jelatin|جيلاتين/, 'gelatin', ['gelatin']],
  [/\b(?:pork|porc|varken|schwein|domuz|bacon)/, 'pork', ['pork']],
  [/^(?:alcohol|wine|rum)$/, 'alcohol', ['alcohol']],
  [/^(?:carmine|e ?120)$/, 'carmine', ['carmine']],
  [/^(?:aroma|flavouring)$/, 'flavouring', []],
  [/^(?:sugar|suiker|glucose syrup|wheat flour)$/, 'plant', []],
  [/^(?:water|salt|zout)$/, 'mineral', []],
  [/^citric acid$/, 'additive', []],
  [/^/, 'not_recognized', []],
];

/** Classifies each ingredient of a label's text by the rule list. */
export function classifyIngredients(text, { language = 'en' } = {}) {
  const characterCount = countCharacters(text);
  if (characterCount > LIMITS.ingredientsTextLength) {
    throw new RangeError(
      `text must have at most ${LIMITS.ingredientsTextLength} characters, received ${characterCount}`,
    );
  }
  const items = text
    .replace(HEADING, ',')
    .split(/[,;:.()،]/)
    .map((ingredient) => ingredient.trim())
    .filter(Boolean)
    .map((ingredient) => {
      const name = normalizeText(ingredient);
      const [, reasonCode, concernGroups] = RULES.find(([pattern]) => pattern.test(name));
      return {
        ingredient,
        verdict: getVerdict(reasonCode),
        reasonCode,
        reason: getReasonText(reasonCode, language),
        concernGroups,
        isRuleMatch: reasonCode !== 'not_recognized',
      };
    });
  return { items, notes: [], hasListHeading: HEADING.test(text) };
}
