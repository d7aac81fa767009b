import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { LIMITS } from '../../../../domain/limits.js';
import { classifyIngredients } from '../../../src/scanner/ingredients/classifyIngredients.js';
import { RULES } from '../../../src/scanner/ingredients/ruleList.js';
import { NEGATION_KINDS, SUBSTANCE_KINDS } from '../../../src/scanner/ingredients/rules/kinds.js';

const SETTINGS = { seed: 20_270_110, numRuns: 2000 };
const PUNCTUATION = [
  ', ',
  '; ',
  '. ',
  ': ',
  ' (',
  ') ',
  ' [',
  '] ',
  ' - ',
  '-\n',
  '\n',
  '* ',
  '، ',
];
const CONCERN_TERMS = [
  ...'pork varkensvlees saindoux Schweinespeck domuz خنزير'.split(' '),
  ...'gelatin Speisegelatine jelatin جيلاتين E120 karmijn'.split(' '),
  ...'rum likeur rhum Weinbrand şarap كحول'.split(' '),
];

function listTerms(isIncluded) {
  return RULES.filter(({ kind }) => isIncluded(kind)).flatMap(({ terms }) =>
    Object.values(terms).flatMap((spellings) => spellings.map((term) => term.replaceAll('*', ''))),
  );
}

/** Generates label-like text in which wording and punctuation are as frequent as substances. */
function generateLabel(substanceTerms, wordingTerms) {
  const fragment = fc.oneof(
    fc.constantFrom(...substanceTerms),
    fc.constantFrom(...wordingTerms),
    fc.constantFrom(...PUNCTUATION, '12,5 %', '160', 'zorblat'),
  );
  return fc.array(fragment, { maxLength: 25, size: 'max' }).map((words) => words.join(' '));
}

// "(gelatin, halal)" rightly clears the gelatin, and modifiers would crowd out the other wording.
const WORDING_TERMS = listTerms(
  (kind) => !(kind in SUBSTANCE_KINDS) && !['halal', 'modifier'].includes(kind),
);
const anyLabel = generateLabel(
  listTerms((kind) => kind in SUBSTANCE_KINDS),
  WORDING_TERMS,
);
const harmlessLabel = generateLabel(
  listTerms((kind) => ['plant', 'dairy', 'mineral', 'additive'].includes(kind)),
  WORDING_TERMS,
);
const anyText = fc.oneof(anyLabel, fc.string({ unit: 'binary', maxLength: 200, size: 'max' }));

function isConcernVisible({ items, notes }) {
  const isVisible = ({ concernGroups, reasonCode }) =>
    concernGroups.length > 0 || reasonCode === 'mentioned';
  return items.some(isVisible) || notes.length > 0;
}

function countNameCharacters({ items, notes }) {
  return [...items, ...notes].reduce((sum, { ingredient }) => sum + ingredient.length, 0);
}

describe('classifyIngredients', () => {
  it('returns named items for any text', () => {
    const property = fc.property(anyText, fc.boolean(), (text, isOcrText) => {
      const { items } = classifyIngredients(text, { isOcrText });
      expect(items.filter(({ ingredient }) => ingredient === '')).toEqual([]);
    });
    fc.assert(property, SETTINGS);
  });

  it('returns output of linear size for repeated text', () => {
    const property = fc.property(anyLabel, (fragment) => {
      const text = `${fragment} `.repeat(2000).slice(0, LIMITS.ingredientsTextLength);
      expect(countNameCharacters(classifyIngredients(text))).toBeLessThanOrEqual(2 * text.length);
    });
    fc.assert(property, { ...SETTINGS, numRuns: 50 });
  });

  it('handles brackets nested to the length limit', () => {
    const text = `${'ui('.repeat(3330)}spek`;
    expect(classifyIngredients(text).items.at(-1).concernGroups).toEqual(['pork']);
  });

  it('shows a concern term that is inserted between commas anywhere in a label', () => {
    const property = fc.property(
      harmlessLabel,
      fc.constantFrom(...CONCERN_TERMS),
      harmlessLabel,
      fc.boolean(),
      (before, term, after, isOcrText) =>
        isConcernVisible(classifyIngredients(`${before}, ${term}, ${after}`, { isOcrText })),
    );
    fc.assert(property, SETTINGS);
  });

  it('shows a concern term that is inserted without commas into a label with no negation', () => {
    const label = generateLabel(
      listTerms((kind) => ['plant', 'dairy', 'mineral'].includes(kind)),
      listTerms((kind) => !(kind in SUBSTANCE_KINDS) && !NEGATION_KINDS.includes(kind)),
    );
    const property = fc.property(
      label,
      fc.constantFrom('pork', 'varkensvlees', 'Schweinespeck', 'domuz', 'خنزير', 'E120'),
      label,
      (before, term, after) => isConcernVisible(classifyIngredients(`${before} ${term} ${after}`)),
    );
    fc.assert(property, SETTINGS);
  });
});
