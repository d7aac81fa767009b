import { rankLanguages } from './languageCues.js';
import { extractLineImage } from './lineImage.js';
import { layOutPage, surveyText } from './pageLayout.js';
import { findMaxBy, sumBy } from './statistics.js';
import { computeConfidence, joinWords } from './words.js';

const SAMPLE_LINE_COUNT = 4;
const SAMPLE_LENGTH_HEIGHTS = 22;
const MIN_SAMPLE_WORD_COUNT = 4;
// Upside-down text and text in the other script stay well below this confidence.
const CONVINCING_CONFIDENCE = 62;
// Text that runs down the page stays below this one.
const PLAUSIBLE_CONFIDENCE = 40;

async function readSample(engine, page, language) {
  const words = [];
  for (const line of page.lines.slice(0, SAMPLE_LINE_COUNT)) {
    const right = Math.min(line.right, line.left + SAMPLE_LENGTH_HEIGHTS * line.height);
    const image = extractLineImage(page.raster, { ...line, right });
    words.push(...(await engine.recognizeLine(image, language)));
  }
  // Digits and short words, such as '96' and 'no', also read well upside down.
  const longWords = words.filter(({ text }) => /\p{L}{3}/u.test(text));
  const score = sumBy(longWords, ({ text, confidence }) => text.length * confidence ** 2);
  return {
    page,
    language: rankLanguages(joinWords(words))[0],
    score,
    confidence: longWords.length >= MIN_SAMPLE_WORD_COUNT ? computeConfidence(longWords) : 0,
  };
}

/**
 * Returns `{ page, language }` for the quarter-turn and script in which a few lines read best.
 * The likeliest are tried first, and the search ends at the first convincing one.
 */
export async function findUprightPage(engine, photo) {
  const samples = [];
  for (const { scale, degrees } of await surveyText(photo)) {
    const pages = [];
    for (const language of ['eng', 'ara']) {
      for (const [index, halfTurn] of [0, 180].entries()) {
        pages[index] ??= await layOutPage(photo, { scale, degrees: degrees + halfTurn });
        const sample = await readSample(engine, pages[index], language);
        if (sample.confidence >= CONVINCING_CONFIDENCE) return sample;
        samples.push(sample);
      }
    }
    if (samples.some(({ confidence }) => confidence >= PLAUSIBLE_CONFIDENCE)) break;
  }
  return findMaxBy(samples, ({ score }) => score);
}
