import { useEffect, useState } from 'react';
import { useForeground } from './useForeground.js';
import { useServices } from './useServices.js';

const MILLISECONDS_PER_MINUTE = 60_000;

/** Returns the current time and re-renders the caller on each minute and on return to the app. */
export function useNow() {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.now);
  useForeground(() => setNow(clock.now()));
  useEffect(() => {
    const delay = MILLISECONDS_PER_MINUTE - (now.getTime() % MILLISECONDS_PER_MINUTE);
    const timer = setTimeout(() => setNow(clock.now()), delay);
    return () => clearTimeout(timer);
  }, [clock, now]);
  return now;
}
