export function createFakeHaptics() {
  const events = [];
  return {
    events,
    tick: () => events.push('tick'),
    notifySuccess: () => events.push('success'),
    notifyError: () => events.push('error'),
  };
}
