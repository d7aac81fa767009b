import { readFile } from 'node:fs/promises';
import path from 'node:path';
import pino from 'pino';
import sharp from 'sharp';
import { createLabelRecognizer } from '../../src/adapters/ocr/labelRecognizer.js';
import { getQuantile, sumBy } from '../../src/adapters/ocr/statistics.js';

const QUARTER_TURNS = [0, 90, 180, 270];

/** Returns the words of three or more characters, lower-cased, without accents and numbers. */
function splitWords(text) {
  const plainText = text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
  return (plainText.match(/[\p{L}\p{N}]{3,}/gu) ?? []).filter((word) => /\p{L}/u.test(word));
}

/**
 * Recall is the share of the expected words that `text` contains. Precision is the share of the
 * words of `text` that are expected, where a word counts only as often as it is expected.
 */
export function scoreWords(text, expectedText) {
  const words = splitWords(text);
  const expectedWords = splitWords(expectedText);
  const countWord = (list, word) => list.filter((other) => other === word).length;
  const matchCount = sumBy([...new Set(words)], (word) =>
    Math.min(countWord(words, word), countWord(expectedWords, word)),
  );
  return {
    recall: expectedWords.filter((word) => words.includes(word)).length / expectedWords.length,
    precision: words.length > 0 ? matchCount / words.length : 0,
  };
}

async function measurePhoto(recognizer, directory, photo, { isCropped, degrees }) {
  const pipeline = sharp(path.join(directory, photo.file));
  if (isCropped) pipeline.extract(photo.ingredient_box);
  const image = await pipeline.rotate(degrees).png().toBuffer();
  const startTime = performance.now();
  const { text } = await recognizer.recognizeLabel(image);
  const seconds = (performance.now() - startTime) / 1000;
  return { ...scoreWords(text, photo.expected_text), seconds };
}

function formatFigures(results, { isCropped, degrees }) {
  const formatMean = (name) =>
    `${((100 * sumBy(results, (result) => result[name])) / results.length).toFixed(1)}%`;
  const times = results.map(({ seconds }) => seconds);
  return [
    `${isCropped ? 'Crop' : 'Whole photo'}, turned ${degrees}°: word recall ${formatMean('recall')}`,
    // Most of a whole photo's text is not in the ingredient list.
    ...(isCropped ? [`precision ${formatMean('precision')}`] : []),
    `median ${getQuantile(times, 0.5).toFixed(1)} s`,
    `slowest ${Math.max(...times).toFixed(1)} s`,
  ].join(', ');
}

/**
 * Prints word recall and times for the photos in `directory`, whose `index.json` lists
 * `{ file, expected_text, ingredient_box: { left, top, width, height } }` for each.
 */
export async function evaluateLabelPhotos(directory) {
  const photos = JSON.parse(await readFile(path.join(directory, 'index.json'), 'utf8'));
  const logger = pino({ level: 'error' }, process.stderr);
  const recognizer = createLabelRecognizer({ workerCount: 1, logger });
  console.log(`${path.basename(directory)}: ${photos.length} photos`);
  try {
    for (const isCropped of [true, false]) {
      for (const degrees of QUARTER_TURNS) {
        const results = [];
        for (const photo of photos) {
          results.push(await measurePhoto(recognizer, directory, photo, { isCropped, degrees }));
        }
        console.log(`  ${formatFigures(results, { isCropped, degrees })}`);
      }
    }
  } finally {
    await recognizer.close();
  }
}
