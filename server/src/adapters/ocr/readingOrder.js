const getMiddleY = (line) => line.getY((line.left + line.right) / 2);

function overlapHorizontally(first, second) {
  const overlap = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  return overlap > Math.min(first.height, second.height);
}

/** Returns how far `second` lies below `first`, measured where the two overlap or are nearest. */
function measureDrop(first, second) {
  const x = (Math.max(first.left, second.left) + Math.min(first.right, second.right)) / 2;
  const getNearestY = (line) => line.getY(Math.max(line.left, Math.min(line.right, x)));
  return getNearestY(second) - getNearestY(first);
}

/** Returns whether two lines are consecutive rows of one paragraph. */
export function areAdjacent(first, second) {
  const height = Math.max(first.height, second.height);
  return (
    first.polarity === second.polarity &&
    height < 1.5 * Math.min(first.height, second.height) &&
    overlapHorizontally(first, second) &&
    Math.abs(measureDrop(first, second)) < 2.8 * height
  );
}

/**
 * Sorts lines topologically: top to bottom within a column, and a column before the next one
 * unless a line that spans both lies between them.
 */
export function sortInReadingOrder(lines, { isRightToLeft }) {
  function isReadBefore(first, second) {
    if (overlapHorizontally(first, second)) return measureDrop(first, second) > 0;
    if (first.left < second.left === isRightToLeft) return false;
    return !lines.some(
      (line) =>
        overlapHorizontally(line, first) &&
        overlapHorizontally(line, second) &&
        measureDrop(second, line) > 0 &&
        measureDrop(line, first) > 0,
    );
  }

  const linesFromTop = lines.toSorted((first, second) => getMiddleY(first) - getMiddleY(second));
  const unvisited = new Set(linesFromTop);
  const sortedLines = [];
  function visitLine(line) {
    if (!unvisited.delete(line)) return;
    for (const other of unvisited) if (isReadBefore(other, line)) visitLine(other);
    sortedLines.push(line);
  }
  linesFromTop.forEach(visitLine);
  return sortedLines;
}
