import { isConcern } from './kindQueries.js';
import { LEXICON } from './lexicon.js';
import { memoizeByKey } from './memoizeByKey.js';

// One edit away from a stem this long there is hardly another word, so it counts as that stem.
const MIN_APPROXIMATE_STEM_LENGTH = 7;
const APPROXIMATE_KINDS = ['pig', 'usually_pork', 'gelatin', 'ethanol', 'carmine'];
const MIN_TWO_EDIT_LENGTH = 8;

const APPROXIMATE_STEMS = new Set(
  LEXICON.stems.filter(
    ({ word, meaning }) =>
      word.length >= MIN_APPROXIMATE_STEM_LENGTH && APPROXIMATE_KINDS.includes(meaning.kind),
  ),
);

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
  const spellings = [...new Set([word, word.replaceAll('rn', 'm')])];
  return LEXICON.concernWords.filter((term) => spellings.some((text) => isNear(text, term)));
});
