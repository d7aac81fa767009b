import sharp from 'sharp';
import { LIMITS } from '../../../domain/limits.js';
import { createInvalidImageError, openImage } from './openImage.js';

const THUMBNAIL_EDGE_PIXELS = 480;

function renderJpeg(image, edgePixels) {
  return image
    .resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer();
}

/** Returns `{ full, thumbnail }` as upright JPEGs. sharp writes no EXIF, GPS or other metadata. */
export async function encodeImage(buffer) {
  const image = await openImage(buffer);
  const full = await renderJpeg(image, LIMITS.photoEdgePixels).catch((error) => {
    throw createInvalidImageError(error.message);
  });
  return { full, thumbnail: await renderJpeg(sharp(full), THUMBNAIL_EDGE_PIXELS) };
}
