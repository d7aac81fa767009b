import { readFile } from 'node:fs/promises';
import pino from 'pino';
import { createLabelRecognizer } from '../src/adapters/ocr/labelRecognizer.js';
import { resolveArgumentPath, runCommand } from './runCommand.js';

await runCommand(async () => {
  const imagePath = resolveArgumentPath(process.argv[2], 'npm run recognize:label -- IMAGE');
  const imageBuffer = await readFile(imagePath);
  const logger = pino({ level: 'error' }, process.stderr);
  const recognizer = createLabelRecognizer({ workerCount: 1, logger });
  try {
    const { text } = await recognizer.recognizeLabel(imageBuffer);
    if (!text) throw new Error(`No readable text in ${imagePath}`);
    console.log(text);
  } finally {
    await recognizer.close();
  }
});
