import { chainGlyphs } from './glyphChains.js';
import { getGlyphCenter, getGlyphHeight, getGlyphWidth } from './glyphs.js';
import { areAdjacent } from './readingOrder.js';
import { fitLine, getQuantile, getWeightedMedian, sumBy } from './statistics.js';

const MAX_LINE_COUNT = 150;
// In text heights. Tesseract refuses an image that is wider than 32,767 pixels.
const MAX_LINE_LENGTH = 400;
const MAX_EXTENSION_LENGTH = 8;
const MAX_SHORT_ROW_LENGTH = 5;
const SMOOTHING_HEIGHTS = 2.5;

/** Returns a smooth function `y(x)` through the points: local regression at evenly spaced knots. */
function fitCurve(points, { left, right, height }) {
  const bandwidth = SMOOTHING_HEIGHTS * height;
  const segmentCount = Math.ceil((right - left) / height);
  const segmentWidth = (right - left) / segmentCount;
  const knots = Array.from({ length: segmentCount + 1 }, (_, index) => {
    const knotX = left + index * segmentWidth;
    const nearbyPoints = points.map(({ x, y, weight }) => ({
      x,
      y,
      weight: weight * (Math.exp(-(((x - knotX) / bandwidth) ** 2) / 2) + Number.EPSILON),
    }));
    return fitLine(nearbyPoints, height / 2).getY(knotX);
  });
  return (x) => {
    const position = (x - left) / segmentWidth;
    const index = Math.max(0, Math.min(segmentCount - 1, Math.floor(position)));
    return knots[index] + (position - index) * (knots[index + 1] - knots[index]);
  };
}

/** Follows the middle of the lower-case letters, which ascenders and descenders would pull aside. */
function traceCenter(glyphs, line) {
  const xHeight = getQuantile(glyphs.map(getGlyphHeight), 0.3);
  const centers = glyphs.map(getGlyphCenter);
  let getY = fitCurve(centers, line);
  for (let iteration = 0; iteration < 2; iteration++) {
    const points = centers.map((center, index) => {
      const slack = Math.max(0, getGlyphHeight(glyphs[index]) - xHeight) / 2;
      // A tall letter may move towards the curve by the half of its height that is not x-height.
      const shift = Math.max(-slack, Math.min(slack, 2 * (getY(center.x) - center.y)));
      return { ...center, y: center.y + shift };
    });
    getY = fitCurve(points, line);
  }
  return getY;
}

export function describeLine(glyphs) {
  return {
    glyphs,
    left: glyphs[0].left,
    right: glyphs.at(-1).right,
    height: getWeightedMedian(glyphs, getGlyphHeight, getGlyphWidth),
    strokeCount: sumBy(glyphs, (glyph) => glyph.strokeCount),
    // Print has many strokes of high contrast; texture and shadows have few or faint ones.
    salience: sumBy(glyphs, (glyph) => glyph.strokeCount * glyph.contrast ** 2),
    contrast: getQuantile(
      glyphs.map((glyph) => glyph.contrast),
      0.5,
    ),
    polarity: glyphs[0].polarity,
  };
}

/** Returns the length in text heights, to which the time to read a line is proportional. */
export const getLineLength = (line) => (line.right - line.left) / line.height;

function hasLetterShapes(line) {
  const length = getLineLength(line);
  const strokeCounts = line.glyphs.map((glyph) => glyph.strokeCount);
  // Dotted rules and barcodes consist of single strokes only.
  return (
    length >= 1.2 &&
    length <= MAX_LINE_LENGTH &&
    line.strokeCount >= Math.max(3, 0.6 * length) &&
    getQuantile(strokeCounts, 0.85) >= 1.25
  );
}

function isOnAnyLine(glyph, lines) {
  const { x, y } = getGlyphCenter(glyph);
  return lines.some(
    (line) => x >= line.left && x <= line.right && Math.abs(y - line.getY(x)) < 0.85 * line.height,
  );
}

/**
 * Lengthens a line over ink at its ends that did not chain, such as letters that touch the next
 * row. Inside a line such ink needs no care, since the whole strip is read.
 */
function extendLine(line, looseGlyphs) {
  const maxGap = line.height;
  const maxLength = MAX_EXTENSION_LENGTH * line.height;
  const glyphs = looseGlyphs.filter((glyph) => {
    const y = line.getY(getGlyphCenter(glyph).x);
    return (
      glyph.polarity === line.polarity &&
      glyph.contrast > line.contrast / 3 &&
      getGlyphHeight(glyph) < 4 * line.height &&
      glyph.top < y &&
      glyph.bottom > y &&
      glyph.left > line.left - maxLength &&
      glyph.right < line.right + maxLength
    );
  });
  let { left, right } = line;
  for (const glyph of glyphs.sort((first, second) => first.left - second.left)) {
    if (glyph.left < right + maxGap) right = Math.max(right, glyph.right);
  }
  for (const glyph of glyphs.sort((first, second) => second.right - first.right)) {
    if (glyph.right > left - maxGap) left = Math.min(left, glyph.left);
  }
  return { ...line, left, right };
}

/**
 * Returns the last rows of paragraphs that are too short to look like text by themselves, such as
 * one Arabic word without a tall letter. Each takes the height of the row beside it.
 */
function findShortRows(chains, lines) {
  return chains.flatMap((chain) => {
    if (chain.strokeCount < 1.5 || chain.glyphs.some((glyph) => isOnAnyLine(glyph, lines)))
      return [];
    const { y } = getGlyphCenter(chain.glyphs[0]);
    const toRow = ({ height }) => ({ ...chain, height, getY: () => y });
    const neighbor = lines.find(
      (line) =>
        chain.contrast > 0.7 * line.contrast &&
        chain.height > 0.4 * line.height &&
        chain.height < 1.5 * line.height &&
        getLineLength(toRow(line)) <= MAX_SHORT_ROW_LENGTH &&
        getLineLength(line) > MAX_SHORT_ROW_LENGTH &&
        areAdjacent(line, toRow(line)),
    );
    return neighbor ? [toRow(neighbor)] : [];
  });
}

/**
 * Returns the lines, the most salient first, each with its centre curve `getY(x)`. A chain that
 * lies on a more salient line is dropped: it consists of accents or of the gaps between letters.
 */
export function findTextLines(glyphs) {
  const chains = chainGlyphs(glyphs)
    .map(describeLine)
    .sort((first, second) => second.salience - first.salience);
  const lines = [];
  for (const chain of chains.filter(hasLetterShapes)) {
    if (lines.length === MAX_LINE_COUNT) break;
    const coveredCount = chain.glyphs.filter((glyph) => isOnAnyLine(glyph, lines)).length;
    if (coveredCount > chain.glyphs.length / 2) continue;
    lines.push({ ...chain, getY: traceCenter(chain.glyphs, chain) });
  }
  const looseGlyphs = glyphs.filter((glyph) => {
    const samePolarityLines = lines.filter(({ polarity }) => polarity === glyph.polarity);
    return !isOnAnyLine(glyph, samePolarityLines);
  });
  const extendedLines = lines.map((line) => extendLine(line, looseGlyphs));
  return [...extendedLines, ...findShortRows(chains, extendedLines)].slice(0, MAX_LINE_COUNT);
}
