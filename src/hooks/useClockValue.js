import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from './useServices.js';

const MILLISECONDS_PER_MINUTE = 60_000;

/**
 * Returns `selectValue(now)`, which must be a primitive. It is read on each minute and on return to
 * the app, but unlike useNow the caller re-renders only when the value changes.
 */
export function useClockValue(selectValue) {
  const { clock, system } = useServices();
  const subscribe = useCallback(
    (onChange) => {
      let timer;
      function scheduleTick() {
        clearTimeout(timer);
        const elapsed = clock.now().getTime() % MILLISECONDS_PER_MINUTE;
        timer = setTimeout(handleTick, MILLISECONDS_PER_MINUTE - elapsed);
      }
      function handleTick() {
        scheduleTick();
        onChange();
      }
      scheduleTick();
      const unsubscribe = system.subscribeToForeground(handleTick);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [clock, system],
  );
  return useSyncExternalStore(subscribe, () => selectValue(clock.now()));
}
