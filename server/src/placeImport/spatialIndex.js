/**
 * Returns an in-memory grid of items that have `lat` and `lng`. `listNear(position)` returns at
 * least the items within `rangeDegrees.lat` and `rangeDegrees.lng` of the position.
 */
export function createSpatialIndex(rangeDegrees) {
  const cells = new Map();
  const getCellKey = ({ lat, lng }, rowOffset = 0, columnOffset = 0) =>
    `${Math.floor(lat / rangeDegrees.lat) + rowOffset},${Math.floor(lng / rangeDegrees.lng) + columnOffset}`;

  function addItem(item) {
    const key = getCellKey(item);
    if (!cells.has(key)) cells.set(key, []);
    cells.get(key).push(item);
  }

  function listNear(position) {
    const offsets = [-1, 0, 1];
    const keys = offsets.flatMap((row) =>
      offsets.map((column) => getCellKey(position, row, column)),
    );
    return [].concat(...keys.map((key) => cells.get(key) ?? []));
  }

  return { addItem, listNear };
}
