import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { computeDistanceMeters } from '../../../domain/distance.js';
import { fromSnapshotPlace } from '../../../domain/snapshotPlace.js';
import EnterTransition from '../../components/EnterTransition.js';
import IconButton from '../../components/IconButton.js';
import PlaceCard from '../../components/PlaceCard.js';
import { useTheme } from '../../components/ThemeContext.js';
import { useMapPlaces } from '../../hooks/useMapPlaces.js';
import { useOpenPlace } from '../../hooks/useOpenPlace.js';
import { useServices } from '../../hooks/useServices.js';
import { useStableCallback } from '../../hooks/useStableCallback.js';
import { useUserLocation } from '../../hooks/useUserLocation.js';
import { createRegion, getRegionBounds, isSameView, scaleRegion } from '../../utils/mapRegion.js';
import { SPACING } from '../../utils/theme.js';
import FilterChips from './FilterChips.js';
import MapStatus from './MapStatus.js';
import { useMapMarkers } from './useMapMarkers.js';

const CITY_VIEW_METERS = 6000;
const NEIGHBOURHOOD_VIEW_METERS = 2000;
// The map stretches the first region to its own proportions, so the first search is larger.
const FIRST_SEARCH_FACTOR = 1.8;

export default function SearchMap({ origin, filters }) {
  const { t } = useTranslation();
  const { cardShadow } = useTheme();
  const { haptics, PlaceMap } = useServices();
  const userLocation = useUserLocation();
  const openPlace = useOpenPlace();
  const mapRef = useRef(null);
  const [initialRegion] = useState(() => createRegion(origin, CITY_VIEW_METERS));
  const [region, setRegion] = useState(initialRegion);
  const [search, setSearch] = useState({
    region,
    bounds: getRegionBounds(scaleRegion(region, FIRST_SEARCH_FACTOR)),
  });

  const moveTo = (newRegion) => mapRef.current.moveTo(newRegion);
  const mapPlaces = useMapPlaces(search.bounds, filters);
  const { markers, selectedPlaces, selectMarker, clearSelection } = useMapMarkers(
    mapPlaces.places,
    region,
    moveTo,
  );
  const handleMarkerPress = useStableCallback((markerId) => {
    Keyboard.dismiss();
    haptics.tick();
    selectMarker(markerId);
  });

  function handleMapPress() {
    Keyboard.dismiss();
    clearSelection();
  }

  return (
    <>
      <View style={styles.filters}>
        <FilterChips filters={filters} />
      </View>
      <View style={styles.mapFrame}>
        <PlaceMap
          ref={mapRef}
          label={t('map.label', { total: mapPlaces.places.length })}
          initialRegion={initialRegion}
          markers={markers}
          showsUserLocation={userLocation.isDevicePosition}
          onRegionChange={setRegion}
          onMarkerPress={handleMarkerPress}
          onPress={handleMapPress}
        />
        <View style={styles.overlay}>
          <View style={styles.status}>
            <MapStatus
              mapPlaces={mapPlaces}
              hasMoved={!isSameView(region, search.region)}
              onSearchArea={() => setSearch({ region, bounds: getRegionBounds(region) })}
            />
          </View>
          {userLocation.isDevicePosition && (
            <IconButton
              icon="crosshairs-gps"
              variant="tinted"
              label={t('map.myLocation')}
              onPress={() => moveTo(createRegion(userLocation, NEIGHBOURHOOD_VIEW_METERS))}
              style={[styles.locationButton, { boxShadow: cardShadow }]}
            />
          )}
          {selectedPlaces.length > 0 && (
            <EnterTransition key={selectedPlaces[0].id} offset={SPACING.lg} style={styles.cards}>
              <ScrollView contentContainerStyle={styles.cardList}>
                {selectedPlaces.map((place) => (
                  <PlaceCard
                    key={place.id}
                    place={{
                      ...fromSnapshotPlace(place),
                      distanceMeters: computeDistanceMeters(origin, place),
                    }}
                    onPress={openPlace}
                  />
                ))}
              </ScrollView>
            </EnterTransition>
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  mapFrame: { flex: 1 },
  // The bottom margin leaves the map provider's logo visible, as its terms require.
  overlay: {
    position: 'absolute',
    top: SPACING.md,
    bottom: SPACING.xxl,
    start: SPACING.lg,
    end: SPACING.lg,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  status: { flexGrow: 1, gap: SPACING.sm, pointerEvents: 'box-none' },
  locationButton: { alignSelf: 'flex-end' },
  cards: { flexShrink: 1, maxHeight: 260 },
  cardList: { gap: SPACING.sm },
});
