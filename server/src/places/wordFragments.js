import { LONG_TERM_LENGTH, WILDCARD } from '../../../domain/textSearch.js';

// The position index can look up only whole keys, so it holds fragments of a place's words. A
// fragment query admits every place that matches a term and few others; search_keys then decides.
// Each function takes an array of letters.

const TRIGRAM_LENGTH = 3;
const EDGE_LENGTH = 2;

const formatPrefixKey = (letters) => `^${letters.slice(0, EDGE_LENGTH).join('')}`;
const formatHeadKey = (letters) => `${letters.length}^${letters.slice(0, EDGE_LENGTH).join('')}`;
const formatTailKey = (letters) => `${letters.length}$${letters.slice(-EDGE_LENGTH).join('')}`;

function listTrigrams(letters) {
  return letters
    .slice(TRIGRAM_LENGTH - 1)
    .map((_letter, index) => letters.slice(index, index + TRIGRAM_LENGTH).join(''));
}

/** 'fatih' gives ^f, ^fa, 5^fa, 5$ih, fat, ati and tih. */
export function listFragmentKeys(word) {
  const letters = [...word];
  return [
    formatPrefixKey(letters.slice(0, 1)),
    formatPrefixKey(letters),
    formatHeadKey(letters),
    formatTailKey(letters),
    ...listTrigrams(letters),
  ];
}

/** A pattern has at most one wildcard, so either its head or its tail is free of it. */
function formatTypoKey(letters) {
  const headKey = formatHeadKey(letters);
  return headKey.includes(WILDCARD) ? formatTailKey(letters) : headKey;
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
  const typoKeys = typoPatterns.map((pattern) => formatTypoKey([...pattern]));
  return [exactKeys.join(' & '), ...new Set(typoKeys)];
}
