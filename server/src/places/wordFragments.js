import { LONG_TERM_LENGTH } from '../../../domain/textSearch.js';

// The position index can look up only whole keys, so it holds fragments of a place's words. A
// fragment query admits every place that matches a term and few others; search_keys then decides.

const TRIGRAM_LENGTH = 3;
const EDGE_LENGTH = 2;

const getHead = (letters) => letters.slice(0, EDGE_LENGTH).join('');
const formatPrefixKey = (letters) => `^${getHead(letters)}`;
const formatHeadKey = (letters, termLength) => `${termLength}^${getHead(letters)}`;
const formatTailKey = (letters, termLength) =>
  `${termLength}$${letters.slice(-EDGE_LENGTH).join('')}`;

function listTrigrams(letters) {
  return letters
    .slice(TRIGRAM_LENGTH - 1)
    .map((_letter, index) => letters.slice(index, index + TRIGRAM_LENGTH).join(''));
}

/**
 * 'fatih' gives the prefixes ^f and ^fa, the trigrams fat, ati and tih, and its head and tail for
 * each length that a term with one typo can have: 4^fa, 4$ih, 5^fa, 5$ih, 6^fa and 6$ih.
 */
export function listFragmentKeys(word) {
  const letters = [...word];
  const typoKeys = [letters.length - 1, letters.length, letters.length + 1]
    .filter((termLength) => termLength >= LONG_TERM_LENGTH)
    .flatMap((termLength) => [
      formatHeadKey(letters, termLength),
      formatTailKey(letters, termLength),
    ]);
  return [
    formatPrefixKey(letters.slice(0, 1)),
    formatPrefixKey(letters),
    ...listTrigrams(letters),
    ...typoKeys,
  ];
}

/** A typo that changes the head leaves the pattern's tail free of wildcards. */
function formatTypoKey(patternLetters, termLetters) {
  const formatKey =
    getHead(patternLetters) === getHead(termLetters) ? formatHeadKey : formatTailKey;
  return formatKey(patternLetters, termLetters.length);
}

/**
 * Returns tsquery alternatives, one of which holds for each word that matches the term. Returns
 * null for letters outside the Basic Multilingual Plane, which count double in a term's length.
 */
export function listFragmentAlternatives({ text, typoPatterns }) {
  const letters = [...text];
  if (letters.length !== text.length) return null;
  const trigrams = listTrigrams(letters);
  const exactKeys =
    text.length < LONG_TERM_LENGTH ? [formatPrefixKey(letters), ...trigrams] : trigrams;
  const typoKeys = typoPatterns.map((pattern) => formatTypoKey([...pattern], letters));
  return [exactKeys.join(' & '), ...new Set(typoKeys)];
}
