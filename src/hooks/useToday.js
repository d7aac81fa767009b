import { getLocalTime } from '../../domain/timeZones.js';
import { useClockValue } from './useClockValue.js';

/** Returns the current calendar date in `timeZone`. */
export function useToday(timeZone) {
  return useClockValue((now) => getLocalTime(now, timeZone).date);
}
