import sharp from 'sharp';
import { openImage } from '../../media/openImage.js';
import { toRaster } from './raster.js';
import { findMaxBy } from './statistics.js';

const MAX_EDGE_PIXELS = 3000;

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

/** Returns the colour channel that varies most. It shows text as bright as its background. */
export async function extractWidestChannel(photo) {
  const { channels } = await openPixels(photo).stats();
  const channelIndex = channels.indexOf(findMaxBy(channels, ({ stdev }) => stdev));
  return toRaster(openPixels(photo).extractChannel(channelIndex));
}
