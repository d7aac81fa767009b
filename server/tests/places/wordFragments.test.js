import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createWordMatcher, parseSearchTerms } from '../../../domain/textSearch.js';
import { listFragmentAlternatives, listFragmentKeys } from '../../src/places/wordFragments.js';

// With three letters, many pairs of words are a typo apart or contain one another.
const wordArbitrary = fc.string({ unit: fc.constantFrom(...'bkن'), minLength: 1, maxLength: 7 });

function isAdmitted(word, term) {
  const keys = listFragmentKeys(word);
  return listFragmentAlternatives(term).some((alternative) =>
    alternative.split(' & ').every((key) => keys.includes(key)),
  );
}

it('admits every word that matches the term', () => {
  const missedPairs = fc
    .sample(fc.tuple(wordArbitrary, wordArbitrary), { seed: 5, numRuns: 6000 })
    .filter(([word, query]) => {
      const [term] = parseSearchTerms(query);
      return createWordMatcher(term)(word) && !isAdmitted(word, term);
    });
  expect(missedPairs).toEqual([]);
});

it('does not admit an unrelated word', () => {
  expect(isAdmitted('istanbul', parseSearchTerms('anadolu')[0])).toBe(false);
});

it('does not restrict a term with letters outside the Basic Multilingual Plane', () => {
  expect(listFragmentAlternatives(parseSearchTerms('𠮷𠮷')[0])).toBeNull();
});
