import { analyzeWord } from './analyzeWord.js';
import { LEXICON } from './lexicon.js';

// Arabic writes "and" and "with" as the first letter of the next word.
const CLITIC_WORDS = new Map([
  ['و', 'و'],
  ['ب', 'مع'],
]);
const MIN_HOST_LENGTH = 2;

function startsTerm(word) {
  return analyzeWord(word).forms.some((form) => LEXICON.terms.has(form));
}

/** Gives a clitic its own token, so that "vinegar and-alcohol" does not read as spirit vinegar. */
export function splitArabicClitics(tokens) {
  if (!tokens.some(({ word }) => CLITIC_WORDS.has(word[0]))) return tokens;
  return tokens.flatMap((token) => {
    const clitic = CLITIC_WORDS.get(token.word[0]);
    const host = token.word.slice(1);
    if (!clitic || host.length < MIN_HOST_LENGTH) return token;
    if (startsTerm(token.word) || (!startsTerm(host) && analyzeWord(host).match === 'none')) {
      return token;
    }
    return [
      { ...token, word: clitic, end: token.start + 1 },
      { ...token, word: host, start: token.start + 1 },
    ];
  });
}
