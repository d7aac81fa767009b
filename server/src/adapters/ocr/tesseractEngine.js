import { mkdtemp, rm, symlink } from 'node:fs/promises';
import { createRequire } from 'node:module';
import os from 'node:os';
import path from 'node:path';
import { createWorker, OEM } from 'tesseract.js';

const require = createRequire(import.meta.url);

/** Starts Tesseract with the models of the installed @tesseract.js-data packages. */
export async function startTesseract(languages) {
  // tesseract.js reads every language from one directory, and npm installs each in its own.
  const langPath = await mkdtemp(path.join(os.tmpdir(), 'mahalla-ocr-'));
  try {
    for (const language of languages) {
      const fileName = `${language}.traineddata.gz`;
      const model = require.resolve(`@tesseract.js-data/${language}/4.0.0_best_int/${fileName}`);
      await symlink(model, path.join(langPath, fileName));
    }
    return await createWorker(languages, OEM.LSTM_ONLY, { langPath, cacheMethod: 'none' });
  } finally {
    await rm(langPath, { recursive: true });
  }
}
