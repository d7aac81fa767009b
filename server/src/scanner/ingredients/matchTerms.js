import { analyzeWord } from './analyzeWord.js';
import { isOkSubstance } from './kindQueries.js';
import { LEXICON } from './lexicon.js';
import { findNearConcernWords, isLookalikeOfConcern } from './nearMisses.js';

const MIN_NEAR_MISS_LENGTH = { ocr: 3, typed: 6 };
// A word's neighbours say more about its language than the rest of a multilingual label.
const NEIGHBOUR_WEIGHT = 10_000;

/** Returns the longest term that starts at `index` as `{ meanings, endIndex }`, or null. */
function findLongestTerm(tokens, index, children) {
  const token = tokens[index];
  if (!token?.word) return null;
  let longest = null;
  for (const form of token.type === 'word' ? analyzeWord(token.word).forms : [token.word]) {
    const node = children.get(form);
    if (!node) continue;
    let term = node.children && findLongestTerm(tokens, index + 1, node.children);
    if (!term && node.meanings.length > 0) term = { meanings: node.meanings, endIndex: index };
    if (term && (!longest || term.endIndex > longest.endIndex)) longest = term;
  }
  return longest;
}

function createPart({ type, word, start, end, isSuspended = false }, meanings) {
  const [meaning] = meanings;
  const kind = meaning?.kind ?? type;
  return { kind, languages: meaning?.languages ?? [], meanings, word, start, end, isSuspended };
}

function listParts(tokens) {
  const parts = [];
  for (let index = 0; index < tokens.length; index += 1) {
    const token = tokens[index];
    const phrase = findLongestTerm(tokens, index, LEXICON.terms);
    if (phrase && phrase.endIndex > index) {
      index = phrase.endIndex;
      parts.push(createPart({ ...tokens[index], word: '', start: token.start }, phrase.meanings));
    } else if (token.type === 'word') {
      for (const meanings of analyzeWord(token.word).members) {
        parts.push(createPart(token, meanings));
      }
    } else {
      parts.push(createPart(token, []));
    }
  }
  return parts;
}

function addVotes(votes, part, weight) {
  if (part?.meanings.length !== 1) return;
  for (const language of part.languages) {
    votes[language] = (votes[language] ?? 0) + weight / part.languages.length;
  }
}

/** Picks the meaning of words such as "et", which is "and" in French and "meat" in Turkish. */
function chooseMeanings(parts) {
  const labelVotes = {};
  for (const part of parts) addVotes(labelVotes, part, 1);
  parts.forEach((part, index) => {
    if (part.meanings.length < 2) return;
    const votes = { ...labelVotes };
    addVotes(votes, parts[index - 1], NEIGHBOUR_WEIGHT);
    addVotes(votes, parts[index + 1], NEIGHBOUR_WEIGHT);
    const getScore = ({ languages }) => Math.max(...languages.map((code) => votes[code] ?? 0));
    const bestScore = Math.max(...part.meanings.map(getScore));
    // A tie goes to the graver meaning, unless nothing on the label is in either language.
    const { kind, languages } =
      bestScore > 0
        ? part.meanings.find((meaning) => getScore(meaning) === bestScore)
        : part.meanings.at(-1);
    Object.assign(part, { kind, languages });
  });
}

function isNearMiss(part, isOcrText) {
  if (part.kind !== 'unrecognized')
    return isOcrText && isOkSubstance(part) && isLookalikeOfConcern(part);
  const minLength = MIN_NEAR_MISS_LENGTH[isOcrText ? 'ocr' : 'typed'];
  if (part.word.length < minLength || analyzeWord(part.word).match === 'stem') return false;
  return findNearConcernWords(part.word).length > 0;
}

/**
 * Turns tokens into parts, `{ kind, languages, word, start, end }`. A term's kind comes from the
 * rule list, and any other token's kind is its type. The members of a compound share its offsets.
 */
export function matchTerms(tokens, { isOcrText }) {
  const parts = listParts(tokens);
  chooseMeanings(parts);
  for (const part of parts) {
    if (isNearMiss(part, isOcrText)) part.kind = 'near_miss';
  }
  return parts;
}
