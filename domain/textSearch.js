import { CATEGORY_SEARCH_NAMES } from './categories.js';
import { normalizeText } from './text.js';

// A short term matches the start of a word. A term of this length or more matches anywhere in a
// word, or a whole word with one typo.
export const LONG_TERM_LENGTH = 4;
export const WILDCARD = '_';

const MAXIMUM_TERM_COUNT = 8;
const MAXIMUM_WORD_LENGTH = 32;
const ARABIC_ARTICLE = /^ال(?=..)/;
const PARTICLE_LENGTH = 2;

function splitWords(text) {
  return normalizeText(text)
    .split(' ')
    .filter(Boolean)
    .map((word) => [...word].slice(0, MAXIMUM_WORD_LENGTH).join(''));
}

/**
 * Returns the distinct words under which `text` is found. 'An-Nour' also gives 'annour', and an
 * Arabic word is also listed without its article.
 */
export function listSearchWords(text) {
  const words = splitWords(text);
  const variants = words.flatMap((word, index) => {
    const nextWord = words[index + 1];
    if (word.length === PARTICLE_LENGTH && nextWord) return [word, word + nextWord];
    return [word, word.replace(ARABIC_ARTICLE, '')];
  });
  return [...new Set(variants)];
}

export function listPlaceSearchWords({ name, nameAr, address }) {
  return listSearchWords([name, nameAr, address].filter(Boolean).join(' '));
}

/** Returns every word one edit away from `text`, with WILDCARD standing for any one letter. */
function listTypoPatterns(text) {
  const letters = [...text];
  const patterns = new Set([text + WILDCARD]);
  letters.forEach((letter, index) => {
    const head = letters.slice(0, index).join('');
    const [nextLetter = '', ...rest] = letters.slice(index + 1);
    const tail = rest.join('');
    patterns.add(head + WILDCARD + nextLetter + tail);
    patterns.add(head + WILDCARD + letter + nextLetter + tail);
    patterns.add(head + nextLetter + tail);
    patterns.add(head + nextLetter + letter + tail);
  });
  return [...patterns];
}

/** Returns a predicate on the words of listSearchWords. */
export function createWordMatcher({ text, typoPatterns }) {
  if (text.length < LONG_TERM_LENGTH) return (word) => word.startsWith(text);
  const typoExpression = new RegExp(
    `^(?:${typoPatterns.join('|').replaceAll(WILDCARD, '.')})$`,
    'u',
  );
  return (word) =>
    word.includes(text) || (Math.abs(word.length - text.length) <= 1 && typoExpression.test(word));
}

const CATEGORY_WORDS = Object.entries(CATEGORY_SEARCH_NAMES).map(([category, names]) => ({
  category,
  words: listSearchWords(names),
}));

// A typo is forgiven only when the term starts no category name, which keeps similar names apart.
function findCategories(term) {
  const findMatches = (isMatch) =>
    CATEGORY_WORDS.filter(({ words }) => words.some(isMatch)).map(({ category }) => category);
  if (term.text.length < LONG_TERM_LENGTH - 1) return [];
  const exactMatches = findMatches((word) => word.startsWith(term.text));
  return exactMatches.length > 0 ? exactMatches : findMatches(createWordMatcher(term));
}

/**
 * Splits a query into terms. A place matches when each term matches one of its words or names its
 * category.
 *
 * @returns {{ text: string, typoPatterns: string[], categories: string[] }[]}
 */
export function parseSearchTerms(query) {
  return splitWords(query)
    .slice(0, MAXIMUM_TERM_COUNT)
    .map((word) => {
      const text = word.replace(ARABIC_ARTICLE, '');
      const typoPatterns = text.length < LONG_TERM_LENGTH ? [] : listTypoPatterns(text);
      return { text, typoPatterns, categories: findCategories({ text, typoPatterns }) };
    });
}
