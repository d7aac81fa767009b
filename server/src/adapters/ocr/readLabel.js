import { composeReading, containsPrint, selectTextLines } from './labelText.js';
import { rankLanguages } from './languageCues.js';
import { extractLineImage } from './lineImage.js';
import { mergeReadings } from './mergeReadings.js';
import { findUprightPage } from './orientation.js';
import { areAdjacent } from './readingOrder.js';
import { sumBy } from './statistics.js';
import { ATTEMPTS_PER_LANGUAGE } from './tesseractEngine.js';
import { getLineLength } from './textLines.js';
import { computeConfidence, isRightToLeft, joinWords } from './words.js';

const PRINT_CHECK_LINE_COUNT = 25;
const RETRY_PASS_COUNT = 3;
// Bounds the time of a retry pass, in text heights of line: about 8 lines of an ingredient list.
const RETRY_PASS_LENGTH = 300;
const SETTLED_WORD_CONFIDENCE = 80;
const OTHER_SCRIPT_CONFIDENCE = 45;
const MIN_OTHER_SCRIPT_LENGTH = 4;

const countReadings = (line, language) =>
  line.readings.filter((reading) => reading.language === language).length;

// Only words and E-numbers are worth a retry; the figures of a nutrition table are not.
const isDoubtful = ({ text, confidence }) =>
  confidence < SETTLED_WORD_CONFIDENCE && /\p{L}{3}|[E£€]\d/u.test(text);

/** Returns the language in which to read a line again, or null if that is not worth the time. */
function chooseRetryLanguage(line, textLines) {
  const isIllegible = computeConfidence(line.words) < OTHER_SCRIPT_CONFIDENCE;
  const arabicCount = countReadings(line, 'ara');
  // A number in an Arabic line may be an E-number, which only a Latin model can read.
  if (arabicCount === line.readings.length && (isIllegible || /\d/.test(joinWords(line.words)))) {
    return 'eng';
  }
  if (arabicCount === 0 && isIllegible && getLineLength(line) >= MIN_OTHER_SCRIPT_LENGTH) {
    return 'ara';
  }
  if (!textLines.includes(line) || !line.words.some(isDoubtful)) return null;
  if (isRightToLeft(line.words)) return 'ara';
  const context = [line, ...textLines.filter((other) => areAdjacent(line, other))];
  const ranking = rankLanguages(context.map(({ words }) => joinWords(words)).join(' '));
  return ranking.find((language) => language !== 'ara');
}

/** Returns the retries of one pass. Lines with commas come first: they may list ingredients. */
function planRetries(lines) {
  const textLines = selectTextLines(lines);
  const countCommas = (line) =>
    textLines.includes(line) ? joinWords(line.words).split(/[,;،] /).length : 0;
  const candidates = lines
    .map((line) => ({ line, language: chooseRetryLanguage(line, textLines) }))
    .filter(
      ({ line, language }) => language && countReadings(line, language) < ATTEMPTS_PER_LANGUAGE,
    )
    .sort((first, second) => countCommas(second.line) - countCommas(first.line));
  const retries = [];
  for (const candidate of candidates) {
    if (sumBy(retries, ({ line }) => getLineLength(line)) >= RETRY_PASS_LENGTH) break;
    retries.push(candidate);
  }
  return retries.sort((first, second) => first.language.localeCompare(second.language));
}

async function readLine(engine, line, language) {
  const words = await engine.recognizeLine(line.image, language, countReadings(line, language));
  line.readings.push({ language, words });
  line.words = mergeReadings(line.readings);
}

/**
 * Returns `{ text, confidence }` for a greyscale photo. Every line is read once and doubtful lines
 * again; `onDraft` receives the reading of all lines before each retry pass.
 */
export async function readLabel(engine, photo, onDraft) {
  const { page, language: mainLanguage } = await findUprightPage(engine, photo);
  const lines = page.lines.map((line) => ({
    ...line,
    image: extractLineImage(page.raster, line),
    readings: [],
  }));
  const salientLines = lines.slice(0, PRINT_CHECK_LINE_COUNT);
  for (const line of salientLines) await readLine(engine, line, mainLanguage);
  if (!containsPrint(salientLines)) return { text: '', confidence: 0 };
  for (const line of lines.slice(PRINT_CHECK_LINE_COUNT))
    await readLine(engine, line, mainLanguage);

  for (let pass = 0; pass < RETRY_PASS_COUNT; pass++) {
    onDraft(composeReading(lines));
    for (const { line, language } of planRetries(lines)) await readLine(engine, line, language);
  }
  return composeReading(lines);
}
