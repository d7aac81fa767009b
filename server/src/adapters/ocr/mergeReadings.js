import { findMaxBy, sumBy } from './statistics.js';
import { computeConfidence, isRightToLeft } from './words.js';

// Tesseract's word boxes are inexact by about a quarter of the text height, in pixels.
const BOX_TOLERANCE = 6;
// The Arabic model gives noise and blurred Latin text confidences up to about this value.
const MIN_ARABIC_CONFIDENCE = 55;
const MIN_OTHER_SCRIPT_CONFIDENCE = 85;
const E_NUMBER = /\([E£€]-?\d{3,4}[a-f]?\)|[E£€]-?\d{3,4}[a-f]?/;

const countCharacters = (words) => sumBy(words, ({ text }) => text.length);

function isWordBoundary(words, index, otherWords, otherIndex) {
  const end = Math.max(words[index - 1].right, otherWords[otherIndex - 1].right);
  const start = Math.min(words[index].left, otherWords[otherIndex].left);
  return end < start + BOX_TOLERANCE;
}

/** Cuts two readings of a line at the spaces that they share, and returns the pairs of pieces. */
function alignReadings(first, second) {
  const pairs = [];
  let firstStart = 0;
  let secondStart = 0;
  for (let firstEnd = 1; firstEnd < first.length; firstEnd++) {
    for (let secondEnd = secondStart + 1; secondEnd < second.length; secondEnd++) {
      if (!isWordBoundary(first, firstEnd, second, secondEnd)) continue;
      pairs.push([first.slice(firstStart, firstEnd), second.slice(secondStart, secondEnd)]);
      firstStart = firstEnd;
      secondStart = secondEnd;
      break;
    }
  }
  return [...pairs, [first.slice(firstStart), second.slice(secondStart)]];
}

/** A reading that skips characters is more confident for it, so length counts as well. */
function scoreReading(words) {
  return (computeConfidence(words) + 1) * Math.sqrt(countCharacters(words));
}

function mergeSameScript(readings) {
  return readings.reduce(
    (merged, words) =>
      alignReadings(merged, words).flatMap((pair) => findMaxBy(pair, scoreReading)),
    [],
  );
}

function insertOtherScript(mainWords, otherWords) {
  return alignReadings(mainWords, otherWords).flatMap(([main, other]) => {
    const isClearlyBetter =
      countCharacters(other) >= 4 &&
      computeConfidence(other) > Math.max(MIN_OTHER_SCRIPT_CONFIDENCE, computeConfidence(main));
    return isClearlyBetter ? other : main;
  });
}

/** The Arabic model has no Latin letters, and confidently reads 'E120' as '5120'. */
function restoreENumbers(arabicWords, latinWords) {
  const eNumberWords = latinWords.filter(({ text }) => E_NUMBER.test(text));
  return eNumberWords.reduce((words, eNumberWord) => {
    const pieces = words.filter(({ text, left, right }) => {
      const center = (left + right) / 2;
      return center >= eNumberWord.left && center <= eNumberWord.right && !/\p{L}{3}/u.test(text);
    });
    const { 0: eNumber, index } = eNumberWord.text.match(E_NUMBER);
    // The comma that follows the number stands at its left, where either model may have read it.
    const hasComma = index > 0 || pieces.some(({ text }) => /[.,،»ء]/.test(text));
    const text = hasComma ? `${eNumber},` : eNumber;
    return [...words.filter((word) => !pieces.includes(word)), { ...eNumberWord, text }].sort(
      (first, second) => first.left - second.left,
    );
  }, arabicWords);
}

/**
 * Returns one word sequence from several `{ language, words }` readings of a line: for each
 * stretch between two spaces, the best reading and no other.
 */
export function mergeReadings(readings) {
  const mergeWhere = (isSelected) =>
    mergeSameScript(readings.filter(isSelected).map(({ words }) => words));
  const latin = mergeWhere(({ language }) => language !== 'ara');
  const arabic = mergeWhere(({ language }) => language === 'ara');
  const minConfidence = readings[0].language === 'ara' ? 0 : MIN_ARABIC_CONFIDENCE;
  const isArabic =
    latin.length === 0 ||
    (isRightToLeft(arabic) &&
      computeConfidence(arabic) > Math.max(minConfidence, computeConfidence(latin)));
  return isArabic
    ? insertOtherScript(restoreENumbers(arabic, latin), latin)
    : insertOtherScript(latin, arabic);
}
