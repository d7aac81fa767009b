// A frame is `{ minX, minY, maxX, maxY }` in fractions of the image, and so is a drag's `{ x, y }`.

const MIN_FRAME_SIZE = 0.1;

// The frame starts on the whole photo: a smaller default could cut off an ingredient unnoticed.
export const WHOLE_FRAME = { minX: 0, minY: 0, maxX: 1, maxY: 1 };

function clamp(value, min, max) {
  return Math.min(Math.max(value, min), max);
}

export function isWholeFrame(frame) {
  return Object.keys(WHOLE_FRAME).every((edge) => frame[edge] === WHOLE_FRAME[edge]);
}

export function moveFrame({ minX, minY, maxX, maxY }, drag) {
  const x = clamp(drag.x, -minX, 1 - maxX);
  const y = clamp(drag.y, -minY, 1 - maxY);
  return { minX: minX + x, minY: minY + y, maxX: maxX + x, maxY: maxY + y };
}

/** Moves the two `edges` of a corner, such as `['minX', 'maxY']`. */
export function resizeFrame(frame, edges, { x, y }) {
  const movedEdges = {
    minX: clamp(frame.minX + x, 0, frame.maxX - MIN_FRAME_SIZE),
    maxX: clamp(frame.maxX + x, frame.minX + MIN_FRAME_SIZE, 1),
    minY: clamp(frame.minY + y, 0, frame.maxY - MIN_FRAME_SIZE),
    maxY: clamp(frame.maxY + y, frame.minY + MIN_FRAME_SIZE, 1),
  };
  return { ...frame, ...Object.fromEntries(edges.map((edge) => [edge, movedEdges[edge]])) };
}

/** Returns the frame as `{ originX, originY, width, height }` in whole pixels of `size`. */
export function toPixelRectangle({ minX, minY, maxX, maxY }, size) {
  const originX = Math.round(minX * size.width);
  const originY = Math.round(minY * size.height);
  return {
    originX,
    originY,
    width: Math.round(maxX * size.width) - originX,
    height: Math.round(maxY * size.height) - originY,
  };
}

/** Returns the largest size with the proportions of `image` that fits in `bounds`. */
export function fitImage(image, bounds) {
  const scale = Math.min(bounds.width / image.width, bounds.height / image.height);
  return { width: image.width * scale, height: image.height * scale };
}
