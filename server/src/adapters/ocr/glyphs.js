import { computeLocalMeans, visitComponents } from './raster.js';

// The wide window finds the paper's level; the narrow one separates letters that blur has joined.
const WIDE_RADIUS = 20;
const NARROW_RADIUS = 5;
// Ink differs from the local mean by this share of the local deviation, and by more than noise.
const DEVIATION_SHARE = 0.6;
const NOISE_LEVEL = 5;
const MIN_GLYPH_PIXEL_COUNT = 14;
const MAX_GLYPH_COUNT = 8000;

/** Returns the contrast of each ink pixel, in one raster for dark ink and one for light ink. */
function separateInk(raster) {
  const { data, width, height } = raster;
  const wideMeans = computeLocalMeans(raster, WIDE_RADIUS);
  const narrowMeans = computeLocalMeans(raster, NARROW_RADIUS);
  const contrasts = new Float32Array(data.length);
  for (let index = 0; index < data.length; index++) {
    contrasts[index] = Math.abs(data[index] - wideMeans[index]);
  }
  const deviations = computeLocalMeans({ data: contrasts, width, height }, WIDE_RADIUS);

  const dark = new Uint8Array(data.length);
  const light = new Uint8Array(data.length);
  for (let index = 0; index < data.length; index++) {
    if (contrasts[index] <= Math.max(NOISE_LEVEL, DEVIATION_SHARE * deviations[index])) continue;
    const value = data[index];
    if (value < wideMeans[index] && value <= narrowMeans[index]) dark[index] = contrasts[index];
    if (value > wideMeans[index] && value >= narrowMeans[index]) light[index] = contrasts[index];
  }
  return { dark: { data: dark, width, height }, light: { data: light, width, height } };
}

/**
 * Returns the boxes of the marks that may be letters or joined letters. Their `polarity` is 'dark'
 * or 'light', since one label often has both kinds of text.
 */
export function findGlyphs(raster) {
  const glyphs = [];
  for (const [polarity, ink] of Object.entries(separateInk(raster))) {
    visitComponents(ink, (box, pixelIndexes) => {
      if (pixelIndexes.length < MIN_GLYPH_PIXEL_COUNT) return;
      const runCount = pixelIndexes.filter((index) => ink.data[index - 1] === 0).length;
      glyphs.push({
        ...box,
        polarity,
        contrast: box.mass / pixelIndexes.length,
        // The mean number of strokes that a horizontal line crosses: about 1 for 'l', 3 for 'm'.
        strokeCount: runCount / getGlyphHeight(box),
      });
    });
  }
  return glyphs.sort((first, second) => second.mass - first.mass).slice(0, MAX_GLYPH_COUNT);
}

export const getGlyphHeight = (glyph) => glyph.bottom - glyph.top;

export const getGlyphWidth = (glyph) => glyph.right - glyph.left;

/** Returns the centre as a point for `fitLine`, weighted by the glyph's width. */
export function getGlyphCenter({ left, right, top, bottom }) {
  return { x: (left + right) / 2, y: (top + bottom) / 2, weight: right - left };
}

/** Mirrors a glyph in the diagonal, which makes vertical text horizontal. */
export function transposeGlyph(glyph) {
  return { ...glyph, left: glyph.top, right: glyph.bottom, top: glyph.left, bottom: glyph.right };
}
