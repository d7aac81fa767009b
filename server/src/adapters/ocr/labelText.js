import { areAdjacent, sortInReadingOrder } from './readingOrder.js';
import { getLineLength } from './textLines.js';
import { computeConfidence, isRightToLeft, joinWords } from './words.js';

const MIN_LINE_CONFIDENCE = 45;
const MIN_SHORT_LINE_CONFIDENCE = 70;
const SHORT_LINE_CHARACTER_COUNT = 6;
const MIN_END_WORD_CONFIDENCE = 50;

const countAlphanumerics = (text) => text.match(/[\p{L}\p{N}]/gu)?.length ?? 0;

function isLegible({ words, isClipped }) {
  const characterCount = countAlphanumerics(joinWords(words));
  const minConfidence =
    isClipped || characterCount < SHORT_LINE_CHARACTER_COUNT
      ? MIN_SHORT_LINE_CONFIDENCE
      : MIN_LINE_CONFIDENCE;
  return characterCount >= 2 && computeConfidence(words) >= minConfidence;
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
    (line) =>
      !line.isClipped && getLineLength(line) >= 3 && /\p{L}{3}/u.test(joinWords(line.words)),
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
