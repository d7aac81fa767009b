/**
 * Returns noon of the calendar `date` in the device's time zone. adhan and umalqura read a calendar
 * date from a Date's local fields, and no daylight-saving change moves noon to another day.
 */
export function toLocalNoon(date) {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}
