import { useEffect, useState } from 'react';

/** Returns `value` once it has stayed the same for `delayMilliseconds`. */
export function useDebouncedValue(value, delayMilliseconds = 250) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMilliseconds);
    return () => clearTimeout(timer);
  }, [value, delayMilliseconds]);
  return debouncedValue;
}
