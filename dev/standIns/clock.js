/** Stands still at `time`, or follows the system clock when no time is set. */
export function createFakeClock({ time } = {}) {
  let fixedTime = time;
  return {
    now: () => (fixedTime ? new Date(fixedTime) : new Date()),
    setTime: (newTime) => {
      fixedTime = newTime;
    },
  };
}
