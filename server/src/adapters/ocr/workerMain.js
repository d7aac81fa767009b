// Entry point of an OCR worker process. An unexpected error ends the process; the pool replaces it.
import sharp from 'sharp';
import { decodePhoto, extractBrightness, findContrastingChannel } from './photo.js';
import { readLabel } from './readLabel.js';
import { startTesseract } from './tesseractEngine.js';

// One worker takes one core, and no image is seen twice.
sharp.concurrency(1);
sharp.cache(false);

const enginePromise = startTesseract();

function sendDraft(reading) {
  if (reading.text) process.send({ type: 'draft', reading });
}

async function readPhoto(photo) {
  const engine = await enginePromise;
  const reading = await readLabel(engine, await extractBrightness(photo), sendDraft);
  if (reading.text) return reading;
  const channel = await findContrastingChannel(photo);
  return channel ? readLabel(engine, channel, sendDraft) : reading;
}

async function handleImage(imageBuffer) {
  let photo;
  try {
    photo = await decodePhoto(imageBuffer);
  } catch (error) {
    process.send({ type: 'invalidImage', message: error.message });
    return;
  }
  process.send({ type: 'result', reading: await readPhoto(photo) });
}

process.on('message', handleImage);

// A terminal or a service manager signals the whole process group. The server then finishes its
// requests before it stops its workers, so a worker ends only with its connection to the server.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
process.on('disconnect', () => process.exit());
if (!process.connected) process.exit();
