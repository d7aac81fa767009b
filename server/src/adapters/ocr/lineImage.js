import { computeLocalMeans, createRaster, samplePixel, visitComponents } from './raster.js';
import { getQuantile } from './statistics.js';

// A line is resampled to a strip in which its text has this height and is centred vertically.
const TEXT_HEIGHT = 24;
const CENTER_Y = 36;
const END_MARGIN_HEIGHTS = 1;
const INK_THRESHOLD = 170;
const MAX_REACH = 1.2 * TEXT_HEIGHT;
const PADDING = 4;

function straightenLine(raster, line) {
  const step = line.height / TEXT_HEIGHT;
  const margin = END_MARGIN_HEIGHTS * line.height;
  const width = Math.round((line.right - line.left + 2 * margin) / step);
  const getPageX = (x) => line.left - margin + x * step;
  const centers = Array.from({ length: width }, (_, x) => line.getY(getPageX(x)));
  return createRaster(width, 2 * CENTER_Y, (x, y) => {
    const value = samplePixel(raster, getPageX(x), centers[x] + (y - CENTER_Y) * step);
    return line.polarity === 'dark' ? value : 255 - value;
  });
}

/** Returns the levels of paper and ink around a column, from every second pixel. */
function measureLevels(strip, centerX) {
  const { data } = createRaster(TEXT_HEIGHT, 16, (x, y) =>
    samplePixel(strip, centerX - TEXT_HEIGHT + 2 * x, CENTER_Y - 16 + 2 * y),
  );
  const paper = getQuantile(data, 0.75);
  return { paper, contrast: paper - getQuantile(data, 0.02) };
}

/** Maps the local paper level to white and the local ink level to black. */
function flattenIllumination(strip) {
  const { data, width, height } = strip;
  const levels = Array.from({ length: Math.floor(width / TEXT_HEIGHT) + 2 }, (_, index) =>
    measureLevels(strip, index * TEXT_HEIGHT),
  );
  // Without a lower bound, the noise in a gap between words would be amplified to black.
  const contrasts = levels.map(({ contrast }) => contrast);
  const minContrast = Math.max(8, getQuantile(contrasts, 0.6) / 2);
  return createRaster(width, height, (x, y) => {
    const index = Math.floor(x / TEXT_HEIGHT);
    const before = levels[index];
    const after = levels[index + 1];
    const fraction = x / TEXT_HEIGHT - index;
    const paper = before.paper + fraction * (after.paper - before.paper);
    const contrast = before.contrast + fraction * (after.contrast - before.contrast);
    return 255 * (1 - (paper - data[y * width + x]) / Math.max(minContrast, contrast));
  });
}

const crossesCenter = ({ top, bottom }) =>
  top < CENTER_Y + 0.3 * TEXT_HEIGHT && bottom > CENTER_Y - 0.3 * TEXT_HEIGHT;

function belongsToLine(box, strip) {
  const isCutAtEnd = box.left === 0 || box.right === strip.width;
  if (isCutAtEnd && box.right - box.left < TEXT_HEIGHT) return false;
  const isAccentOrDot = box.top > CENTER_Y - MAX_REACH && box.bottom < CENTER_Y + MAX_REACH;
  return crossesCenter(box) || isAccentOrDot;
}

/** Returns a mask of the line's own ink, without that of the rows above and below, and its box. */
function findOwnInk(strip) {
  const { data, width, height } = strip;
  const mask = new Uint8Array(data.length);
  const boxes = [];
  const ink = data.map((value) => (value < INK_THRESHOLD ? 1 : 0));
  visitComponents({ data: ink, width, height }, (box, pixelIndexes) => {
    if (!belongsToLine(box, strip)) return;
    for (const index of pixelIndexes) mask[index] = 1;
    boxes.push(box);
  });
  // Ink that reaches this far has joined the next row, and does not set the line's height.
  const tops = boxes.map(({ top }) => top).filter((top) => top > CENTER_Y - MAX_REACH);
  const bottoms = boxes
    .map(({ bottom }) => bottom)
    .filter((bottom) => bottom < CENTER_Y + MAX_REACH);
  if (boxes.length === 0) return { mask, left: 0, right: width, top: 0, bottom: height };
  return {
    mask,
    left: Math.min(...boxes.map(({ left }) => left)),
    right: Math.max(...boxes.map(({ right }) => right)),
    top: Math.min(CENTER_Y - TEXT_HEIGHT / 2, ...tops),
    bottom: Math.max(CENTER_Y + TEXT_HEIGHT / 2, ...bottoms),
  };
}

/** Returns one line as Tesseract's models were trained on it: straight, alone, black on white. */
export function extractLineImage(raster, line) {
  const strip = flattenIllumination(straightenLine(raster, line));
  const { mask, left, right, top, bottom } = findOwnInk(strip);
  // The mask is widened to keep the grey edges of the strokes.
  const widenedMask = computeLocalMeans({ ...strip, data: mask }, 2);
  return createRaster(right - left + 2 * PADDING, bottom - top + 2 * PADDING, (x, y) => {
    const stripX = x + left - PADDING;
    const index = (y + top - PADDING) * strip.width + stripX;
    return stripX >= 0 && stripX < strip.width && widenedMask[index] > 0 ? strip.data[index] : 255;
  });
}
