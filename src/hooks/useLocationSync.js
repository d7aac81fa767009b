import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { fetchCityAt } from '../api/cities.js';
import {
  selectCity,
  selectNeedsCityLookup,
  setCityAtPosition,
  setDevicePosition,
  useLocationStore,
} from '../stores/locationStore.js';
import { useForeground } from './useForeground.js';
import { useServices } from './useServices.js';

/** Follows the device for a user who chose to share their position. It never prompts. */
export function useLocationSync() {
  const { location } = useServices();
  const position = useLocationStore((state) => state.position);
  const needsCityLookup = useLocationStore(selectNeedsCityLookup);

  const refreshPosition = useCallback(async () => {
    const isFollowingDevice = () => useLocationStore.getState().position !== null;
    if (!isFollowingDevice()) return;
    if ((await location.getPermissionStatus()) !== 'granted') {
      // Revoked in the settings: the last city takes over. Without one, the last position stays.
      const { city } = useLocationStore.getState();
      if (city) selectCity(city);
      return;
    }
    const newPosition = await location.getPosition();
    if (newPosition && isFollowingDevice()) setDevicePosition(newPosition);
  }, [location]);

  useEffect(() => {
    refreshPosition();
  }, [refreshPosition]);
  useForeground(refreshPosition);

  const { data: city } = useQuery({
    queryKey: ['cityAt', position],
    queryFn: ({ signal }) => fetchCityAt(position, { signal }),
    enabled: needsCityLookup,
  });
  useEffect(() => {
    if (needsCityLookup && city !== undefined) setCityAtPosition(position, city);
  }, [city, needsCityLookup, position]);
}
