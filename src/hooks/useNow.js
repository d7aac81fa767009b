import { useMemo } from 'react';
import { useClockValue } from './useClockValue.js';

/** Returns the start of the current minute, and re-renders the caller when that changes. */
export function useNow() {
  const timestamp = useClockValue((now) => new Date(now).setUTCSeconds(0, 0));
  return useMemo(() => new Date(timestamp), [timestamp]);
}
