import { mkdtemp, rm, symlink } from 'node:fs/promises';
import { createRequire } from 'node:module';
import os from 'node:os';
import path from 'node:path';
import { createWorker, OEM, PSM } from 'tesseract.js';
import { LANGUAGES } from './languageCues.js';
import { toPipeline } from './raster.js';

const require = createRequire(import.meta.url);

// Each attempt at a line in one language draws it differently.
const LATIN_RENDERINGS = [
  // Most labels are set in a condensed typeface.
  { stretch: 1.2, gamma: 1 },
  // For very narrow letters, and letters that blur has joined.
  { stretch: 1.8, gamma: 0.7 },
  // For wide, thin or faded letters.
  { stretch: 1, gamma: 1.6 },
];
// Widening makes one dot look like two, which is another letter.
const ARABIC_RENDERINGS = [
  { stretch: 0.85, gamma: 1 },
  { stretch: 1.2, gamma: 0.7 },
  { stretch: 1, gamma: 1.6 },
];
export const ATTEMPTS_PER_LANGUAGE = LATIN_RENDERINGS.length;

const PARAMETERS = {
  // Each image is one straightened line of dark text, so Tesseract's own layout analysis is off.
  tessedit_pageseg_mode: PSM.RAW_LINE,
  tessedit_do_invert: '0',
  user_defined_dpi: '300',
};

async function startWorker() {
  // tesseract.js reads every language from one directory, and npm installs each in its own.
  const langPath = await mkdtemp(path.join(os.tmpdir(), 'mahalla-ocr-'));
  try {
    for (const language of LANGUAGES) {
      const fileName = `${language}.traineddata.gz`;
      const model = require.resolve(`@tesseract.js-data/${language}/4.0.0_best_int/${fileName}`);
      await symlink(model, path.join(langPath, fileName));
    }
    return await createWorker(LANGUAGES, OEM.LSTM_ONLY, { langPath, cacheMethod: 'none' });
  } finally {
    await rm(langPath, { recursive: true });
  }
}

/** `stretch` widens the letters; a `gamma` below 1 thins their strokes and one above 1 thickens. */
function renderLine({ data, width, height }, { stretch, gamma }) {
  return toPipeline({ data: data.map((value) => 255 * (value / 255) ** gamma), width, height })
    .resize(Math.round(width * stretch), height, { fit: 'fill' })
    .png({ compressionLevel: 0 })
    .toBuffer();
}

/** Starts Tesseract with the models of the installed @tesseract.js-data packages. */
export async function startTesseract() {
  const worker = await startWorker();
  let activeLanguage = null;

  /**
   * Returns `{ text, confidence, left, right }` for each word, from left to right. A change of
   * language takes about as long as reading a line, so callers group their lines by language.
   */
  async function recognizeLine(raster, language, attemptIndex = 0) {
    if (language !== activeLanguage) {
      await worker.reinitialize(language);
      await worker.setParameters(PARAMETERS);
      activeLanguage = language;
    }
    const rendering = (language === 'ara' ? ARABIC_RENDERINGS : LATIN_RENDERINGS)[attemptIndex];
    const image = await renderLine(raster, rendering);
    const { data } = await worker.recognize(image, {}, { text: false, blocks: true });
    return data.blocks
      .flatMap((block) => block.paragraphs)
      .flatMap((paragraph) => paragraph.lines)
      .flatMap((line) => line.words)
      .map(({ text, confidence, bbox }) => ({
        text,
        confidence,
        left: bbox.x0 / rendering.stretch,
        right: bbox.x1 / rendering.stretch,
      }))
      .sort((first, second) => first.left - second.left);
  }

  return { recognizeLine };
}
