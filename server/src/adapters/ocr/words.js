// A word is `{ text, confidence, left, right }`. A line's words are ordered from left to right.
import { sumBy } from './statistics.js';

const ARABIC_LETTER = /(?=\p{L})\p{Script=Arabic}/u;
const LATIN_LETTER = /\p{Script=Latin}/u;
// The Arabic model reads the Arabic comma as a full stop, a Latin comma, a guillemet or a hamza.
// A full stop would end the ingredient list early, so all become commas. A final hamza is real
// after an alif and in a few words: 'جزء' (part), 'شيء' (thing) and 'ضوء' (light).
const MISREAD_ARABIC_COMMA = /(?:[.,،»]|(?<!ا|جز|شي|ضو)ء)+(?= |$)/g;
const DIRECTION_MARKS = /\p{Cf}/gu;

export function computeConfidence(words) {
  const characterCount = sumBy(words, ({ text }) => text.length);
  if (characterCount === 0) return 0;
  return sumBy(words, ({ text, confidence }) => text.length * confidence) / characterCount;
}

export function isRightToLeft(words) {
  const countLetters = (pattern) =>
    sumBy(words, ({ text, confidence }) => (pattern.test(text) ? text.length * confidence : 0));
  return countLetters(ARABIC_LETTER) > countLetters(LATIN_LETTER);
}

/** Returns the text of a line in logical order. Latin phrases in an Arabic line keep theirs. */
export function joinWords(words) {
  const phrases = [];
  let isInLatinPhrase = false;
  for (const { text } of words) {
    if (isInLatinPhrase && !ARABIC_LETTER.test(text)) phrases.at(-1).push(text);
    else phrases.push([text]);
    isInLatinPhrase = !ARABIC_LETTER.test(text) && (isInLatinPhrase || LATIN_LETTER.test(text));
  }
  const joinPhrases = (orderedPhrases) =>
    orderedPhrases.flat().join(' ').replace(DIRECTION_MARKS, '');
  if (!isRightToLeft(words)) return joinPhrases(phrases);
  return joinPhrases(phrases.reverse()).replace(MISREAD_ARABIC_COMMA, '،');
}
