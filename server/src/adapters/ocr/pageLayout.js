import { chainGlyphs } from './glyphChains.js';
import { findGlyphs, getGlyphCenter, transposeGlyph } from './glyphs.js';
import { computeRotatedSize, rotateRaster, scaleRaster } from './raster.js';
import { fitLine, getWeightedMedian, sumBy } from './statistics.js';
import { describeLine, findTextLines, getLineLength } from './textLines.js';

const SURVEY_PIXEL_COUNT = 1_500_000;
const MAX_PIXEL_COUNT = 5_000_000;
const MAX_ENLARGEMENT = 4;
const TARGET_TEXT_HEIGHT = 26;
const WORD_GAP_LIMITS = [0.3, 0.6, 1];
const MIN_SURVEY_LINE_LENGTH = 5;

function measureText(glyphs) {
  const lines = chainGlyphs(glyphs, WORD_GAP_LIMITS)
    .map(describeLine)
    .filter((line) => getLineLength(line) >= MIN_SURVEY_LINE_LENGTH);
  if (lines.length === 0) return { score: 0, height: TARGET_TEXT_HEIGHT, degrees: 0 };
  const getWeight = (line) => line.glyphs.length * line.contrast ** 2;
  const getSlope = (line) => fitLine(line.glyphs.map(getGlyphCenter), line.height).slope;
  return {
    score: sumBy(lines, getWeight),
    height: getWeightedMedian(lines, (line) => line.height, getWeight),
    degrees: (Math.atan(getWeightedMedian(lines, getSlope, getWeight)) * 180) / Math.PI,
  };
}

/**
 * Returns the two `{ degrees, scale }` transforms that would make the text level and of a standard
 * height if it runs across or down the photo, the likelier first. Either may leave it upside down.
 */
export async function surveyText(photo) {
  const surveyScale = Math.min(2, Math.sqrt(SURVEY_PIXEL_COUNT / (photo.width * photo.height)));
  const glyphs = findGlyphs(await scaleRaster(photo, surveyScale));
  const horizontal = measureText(glyphs);
  const vertical = measureText(glyphs.map(transposeGlyph));
  return [
    { ...horizontal, degrees: -horizontal.degrees },
    { ...vertical, degrees: 90 + vertical.degrees },
  ]
    .sort((first, second) => second.score - first.score)
    .map(({ degrees, height: textHeight }) => {
      const { width, height } = computeRotatedSize(photo, degrees);
      const maxScale = Math.min(MAX_ENLARGEMENT, Math.sqrt(MAX_PIXEL_COUNT / (width * height)));
      return {
        degrees,
        scale: Math.min(maxScale, (surveyScale * TARGET_TEXT_HEIGHT) / textHeight),
      };
    });
}

/** Returns whether the edge of the photo runs through much of the line. */
function isClipped({ glyphs }, raster) {
  const clippedGlyphs = glyphs.filter(
    ({ left, top, bottom }) => !raster.isInside(left, top) || !raster.isInside(left, bottom),
  );
  return clippedGlyphs.length > glyphs.length / 3;
}

/** Returns the photo after one of `surveyText`'s transforms, and the text lines on it. */
export async function layOutPage(photo, { scale, degrees }) {
  const raster = rotateRaster(await scaleRaster(photo, scale), degrees);
  const glyphs = findGlyphs(raster).filter((glyph) => {
    const { x, y } = getGlyphCenter(glyph);
    return raster.isInside(x, y);
  });
  const lines = findTextLines(glyphs);
  return { raster, lines: lines.map((line) => ({ ...line, isClipped: isClipped(line, raster) })) };
}
