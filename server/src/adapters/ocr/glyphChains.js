import { getGlyphCenter, getGlyphHeight, getGlyphWidth } from './glyphs.js';
import { fitLine, getQuantile, sumBy } from './statistics.js';

const MIN_GLYPH_HEIGHT = 7;
const MAX_GLYPH_HEIGHT = 160;
// Rules and barcode bars are more elongated than any letter or joined word.
const MAX_ELONGATION = 12;
// Gaps in text heights: letters join first, so that words have a direction before they join.
const GAP_LIMITS = [0.3, 0.6, 1, 1.6, 2.5, 2.5];
const MAX_HEIGHT_RATIO = 2;
const MAX_CONTRAST_RATIO = 3;
const MAX_OFFSET_HEIGHTS = 0.55;
const END_GLYPH_COUNT = 10;

function getRatio(first, second) {
  return Math.max(first / second, second / first);
}

function hasTextShape(glyph) {
  const height = getGlyphHeight(glyph);
  const width = getGlyphWidth(glyph);
  // An underline joins many letters into one mark, which unlike a rule has strokes all along.
  const isUnderlinedText = width > height && glyph.strokeCount >= width / height / 2;
  return (
    height >= MIN_GLYPH_HEIGHT &&
    height <= MAX_GLYPH_HEIGHT &&
    (getRatio(height, width) <= MAX_ELONGATION || isUnderlinedText)
  );
}

function describeEnd(glyphs, x) {
  const height = getQuantile(glyphs.map(getGlyphHeight), 0.5);
  const contrast = sumBy(glyphs, (glyph) => glyph.contrast) / glyphs.length;
  return { x, height, contrast, ...fitLine(glyphs.map(getGlyphCenter), height) };
}

function createChain(glyphs) {
  return {
    glyphs,
    polarity: glyphs[0].polarity,
    start: describeEnd(glyphs.slice(0, END_GLYPH_COUNT), glyphs[0].left),
    end: describeEnd(glyphs.slice(-END_GLYPH_COUNT), glyphs.at(-1).right),
  };
}

/** Returns the cost of continuing a line from `end` to `start`, or Infinity if it cannot. */
function computeLinkCost(end, start, gapLimit) {
  const height = Math.max(end.height, start.height);
  const middleX = (end.x + start.x) / 2;
  const offset = Math.abs(end.getY(middleX) - start.getY(middleX)) / height;
  if (offset > MAX_OFFSET_HEIGHTS) return Infinity;
  const gap = (start.x - end.x) / ((end.height + start.height) / 2);
  const heightRatio = getRatio(end.height, start.height);
  const isSimilar =
    heightRatio <= MAX_HEIGHT_RATIO && getRatio(end.contrast, start.contrast) <= MAX_CONTRAST_RATIO;
  if (!isSimilar || gap > gapLimit) return Infinity;
  return Math.max(gap, 0) + 2 * offset + (heightRatio - 1) / 2;
}

function findLinks(chains, gapLimit) {
  const sortedChains = chains.toSorted((first, second) => first.start.x - second.start.x);
  const links = [];
  sortedChains.forEach((from, fromIndex) => {
    const maxX = from.end.x + gapLimit * MAX_HEIGHT_RATIO * from.end.height;
    for (let index = fromIndex + 1; sortedChains[index]?.start.x <= maxX; index++) {
      const to = sortedChains[index];
      if (to.polarity !== from.polarity || to.end.x <= from.end.x) continue;
      if (to.start.x < from.end.x - 2 * from.end.height) continue;
      const cost = computeLinkCost(from.end, to.start, gapLimit);
      if (cost < Infinity) links.push({ from, to, cost });
    }
  });
  return links.sort((first, second) => first.cost - second.cost);
}

function joinChains(chains, gapLimit) {
  const successors = new Map();
  const continuations = new Set();
  for (const { from, to } of findLinks(chains, gapLimit)) {
    if (successors.has(from) || continuations.has(to)) continue;
    successors.set(from, to);
    continuations.add(to);
  }
  return chains
    .filter((chain) => !continuations.has(chain))
    .map((head) => {
      if (!successors.has(head)) return head;
      const glyphs = [];
      for (let chain = head; chain; chain = successors.get(chain)) glyphs.push(...chain.glyphs);
      return createChain(glyphs);
    });
}

/** Groups glyphs into left-to-right runs, which may slope and curve. */
export function chainGlyphs(glyphs, gapLimits = GAP_LIMITS) {
  const chains = glyphs.filter(hasTextShape).map((glyph) => createChain([glyph]));
  return gapLimits.reduce(joinChains, chains).map((chain) => chain.glyphs);
}
