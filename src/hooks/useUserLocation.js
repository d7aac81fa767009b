import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocationStore } from '../stores/locationStore.js';
import { useFormat } from './useFormat.js';
import { useServices } from './useServices.js';

/**
 * Returns where the user is: the last device position with the phone's time zone, or the centre
 * of the picked city with that city's zone. After onboarding there always is one.
 *
 * @returns {{ lat: number, lng: number, timeZone: string, name: string, isDevicePosition: boolean }}
 */
export function useUserLocation() {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const position = useLocationStore((state) => state.position);
  const city = useLocationStore((state) => state.city);
  const deviceTimeZone = useServices().system.getTimeZone();

  return useMemo(() => {
    const { lat, lng } = position ?? city;
    return {
      lat,
      lng,
      timeZone: position ? deviceTimeZone : city.timeZone,
      name: city ? formatName(city) : t('location.current'),
      isDevicePosition: position !== null,
    };
  }, [city, deviceTimeZone, formatName, position, t]);
}
