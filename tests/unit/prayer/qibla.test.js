import { applyHeading, computeQiblaBearing, computeTurn } from '../../../src/utils/qibla.js';

function applyHeadings(headings, qiblaBearing = 125) {
  return headings.reduce((state, heading) => applyHeading(state, heading, qiblaBearing), null);
}

describe('computeQiblaBearing', () => {
  it.each([
    ['Amsterdam', 52.374, 4.89, '125.6'],
    ['Brussels', 50.85, 4.349, '123.5'],
    ['Berlin', 52.524, 13.411, '136.7'],
  ])('follows the great circle from %s', (_, lat, lng, expected) => {
    expect(computeQiblaBearing({ lat, lng }).toFixed(1)).toBe(expected);
  });
});

describe('computeTurn', () => {
  it.each([
    [350, 10, 20],
    [10, 350, -20],
    [730, 5, -5],
    [-370, 0, 10],
  ])('from %i to %i is %i', (fromDegrees, toDegrees, expected) => {
    expect(computeTurn(fromDegrees, toDegrees)).toBe(expected);
  });
});

describe('applyHeading', () => {
  it('unwraps the heading across north', () => {
    expect(applyHeadings([120, 240, 350, 10]).heading).toBe(370);
  });

  it('is not aligned when approaching to 5°', () => {
    expect(applyHeadings([100, 120]).isAligned).toBe(false);
  });

  it('stays aligned when drifting to 5°', () => {
    expect(applyHeadings([123, 120]).isAligned).toBe(true);
  });

  it('leaves the alignment beyond 6°', () => {
    expect(applyHeadings([123, 118]).isAligned).toBe(false);
  });
});
