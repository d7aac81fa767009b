import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { computeDistanceMeters } from '../../domain/distance.js';
import { useServices } from '../hooks/useServices.js';
import { createRegion } from '../utils/mapRegion.js';
import { RADIUS } from '../utils/theme.js';
import Icon from './Icon.js';
import { useTheme } from './ThemeContext.js';

const VIEW_WIDTH_METERS = 600;
const PIN_SIZE = 44;
// The map also reports its centre after layout and zoom, off by a rounding error.
const MINIMUM_MOVE_METERS = 2;

/** A small map that the user drags or taps until the pin is on the right `{ lat, lng }`. */
export default function PositionPicker({ value, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { PlaceMap } = useServices();
  const [initialRegion] = useState(() => createRegion(value, VIEW_WIDTH_METERS));
  const mapRef = useRef(null);
  const regionRef = useRef(initialRegion);
  const { lat, lng } = value;

  useEffect(() => {
    if (computeDistanceMeters(regionRef.current, { lat, lng }) > MINIMUM_MOVE_METERS) {
      mapRef.current.moveTo({ ...regionRef.current, lat, lng });
    }
  }, [lat, lng]);

  function handleRegionChange(region) {
    regionRef.current = region;
    if (computeDistanceMeters(region, value) > MINIMUM_MOVE_METERS)
      onChange({ lat: region.lat, lng: region.lng });
  }

  return (
    <View style={[styles.frame, { borderColor: colors.outline }]}>
      <PlaceMap
        ref={mapRef}
        label={t('map.positionPicker')}
        initialRegion={initialRegion}
        onRegionChange={handleRegionChange}
        onPress={onChange}
      />
      <View style={styles.pinLayer}>
        <Icon name="map-marker" size={PIN_SIZE} color="danger" style={styles.pin} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 240, borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  pinLayer: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 0,
    end: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  // Puts the tip of the glyph on the centre of the map.
  pin: { marginBottom: PIN_SIZE - 8 },
});
