import { areAdjacent, sortInReadingOrder } from './readingOrder.js';
import { computeConfidence, isRightToLeft, joinWords } from './words.js';

const CLEAR_CONFIDENCE = 70;
const MIN_LINE_CONFIDENCE = 40;
const MIN_END_WORD_CONFIDENCE = 50;
// Texture yields a clear word now and then, and even blurred print yields more than this share.
const MIN_CLEAR_WORD_SHARE = 0.03;

const countAlphanumerics = (text) => text.match(/[\p{L}\p{N}]/gu)?.length ?? 0;

// Tesseract finds confident words of up to three letters in any texture.
const isClearWord = ({ text, confidence }) =>
  confidence >= CLEAR_CONFIDENCE && /\p{L}{4}/u.test(text);

/** Returns whether the lines are print, rather than the texture of a table top or of food. */
export function containsPrint(lines) {
  const words = lines.flatMap((line) => line.words);
  return words.filter(isClearWord).length > MIN_CLEAR_WORD_SHARE * words.length;
}

function isLegible({ words, isClipped }) {
  const confidence = computeConfidence(words);
  if (confidence >= CLEAR_CONFIDENCE) return countAlphanumerics(joinWords(words)) >= 2;
  return !isClipped && confidence >= MIN_LINE_CONFIDENCE && words.some(isClearWord);
}

/** Removes what the edge of a pack or a frame adds to the ends of a line, such as '|' or '—'. */
function trimStrayMarks(words) {
  const isContent = ({ text, confidence }) =>
    countAlphanumerics(text) >= 2 ||
    (confidence >= MIN_END_WORD_CONFIDENCE && /[\p{L}\p{N}%&:;,.،()-]/u.test(text));
  return words.slice(words.findIndex(isContent), words.findLastIndex(isContent) + 1);
}

/**
 * Returns the lines that hold text. An illegible row of a legible paragraph is one of them: left
 * out, it would make an ingredient list with a missing row look complete.
 */
export function selectTextLines(lines) {
  const textLines = new Set(lines.filter(isLegible));
  const candidates = lines.filter(
    ({ isClipped, words }) => !isClipped && /\p{L}{3}/u.test(joinWords(words)),
  );
  // The iteration also visits the lines that it adds, and so follows a paragraph to its end.
  for (const textLine of textLines) {
    for (const line of candidates) {
      if (areAdjacent(line, textLine) && line.contrast > textLine.contrast / 3) textLines.add(line);
    }
  }
  return [...textLines];
}

/** Returns the text of the lines in reading order, and the mean confidence of its characters. */
export function composeReading(lines) {
  const textLines = selectTextLines(lines).map((line) => ({
    ...line,
    words: trimStrayMarks(line.words),
  }));
  const words = textLines.flatMap((line) => line.words);
  return {
    text: sortInReadingOrder(textLines, { isRightToLeft: isRightToLeft(words) })
      .map((line) => joinWords(line.words))
      .filter(Boolean)
      .join('\n'),
    confidence: Math.round(computeConfidence(words)),
  };
}
