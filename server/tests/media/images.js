import { crc32, deflateSync } from 'node:zlib';
import sharp from 'sharp';

export function createSolidImage(width, height, background = 'red') {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** A 200 x 100 JPEG with GPS tags whose blue left half is at the top once it is upright. */
export async function createSidewaysPhoto() {
  const leftHalf = await createSolidImage(100, 100, 'blue').png().toBuffer();
  return createSolidImage(200, 100)
    .composite([{ input: leftHalf, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 22/1 26/1' } })
    .jpeg()
    .toBuffer();
}

export async function createTruncatedJpeg() {
  const noise = { type: 'gaussian', mean: 128, sigma: 40 };
  const jpeg = await sharp({ create: { width: 400, height: 400, channels: 3, noise } })
    .jpeg()
    .toBuffer();
  return jpeg.subarray(0, jpeg.length / 2);
}

function createPngChunk(type, data) {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

/** A complete, black 1-bit PNG. It is built by hand, which is far quicker than encoding it. */
export function createSquarePng(edgePixels) {
  const header = Buffer.alloc(13);
  header.writeUInt32BE(edgePixels, 0);
  header.writeUInt32BE(edgePixels, 4);
  header.writeUInt8(1, 8);
  const rowBytes = 1 + Math.ceil(edgePixels / 8);
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    createPngChunk('IHDR', header),
    createPngChunk('IDAT', deflateSync(Buffer.alloc(rowBytes * edgePixels), { level: 1 })),
    createPngChunk('IEND', Buffer.alloc(0)),
  ]);
}
