export function sumBy(items, getValue) {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function findMaxBy(items, getValue) {
  return items.reduce((best, item) => (getValue(item) > getValue(best) ? item : best));
}

export function getQuantile(values, fraction) {
  return Float64Array.from(values).sort()[Math.round(fraction * (values.length - 1))];
}

export function getWeightedMedian(items, getValue, getWeight) {
  let remainingWeight = sumBy(items, getWeight) / 2;
  const sortedItems = items.toSorted((first, second) => getValue(first) - getValue(second));
  return getValue(sortedItems.find((item) => (remainingWeight -= getWeight(item)) <= 0));
}

/**
 * Fits `y = centerY + slope * (x - centerX)` to `{ x, y, weight }` points by least squares.
 * Points that spread over much less than `dampingDistance` give a slope near 0 instead of noise.
 */
export function fitLine(points, dampingDistance) {
  const totalWeight = sumBy(points, ({ weight }) => weight);
  const computeMean = (getValue) =>
    sumBy(points, (point) => point.weight * getValue(point)) / totalWeight;
  const centerX = computeMean(({ x }) => x);
  const centerY = computeMean(({ y }) => y);
  const covariance = computeMean(({ x, y }) => (x - centerX) * (y - centerY));
  const variance = computeMean(({ x }) => (x - centerX) ** 2);
  const slope = covariance / (variance + dampingDistance ** 2);
  return { slope, getY: (x) => centerY + slope * (x - centerX) };
}
