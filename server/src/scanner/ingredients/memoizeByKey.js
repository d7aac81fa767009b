const MAX_ENTRY_COUNT = 50_000;
// Long words rarely repeat.
const MAX_KEY_LENGTH = 40;

/** Caches a pure function of one string. The cache is emptied when it is full. */
export function memoizeByKey(compute) {
  const cache = new Map();
  return (key) => {
    if (key.length > MAX_KEY_LENGTH) return compute(key);
    let value = cache.get(key);
    if (value === undefined) {
      if (cache.size >= MAX_ENTRY_COUNT) cache.clear();
      value = compute(key);
      cache.set(key, value);
    }
    return value;
  };
}
