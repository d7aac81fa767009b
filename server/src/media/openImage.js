import sharp from 'sharp';
import { PayloadTooLargeError, UnsupportedMediaError } from '../errors.js';

const MAXIMUM_PIXEL_COUNT = 50_000_000;
const ACCEPTED_FORMATS = ['jpeg', 'png'];

export function createInvalidImageError(cause) {
  return new UnsupportedMediaError('invalid_image', `file must be a JPEG or PNG image: ${cause}`);
}

/**
 * Returns a sharp pipeline with the EXIF orientation applied. Only the header is read, so a
 * truncated file fails when the caller renders the pipeline.
 */
export async function openImage(buffer) {
  let metadata;
  try {
    metadata = await sharp(buffer, { limitInputPixels: false }).metadata();
  } catch (error) {
    throw createInvalidImageError(error.message);
  }
  // sharp also decodes SVG and other formats, whatever the file name and content type say.
  if (!ACCEPTED_FORMATS.includes(metadata.format)) {
    throw createInvalidImageError(`received ${metadata.format}`);
  }
  if (metadata.width * metadata.height > MAXIMUM_PIXEL_COUNT) {
    throw new PayloadTooLargeError(
      'image_too_large',
      `file must have at most ${MAXIMUM_PIXEL_COUNT} pixels, received ${metadata.width} x ${metadata.height}`,
    );
  }
  return sharp(buffer, { failOn: 'truncated' }).autoOrient();
}
