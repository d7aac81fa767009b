import { getOpenStatus } from '../../domain/openingHours.js';
import { getLocalTime } from '../../domain/timeZones.js';

const CLOSING_SOON_MINUTES = 30;
const MINUTES_PER_HALF_DAY = 720;

function describeOpenState(nextChange, t) {
  if (!nextChange) return { tone: 'success', label: t('hours.alwaysOpen') };
  const { minutesUntil, daysUntil, time, weekday } = nextChange;
  if (minutesUntil <= CLOSING_SOON_MINUTES) {
    return { tone: 'warning', label: t('hours.closesIn', { minutes: minutesUntil }) };
  }
  // Closing in the coming night still reads as today: "Open until 02:00".
  const isTonight =
    daysUntil === 0 ||
    (daysUntil === 1 && (time <= '06:00' || minutesUntil < MINUTES_PER_HALF_DAY));
  const label = isTonight
    ? t('hours.openUntil', { time })
    : t('hours.openUntilDay', { day: t(`weekdayShort.${weekday}`), time });
  return { tone: 'success', label };
}

function describeClosedState(nextChange, t) {
  if (!nextChange) return { tone: 'danger', label: t('hours.closed') };
  const { daysUntil, time, weekday } = nextChange;
  const label =
    daysUntil === 0
      ? t('hours.opensAt', { time })
      : t('hours.opensOnDay', { day: t(`weekdayShort.${weekday}`), time });
  return { tone: 'danger', label };
}

/** Returns the `{ tone, label }` of a place's open status at `now`. */
export function describeOpenStatus(place, now, t) {
  if (place.status === 'closed') return { tone: 'danger', label: t('hours.permanentlyClosed') };
  const { state, nextChange } = getOpenStatus(
    place.hours,
    getLocalTime(now, place.timeZone).minuteOfWeek,
  );
  if (state === 'unknown') return { tone: 'neutral', label: t('hours.unknown') };
  return state === 'open' ? describeOpenState(nextChange, t) : describeClosedState(nextChange, t);
}
