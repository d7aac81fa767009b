/** Returns 'scheduled', 'current' or 'ended' on the calendar date `today`. */
export function getPeriodState({ firstDate, lastDate }, today) {
  if (today < firstDate) return 'scheduled';
  return today <= lastDate ? 'current' : 'ended';
}

export function formatPeriod({ firstDate, lastDate }, formatDate) {
  if (firstDate === lastDate) return formatDate(lastDate);
  const isSameYear = firstDate.slice(0, 4) === lastDate.slice(0, 4);
  return `${formatDate(firstDate, isSameYear ? 'short' : 'medium')} – ${formatDate(lastDate)}`;
}
