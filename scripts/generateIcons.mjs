import sharp from 'sharp';
import { BRAND_MARK } from '../src/utils/brandMark.js';
import { LIGHT_THEME } from '../src/utils/theme.js';

const CANVAS_SIZE = 1024;
const { colors, headerGradient } = LIGHT_THEME;

const BACKGROUND = `
  <linearGradient id="gradient" x1="0.2" y1="0" x2="0.8" y2="1">
    <stop offset="0" stop-color="${headerGradient[0]}"/><stop offset="1" stop-color="${headerGradient[1]}"/>
  </linearGradient>
  <rect width="100%" height="100%" fill="url(#gradient)"/>`;

/** `heightShare` is the part of the canvas that the mark spans. A silhouette has a hole for a star. */
function drawMark(heightShare, { isSilhouette = false } = {}) {
  const { width, height, pinPath, starPath, dot } = BRAND_MARK;
  const scale = (CANVAS_SIZE * heightShare) / height;
  const offset = [width, height].map((length) => (CANVAS_SIZE - length * scale) / 2);
  return `<g transform="translate(${offset}) scale(${scale})">
    <path d="${pinPath}${isSilhouette ? starPath : ''}" fill="${colors.onHeader}" fill-rule="evenodd"/>
    ${isSilhouette ? '' : `<path d="${starPath}" fill="${headerGradient[0]}"/>`}
    <circle cx="${dot.cx}" cy="${dot.cy}" r="${dot.r}" fill="${isSilhouette ? colors.onHeader : colors.accent}"/>
  </g>`;
}

// Android crops an adaptive icon to a circle of 61% of the canvas in the worst case.
const ICONS = [
  { name: 'icon', content: BACKGROUND + drawMark(0.7), isOpaque: true },
  { name: 'adaptive-background', content: BACKGROUND, isOpaque: true },
  { name: 'adaptive-foreground', content: drawMark(0.5) },
  { name: 'adaptive-monochrome', content: drawMark(0.5, { isSilhouette: true }) },
  { name: 'splash', content: drawMark(0.9) },
  { name: 'notification', content: drawMark(0.92, { isSilhouette: true }), size: 96 },
];

for (const { name, content, isOpaque, size = CANVAS_SIZE } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">${content}</svg>`;
  const image = sharp(Buffer.from(svg)).resize(size);
  await (isOpaque ? image.removeAlpha() : image).toFile(`src/assets/${name}.png`);
}
