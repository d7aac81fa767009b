import { splitCompound } from './compounds.js';
import { listBaseForms } from './inflections.js';
import { isConcern } from './kindQueries.js';
import { LEXICON } from './lexicon.js';
import { memoizeByKey } from './memoizeByKey.js';
import { findStemMeanings } from './nearMisses.js';

const UNRECOGNIZED = { kind: 'unrecognized', languages: [] };
const FILLER = { kind: 'filler', languages: [] };
// One Chinese or Korean character can be a whole ingredient.
const SINGLE_LETTER = /^[\p{Script=Latin}\p{Script=Greek}\p{Script=Arabic}]?$/u;

function findInflectedMeanings(word, baseForms) {
  const meanings = [];
  for (const { base, language } of baseForms) {
    const meaning = LEXICON.terms
      .get(base)
      ?.meanings.find((candidate) => candidate.languages.includes(language));
    if (!meaning || meanings.some(({ languages }) => languages.includes(language))) continue;
    // The French -e is for adjectives: "vine" is no form of "vin".
    if (language === 'fr' && word[base.length] === 'e' && isConcern(meaning)) continue;
    const sameKind = meanings.find(({ kind }) => kind === meaning.kind);
    if (sameKind) sameKind.languages.push(language);
    else meanings.push({ kind: meaning.kind, languages: [language] });
  }
  return meanings;
}

function describeWord(word, baseForms) {
  const exactMeanings = LEXICON.terms.get(word)?.meanings ?? [];
  if (exactMeanings.length > 0) return { match: 'term', members: [exactMeanings] };
  if (SINGLE_LETTER.test(word)) return { match: 'letter', members: [[FILLER]] };

  const inflectedMeanings = findInflectedMeanings(word, baseForms);
  if (inflectedMeanings.length > 0) return { match: 'term', members: [inflectedMeanings] };

  const compound = splitCompound(word);
  if (compound) return { match: 'compound', members: compound.map((meaning) => [meaning]) };

  const stems = findStemMeanings(word);
  return {
    match: stems.length > 0 ? 'stem' : 'none',
    members: [...stems, UNRECOGNIZED].map((meaning) => [meaning]),
  };
}

/**
 * Looks a folded word up. `members` has one list of possible meanings for each member of the word,
 * `forms` has the spellings under which it can be part of a phrase, and `match` is 'term',
 * 'compound', 'stem', 'letter' or 'none'.
 */
export const analyzeWord = memoizeByKey((word) => {
  const baseForms = listBaseForms(word);
  const forms = [...new Set([word, ...baseForms.map(({ base }) => base)])];
  return { forms, ...describeWord(word, baseForms) };
});
