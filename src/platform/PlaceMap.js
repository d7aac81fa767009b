import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { useTheme } from '../components/ThemeContext.js';
import { DARK_MAP_STYLE, LIGHT_MAP_STYLE } from './mapStyles.js';
import PlaceMarker from './PlaceMarker.js';

const MOVE_MILLISECONDS = 350;

function toNativeRegion({ lat, lng, latSpan, lngSpan }) {
  return { latitude: lat, longitude: lng, latitudeDelta: latSpan, longitudeDelta: lngSpan };
}

function fromNativeRegion({ latitude, longitude, latitudeDelta, longitudeDelta }) {
  return { lat: latitude, lng: longitude, latSpan: latitudeDelta, lngSpan: longitudeDelta };
}

/**
 * Draws a map and nothing else. Regions are those of utils/mapRegion.js; `ref.moveTo(region)` moves
 * the map. Each marker is `{ id, lat, lng, label }` with the props of MapPin.
 */
export default function PlaceMap({
  ref,
  label,
  initialRegion,
  markers = [],
  showsUserLocation = false,
  provider = PROVIDER_GOOGLE,
  onRegionChange,
  onMarkerPress,
  onPress,
}) {
  const { isDark, isMotionReduced } = useTheme();
  const mapRef = useRef(null);

  useImperativeHandle(ref, () => ({
    // Android rejects a duration of 0.
    moveTo: (region) =>
      mapRef.current.animateToRegion(
        toNativeRegion(region),
        isMotionReduced ? 1 : MOVE_MILLISECONDS,
      ),
  }));

  function handlePress({ nativeEvent: { action, coordinate } }) {
    // A tap on a marker also reaches the map.
    if (action !== 'marker-press') onPress({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={label}
      provider={provider}
      initialRegion={toNativeRegion(initialRegion)}
      customMapStyle={isDark ? DARK_MAP_STYLE : LIGHT_MAP_STYLE}
      showsUserLocation={showsUserLocation}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onRegionChangeComplete={(region) => onRegionChange(fromNativeRegion(region))}
      onPress={handlePress}
      style={styles.map}
    >
      {markers.map(({ id, lat, lng, label: markerLabel, category, placeCount, isSelected }) => (
        <PlaceMarker
          // A marker is drawn once, so a new appearance needs a new instance.
          key={`${id} ${placeCount} ${isSelected} ${isDark}`}
          id={id}
          lat={lat}
          lng={lng}
          label={markerLabel}
          category={category}
          placeCount={placeCount}
          isSelected={isSelected}
          onPress={onMarkerPress}
        />
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({
  // The map does not mirror in Arabic.
  map: { flex: 1, direction: 'ltr' },
});
