import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useFormat } from '../../hooks/useFormat.js';
import { joinDetails } from '../../utils/format.js';
import { createPlaceClusters } from '../../utils/placeClusters.js';

/** Clusters `places` for `region` and tracks the selection. `moveTo` zooms in on a cluster. */
export function useMapMarkers(places, region, moveTo) {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const { width } = useWindowDimensions();
  const [selectedIds, setSelectedIds] = useState([]);
  const clusters = useMemo(() => createPlaceClusters(places), [places]);

  const markers = useMemo(
    () =>
      clusters.listMarkers(region, width).map(({ place, ...marker }) => ({
        ...marker,
        place,
        category: place?.category,
        isSelected: selectedIds.includes(marker.id),
        label: place
          ? joinDetails([formatName(place), t(`category.${place.category}`)])
          : t('cityPicker.placeCount', { count: marker.placeCount }),
      })),
    [clusters, formatName, region, selectedIds, t, width],
  );

  function selectMarker(markerId) {
    const marker = markers.find(({ id }) => id === markerId);
    // The markers can change between a touch and its event.
    if (!marker) return;
    const expansion = clusters.expandMarker(marker, region, width);
    if (expansion.region) moveTo(expansion.region);
    setSelectedIds(expansion.places?.map((place) => place.id) ?? []);
  }

  return {
    markers,
    selectedPlaces: places.filter((place) => selectedIds.includes(place.id)),
    selectMarker,
    clearSelection: () => setSelectedIds([]),
  };
}
