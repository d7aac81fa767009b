import { DARK_THEME, LIGHT_THEME } from '../../src/utils/theme.js';

const MINIMUM_TEXT_CONTRAST = 4.5;
const TEXT_COLORS = ['text', 'textSecondary', 'primary', 'success', 'warning', 'danger', 'info'];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((color) =>
    ['background', 'card', 'muted'].map((surface) => [color, surface]),
  ),
  ...['primary', 'success', 'warning', 'danger', 'info'].map((tone) => [tone, `${tone}Tint`]),
  ['onPrimary', 'primary'],
  ['onPrimary', 'success'],
  ['onAccent', 'accent'],
  ['onHeaderSelection', 'headerSelection'],
];

/** The relative luminance of WCAG 2. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function listLowContrastPairs(pairs) {
  return pairs.filter((pair) => {
    const [darker, lighter] = pair.map(computeLuminance).sort((first, second) => first - second);
    return (lighter + 0.05) / (darker + 0.05) < MINIMUM_TEXT_CONTRAST;
  });
}

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('the %s theme has a contrast of 4.5', (_name, { colors, headerGradient, categoryColors }) => {
  it('for text on its surfaces', () => {
    expect(
      listLowContrastPairs(COLOR_PAIRS.map((pair) => pair.map((name) => colors[name]))),
    ).toEqual([]);
  });

  // axe cannot measure text on a gradient.
  it('for text on both ends of the header gradient', () => {
    const pairs = headerGradient.flatMap((end) => [
      [colors.onHeader, end],
      [colors.onHeaderSecondary, end],
    ]);
    expect(listLowContrastPairs(pairs)).toEqual([]);
  });

  it('for the icon on each category’s map pin', () => {
    expect(
      listLowContrastPairs(Object.values(categoryColors).map((color) => [colors.onPrimary, color])),
    ).toEqual([]);
  });
});
