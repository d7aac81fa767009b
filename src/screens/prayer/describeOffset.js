/** Returns when a reminder arrives: "At the time" or "10 min before". */
export function describeOffset(offsetMin, t) {
  return offsetMin === 0 ? t('reminder.atTime') : t('reminder.before', { count: offsetMin });
}
