import { useQuery } from '@tanstack/react-query';
import { computeDistanceMeters } from '../../domain/distance.js';
import { fetchSnapshot } from '../api/snapshots.js';
import { useIsOffline } from '../stores/connectionStore.js';
import { selectNeedsCityLookup, useLocationStore } from '../stores/locationStore.js';
import { saveCity, useSavedCityStore } from '../stores/savedCityStore.js';
import { useNow } from './useNow.js';

const MAXIMUM_AGE_MILLISECONDS = 7 * 24 * 60 * 60 * 1000;
// Outside any city the copy is centred on the position, and follows it in steps of this size.
const MAXIMUM_DRIFT_METERS = 10_000;

function isCopyOf(savedCity, city, center) {
  if (!savedCity) return false;
  return city
    ? savedCity.city?.id === city.id
    : computeDistanceMeters(savedCity, center) < MAXIMUM_DRIFT_METERS;
}

/** Downloads the user's city when it has changed or the copy is old. `refetch` forces it. */
export function useSavedCityDownload() {
  const city = useLocationStore((state) => state.city);
  const position = useLocationStore((state) => state.position);
  const needsCityLookup = useLocationStore(selectNeedsCityLookup);
  const savedCity = useSavedCityStore((state) => state.savedCity);
  const isOffline = useIsOffline();
  const now = useNow();

  const { lat, lng } = city ?? position;
  const hasCopy = isCopyOf(savedCity, city, { lat, lng });
  const isCurrent = hasCopy && now - new Date(savedCity.savedAt) <= MAXIMUM_AGE_MILLISECONDS;

  async function downloadCity({ signal }) {
    const snapshot = await fetchSnapshot(
      { lat, lng },
      { etag: hasCopy ? savedCity.etag : undefined, signal },
    );
    const savedAt = now.toISOString();
    if (!snapshot) {
      await saveCity({ ...savedCity, savedAt });
    } else if (city || snapshot.items.length > 0) {
      // A trip outside the covered area has no city and no places, and keeps the copy of home.
      const { items, isTruncated, etag } = snapshot;
      await saveCity({ city, lat, lng, places: items, isTruncated, etag, savedAt });
    }
    return savedAt;
  }

  return useQuery({
    queryKey: ['savedCity', lat, lng],
    queryFn: downloadCity,
    enabled: !isCurrent && !isOffline && !needsCityLookup,
    staleTime: 0,
  });
}
