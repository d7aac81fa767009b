// Entry point of an OCR worker process. An unexpected error ends the process; the pool replaces it.
import sharp from 'sharp';
import { decodePhoto, extractBrightness, extractWidestChannel } from './photo.js';
import { readLabel } from './readLabel.js';
import { startTesseract } from './tesseractEngine.js';

// One worker takes one core, and no image is seen twice.
sharp.concurrency(1);
sharp.cache(false);

const enginePromise = startTesseract();

function sendDraft(reading) {
  if (reading.text) process.send({ type: 'draft', reading });
}

async function handleImage(imageBuffer) {
  let photo;
  try {
    photo = await decodePhoto(imageBuffer);
  } catch (error) {
    process.send({ type: 'invalidImage', message: error.message });
    return;
  }
  const engine = await enginePromise;
  let reading = await readLabel(engine, await extractBrightness(photo), sendDraft);
  if (!reading.text)
    reading = await readLabel(engine, await extractWidestChannel(photo), sendDraft);
  process.send({ type: 'result', reading });
}

process.on('message', handleImage);

// A terminal or a service manager signals the whole process group. The server then finishes its
// requests before it stops its workers, so a worker ends only with its connection to the server.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
process.on('disconnect', () => process.exit());
if (!process.connected) process.exit();
