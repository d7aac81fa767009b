/** Returns '3 Jan – 9 Jan 2027'. `formatDate` is that of useFormat. */
export function formatDateRange({ firstDate, lastDate }, formatDate) {
  if (firstDate === lastDate) return formatDate(firstDate);
  const isSameYear = firstDate.slice(0, 4) === lastDate.slice(0, 4);
  return `${formatDate(firstDate, isSameYear ? 'short' : 'medium')} – ${formatDate(lastDate)}`;
}
