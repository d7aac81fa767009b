import { useMemo } from 'react';
import { useClockValue } from '../../hooks/useClockValue.js';
import { usePrayerSettings } from '../../hooks/usePrayerSettings.js';
import { useToday } from '../../hooks/useToday.js';
import { useUserLocation } from '../../hooks/useUserLocation.js';
import {
  findFastingEvent,
  findNextEventIndex,
  listSurroundingEvents,
} from '../../utils/prayerSchedule.js';

/** Returns where the user is in the day's prayers. It changes only at a prayer time and at midnight. */
export function usePrayerSchedule() {
  const { lat, lng, timeZone } = useUserLocation();
  const settings = usePrayerSettings();
  const today = useToday(timeZone);
  const events = useMemo(
    () => listSurroundingEvents({ lat, lng }, settings, today),
    [lat, lng, settings, today],
  );
  const nextIndex = useClockValue((now) => findNextEventIndex(events, now));
  return {
    today,
    previousEvent: events[nextIndex - 1],
    nextEvent: events[nextIndex],
    fastingEvent: findFastingEvent(events.slice(nextIndex), settings.hijriCorrection),
  };
}
