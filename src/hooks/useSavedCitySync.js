import { useEffect } from 'react';
import { addDays } from '../../domain/calendarDate.js';
import { getLocalTime } from '../../domain/timeZones.js';
import { useSavedPrayerTimesStore } from '../stores/savedCityStore.js';
import { computePrayerTimes } from '../utils/prayerTimes.js';
import { useNow } from './useNow.js';
import { usePrayerSettings } from './usePrayerSettings.js';
import { useSavedCityDownload } from './useSavedCityDownload.js';
import { useUserLocation } from './useUserLocation.js';

const SAVED_DAY_COUNT = 30;

/** Keeps the saved city current: its places, and its next 30 days of prayer times. */
export function useSavedCitySync() {
  useSavedCityDownload();

  const { lat, lng, timeZone } = useUserLocation();
  const settings = usePrayerSettings();
  const today = getLocalTime(useNow(), timeZone).date;

  useEffect(() => {
    const days = Array.from({ length: SAVED_DAY_COUNT }, (_day, dayIndex) => {
      const date = addDays(today, dayIndex);
      const times = Object.entries(computePrayerTimes({ lat, lng, date, ...settings }));
      return {
        date,
        ...Object.fromEntries(times.map(([name, instant]) => [name, instant.toISOString()])),
      };
    });
    useSavedPrayerTimesStore.setState({ days });
  }, [lat, lng, settings, today]);
}
