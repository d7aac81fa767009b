import { isConcern } from './kindQueries.js';
import { LEXICON } from './lexicon.js';
import { memoizeByKey } from './memoizeByKey.js';

// One edit away from a stem this long there is hardly another word, so it counts as that stem.
const MIN_APPROXIMATE_STEM_LENGTH = 7;
const APPROXIMATE_KINDS = ['pig', 'usually_pork', 'gelatin', 'ethanol', 'carmine'];
const MIN_TWO_EDIT_LENGTH = 8;
const MIN_LOOKALIKE_LENGTH = 4;
// Letters that OCR confuses with one another.
const LOOKALIKE_LETTERS = 'ilj tfr ceo ao bh nmu vyw بتثني جحخ دذ رز سش فق عغ'.split(' ');

const APPROXIMATE_STEMS = new Set(
  LEXICON.stems.filter(
    ({ word, meaning }) =>
      word.length >= MIN_APPROXIMATE_STEM_LENGTH && APPROXIMATE_KINDS.includes(meaning.kind),
  ),
);

function computeLetterMask(word) {
  let mask = 0;
  for (let index = 0; index < word.length; index += 1) mask |= 1 << (word.charCodeAt(index) % 32);
  return mask;
}

/** Rules out most terms cheaply: two edits can bring in at most two letters that a word lacks. */
function hasFewNewLetters(termMask, letterMask) {
  const clearLowestBit = (mask) => mask & (mask - 1);
  return clearLowestBit(clearLowestBit(termMask & ~letterMask)) === 0;
}

const CONCERN_WORDS = LEXICON.concernWords.map((term) => ({
  term,
  termMask: computeLetterMask(term),
}));

/** Tests the Levenshtein distance from `term` to `word`, or to any substring of `word`. */
function isWithinDistance(term, word, maxDistance, { isSubstring = false } = {}) {
  const row = new Array(word.length + 1);
  for (let index = 0; index <= word.length; index += 1) row[index] = isSubstring ? 0 : index;
  for (let termIndex = 0; termIndex < term.length; termIndex += 1) {
    let diagonal = row[0];
    row[0] = termIndex + 1;
    let rowMinimum = row[0];
    for (let index = 1; index <= word.length; index += 1) {
      const substitution = diagonal + (term[termIndex] === word[index - 1] ? 0 : 1);
      diagonal = row[index];
      row[index] = Math.min(substitution, row[index] + 1, row[index - 1] + 1);
      rowMinimum = Math.min(rowMinimum, row[index]);
    }
    if (rowMinimum > maxDistance) return false;
  }
  return isSubstring || row[word.length] <= maxDistance;
}

function containsStem(word, stem) {
  if (!stem.allowsPrefix) return word.startsWith(stem.word);
  if (!stem.allowsSuffix) return word.endsWith(stem.word);
  if (word.includes(stem.word)) return true;
  return APPROXIMATE_STEMS.has(stem) && isWithinDistance(stem.word, word, 1, { isSubstring: true });
}

/** Returns the meanings of the stems inside a word that is not in the rule list, in word order. */
export function findStemMeanings(word) {
  const stems = LEXICON.stems.filter((stem) => containsStem(word, stem));
  if (!stems.some((stem) => isConcern(stem.meaning))) return [];
  return stems
    .sort((first, second) => word.indexOf(first.word) - word.indexOf(second.word))
    .map((stem) => stem.meaning);
}

function isNear(word, term) {
  const maxDistance = term.length >= MIN_TWO_EDIT_LENGTH ? 2 : 1;
  return (
    Math.abs(term.length - word.length) <= maxDistance && isWithinDistance(term, word, maxDistance)
  );
}

export function isNearHeading(word) {
  return LEXICON.headingWords.some((term) => isNear(word, term));
}

/** Returns the one-word terms of concern of which `word` could be a misreading. */
export const findNearConcernWords = memoizeByKey((word) => {
  // OCR reads m as rn, which is two edits.
  const corrected = word.replaceAll('rn', 'm');
  const letterMask = computeLetterMask(word + corrected);
  return CONCERN_WORDS.filter(
    ({ term, termMask }) =>
      hasFewNewLetters(termMask, letterMask) &&
      (isNear(word, term) || (corrected !== word && isNear(corrected, term))),
  ).map(({ term }) => term);
});

function differsByLookalikeLetter(word, term) {
  if (word.length !== term.length) return false;
  const indexes = [...word].flatMap((letter, index) => (letter === term[index] ? [] : index));
  const isLookalike = (letters) =>
    letters.includes(word[indexes[0]]) && letters.includes(term[indexes[0]]);
  return indexes.length === 1 && LOOKALIKE_LETTERS.some(isLookalike);
}

/** Tests whether a harmless word could be a misread concern of its language: "beet" for "beef". */
export function isLookalikeOfConcern({ word, languages }) {
  if (word.length < MIN_LOOKALIKE_LENGTH) return false;
  return findNearConcernWords(word)
    .filter((term) => differsByLookalikeLetter(word, term))
    .flatMap((term) => LEXICON.terms.get(term).meanings.filter(isConcern))
    .some((meaning) => meaning.languages.some((language) => languages.includes(language)));
}
