// Entry point of an OCR worker process. An unexpected error ends the process; the pool replaces it.
import { openImage } from '../../media/openImage.js';
import { startTesseract } from './tesseractEngine.js';

const enginePromise = startTesseract(['eng', 'nld', 'fra', 'deu', 'tur', 'ara']);

process.on('disconnect', () => process.exit());
process.on('message', async (imageBuffer) => {
  let image;
  try {
    const pipeline = await openImage(imageBuffer);
    image = await pipeline.resize(1600, 1600, { fit: 'inside' }).greyscale().png().toBuffer();
  } catch (error) {
    process.send({ type: 'invalidImage', message: error.message });
    return;
  }
  const { data } = await (await enginePromise).recognize(image);
  process.send({ type: 'result', reading: { text: data.text, confidence: data.confidence } });
});
