import sharp from 'sharp';
import { openImage } from '../../media/openImage.js';
import { toRaster } from './raster.js';

const MAX_EDGE_PIXELS = 3000;
const MIN_DEVIATION_RATIO = 1.5;

/** Returns the RGB pixels of a JPEG or PNG file. Rejects if the file is damaged. */
export async function decodePhoto(imageBuffer) {
  const pipeline = await openImage(imageBuffer);
  return pipeline
    .flatten({ background: 'white' })
    .resize(MAX_EDGE_PIXELS, MAX_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
}

function openPixels({ data, info: { width, height, channels } }) {
  return sharp(data, { raw: { width, height, channels } });
}

export function extractBrightness(photo) {
  return toRaster(openPixels(photo).greyscale());
}

/**
 * Returns the colour channel that varies clearly more than the others, or null. Text that is as
 * bright as its background, such as red on green, shows only there.
 */
export async function findContrastingChannel(photo) {
  const { channels } = await openPixels(photo).stats();
  // The deviation of a single pixel is NaN.
  const deviations = channels.map(({ stdev }) => stdev || 0);
  const maxDeviation = Math.max(...deviations);
  if (maxDeviation <= MIN_DEVIATION_RATIO * Math.min(...deviations)) return null;
  return toRaster(openPixels(photo).extractChannel(deviations.indexOf(maxDeviation)));
}
