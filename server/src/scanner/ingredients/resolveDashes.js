import { analyzeWord } from './analyzeWord.js';
import { hasKind } from './kindQueries.js';
import { COORDINATOR_KINDS } from './rules/kinds.js';

// Bounds the work for text that consists of fragments.
const MAX_JOINED_LENGTH = 50;

/** Decides whether two fragments are one word that a line break or OCR has split. */
function isSplitWord(left, right, isHyphenated) {
  if (left.word.length + right.word.length > MAX_JOINED_LENGTH) return false;
  const matches = [analyzeWord(left.word).match, analyzeWord(right.word).match];
  const hasFragment = matches.includes('none') || matches.includes('stem');
  if (!hasFragment && !isHyphenated) return false;
  const { match } = analyzeWord(left.word + right.word);
  if (match === 'term') return true;
  if (!hasFragment || !isHyphenated) return false;
  return match === 'compound' || (match === 'stem' && !matches.includes('stem'));
}

function joinSplitWords(tokens) {
  const joined = [];
  for (const token of tokens) {
    const dash = joined.at(-1)?.type === 'dash' ? joined.at(-1) : null;
    const left = joined.at(dash ? -2 : -1);
    const areWords = token.type === 'word' && left?.type === 'word';
    if (areWords && isSplitWord(left, token, dash?.start === left.end)) {
      if (dash) joined.pop();
      joined[joined.length - 1] = { ...left, word: left.word + token.word, end: token.end };
    } else {
      joined.push(token);
    }
  }
  return joined;
}

function isCoordinator(token) {
  if (token?.type !== 'word') return false;
  return hasKind(analyzeWord(token.word).members[0], COORDINATOR_KINDS);
}

/**
 * Rejoins split words ("gela- tine") and removes every dash: a spaced one becomes a separator, and
 * a suspended hyphen ("rund- en varkensvlees") sets `isSuspended` on the word before it.
 */
export function resolveDashes(sourceTokens, text) {
  const tokens = joinSplitWords(sourceTokens);
  const resolved = [];
  tokens.forEach((token, index) => {
    if (token.type !== 'dash') {
      resolved.push(token);
    } else if (resolved.at(-1)?.type === 'word' && isCoordinator(tokens[index + 1])) {
      resolved.push({ ...resolved.pop(), isSuspended: true });
    } else if (
      /\s/.test(text[token.start - 1]) ||
      /^ [^\n]/.test(text.slice(token.end, token.end + 2))
    ) {
      resolved.push({ ...token, type: 'separator' });
    }
  });
  return resolved;
}
