import {
  fitImage,
  moveFrame,
  resizeFrame,
  toPixelRectangle,
} from '../../../src/screens/scanner/cropGeometry.js';

const FRAME = { minX: 0.25, minY: 0.25, maxX: 0.75, maxY: 0.5 };

it('stops a moved frame at the edges of the image', () => {
  expect(moveFrame(FRAME, { x: 2, y: -2 })).toEqual({ minX: 0.5, minY: 0, maxX: 1, maxY: 0.25 });
});

it('moves only the edges of the dragged corner, within the image', () => {
  expect(resizeFrame(FRAME, ['maxX', 'minY'], { x: 2, y: -0.125 })).toEqual({
    ...FRAME,
    maxX: 1,
    minY: 0.125,
  });
});

it('keeps a minimum size when a corner is dragged past the opposite one', () => {
  const { minX, minY } = resizeFrame(FRAME, ['minX', 'minY'], { x: 2, y: 2 });
  expect([minX, minY]).toEqual([0.65, 0.4]);
});

it('gives whole pixels that stay inside the image', () => {
  const frame = { minX: 0.5, minY: 0.5, maxX: 1, maxY: 1 };
  expect(toPixelRectangle(frame, { width: 101, height: 51 })).toEqual({
    originX: 51,
    originY: 26,
    width: 50,
    height: 25,
  });
});

it('fits an image without changing its proportions', () => {
  expect(fitImage({ width: 3000, height: 4000 }, { width: 300, height: 200 })).toEqual({
    width: 150,
    height: 200,
  });
});
