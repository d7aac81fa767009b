// A raster is `{ data, width, height }` with one grey value per pixel, row by row.
import sharp from 'sharp';

/** Returns the mean of the square of `radius` pixels around each pixel, clipped to the raster. */
export function computeLocalMeans({ data, width, height }, radius) {
  const means = new Float32Array(data.length);
  const columnSums = new Float64Array(width);
  const prefixSums = new Float64Array(width + 1);
  let top = 0;
  let bottom = 0;
  for (let y = 0; y < height; y++) {
    for (; bottom < Math.min(height, y + radius + 1); bottom++) {
      for (let x = 0; x < width; x++) columnSums[x] += data[bottom * width + x];
    }
    for (; top < y - radius; top++) {
      for (let x = 0; x < width; x++) columnSums[x] -= data[top * width + x];
    }
    for (let x = 0; x < width; x++) prefixSums[x + 1] = prefixSums[x] + columnSums[x];
    for (let x = 0; x < width; x++) {
      const left = Math.max(0, x - radius);
      const right = Math.min(width, x + radius + 1);
      means[y * width + x] =
        (prefixSums[right] - prefixSums[left]) / ((right - left) * (bottom - top));
    }
  }
  return means;
}

/** Returns the bilinear interpolation at a position; outside the raster, at the nearest edge. */
export function samplePixel({ data, width, height }, x, y) {
  const clampedX = Math.max(0, Math.min(width - 1.001, x));
  const clampedY = Math.max(0, Math.min(height - 1.001, y));
  const fractionX = clampedX % 1;
  const fractionY = clampedY % 1;
  const index = Math.floor(clampedY) * width + Math.floor(clampedX);
  const upper = data[index] * (1 - fractionX) + data[index + 1] * fractionX;
  const lower = data[index + width] * (1 - fractionX) + data[index + width + 1] * fractionX;
  return upper * (1 - fractionY) + lower * fractionY;
}

/**
 * Calls `visit(box, pixelIndexes)` for each 4-connected component of non-zero pixels. `box.mass`
 * is the sum of its values. `pixelIndexes` is valid only during the call.
 */
export function visitComponents({ data, width, height }, visit) {
  const unvisited = data.slice();
  const queue = new Int32Array(data.length);
  let queueLength = 0;

  function enqueuePixel(index) {
    if (unvisited[index] === 0) return;
    unvisited[index] = 0;
    queue[queueLength++] = index;
  }

  for (let start = 0; start < data.length; start++) {
    if (unvisited[start] === 0) continue;
    const box = { left: width, right: 0, top: height, bottom: 0, mass: 0 };
    queueLength = 0;
    enqueuePixel(start);
    for (let position = 0; position < queueLength; position++) {
      const index = queue[position];
      const x = index % width;
      const y = (index - x) / width;
      box.left = Math.min(box.left, x);
      box.right = Math.max(box.right, x + 1);
      box.top = Math.min(box.top, y);
      box.bottom = Math.max(box.bottom, y + 1);
      box.mass += data[index];
      if (x > 0) enqueuePixel(index - 1);
      if (x < width - 1) enqueuePixel(index + 1);
      if (y > 0) enqueuePixel(index - width);
      if (y < height - 1) enqueuePixel(index + width);
    }
    visit(box, queue.subarray(0, queueLength));
  }
}

export function createRaster(width, height, getPixel) {
  const data = new Uint8ClampedArray(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) data[y * width + x] = getPixel(x, y);
  }
  return { data, width, height };
}

function toUnitVector(degrees) {
  const radians = (degrees * Math.PI) / 180;
  return { cosine: Math.cos(radians), sine: Math.sin(radians) };
}

export function computeRotatedSize({ width, height }, degrees) {
  const { cosine, sine } = toUnitVector(degrees);
  return {
    width: Math.round(width * Math.abs(cosine) + height * Math.abs(sine)),
    height: Math.round(width * Math.abs(sine) + height * Math.abs(cosine)),
  };
}

/**
 * Rotates clockwise. The corners repeat the edge, since a fill colour would add an edge that looks
 * like ink; the result's `isInside(x, y)` tells them from the original pixels.
 */
export function rotateRaster(raster, degrees) {
  const { cosine, sine } = toUnitVector(degrees);
  const { width, height } = computeRotatedSize(raster, degrees);
  const originX = (raster.width - 1 - (width - 1) * cosine - (height - 1) * sine) / 2;
  const originY = (raster.height - 1 + (width - 1) * sine - (height - 1) * cosine) / 2;
  const getSourceX = (x, y) => originX + x * cosine + y * sine;
  const getSourceY = (x, y) => originY - x * sine + y * cosine;
  const isWithin = (value, size) => value > 0 && value < size - 1;
  return {
    ...createRaster(width, height, (x, y) =>
      samplePixel(raster, getSourceX(x, y), getSourceY(x, y)),
    ),
    isInside: (x, y) =>
      isWithin(getSourceX(x, y), raster.width) && isWithin(getSourceY(x, y), raster.height),
  };
}

export async function toRaster(pipeline) {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export function toPipeline({ data, width, height }) {
  return sharp(data, { raw: { width, height, channels: 1 } }).toColourspace('b-w');
}

export function scaleRaster(raster, scale) {
  const [width, height] = [raster.width, raster.height].map((size) => Math.ceil(size * scale));
  return toRaster(toPipeline(raster).resize(width, height, { fit: 'fill' }));
}
