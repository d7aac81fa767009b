import { useMemo } from 'react';
import { usePrayerSettings } from '../../hooks/usePrayerSettings.js';
import { useUserLocation } from '../../hooks/useUserLocation.js';
import { computePrayerTimes } from '../../utils/prayerTimes.js';

/** Returns the six times of `date` at the user's location, with the user's settings. */
export function useDayTimes(date) {
  const { lat, lng } = useUserLocation();
  const settings = usePrayerSettings();
  return useMemo(
    () => computePrayerTimes({ lat, lng, date, ...settings }),
    [date, lat, lng, settings],
  );
}
