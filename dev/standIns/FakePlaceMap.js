import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import IconButton from '../../src/components/IconButton.js';
import MapPin from '../../src/components/MapPin.js';
import { useTheme } from '../../src/components/ThemeContext.js';
import Touchable from '../../src/components/Touchable.js';
import { scaleRegion } from '../../src/utils/mapRegion.js';

const GRID_OFFSETS = [...Array(30).keys()].map((index) => (index - 5) * 56);
const PIN_RADIUS = 22;
const TAP_TOLERANCE_PIXELS = 4;

/** The interface of src/platform/PlaceMap.js on a plain grid, with dragging and zoom buttons. */
export default function FakePlaceMap({
  ref,
  label,
  initialRegion,
  markers = [],
  onRegionChange,
  onMarkerPress,
  onPress,
}) {
  const { colors } = useTheme();
  const [region, setRegion] = useState(initialRegion);
  const [size, setSize] = useState({ width: 390, height: 500 });
  const dragStartRef = useRef(null);
  const lngPerPixel = region.lngSpan / size.width;
  const latPerPixel = lngPerPixel * Math.cos((region.lat * Math.PI) / 180);

  function moveTo(newRegion) {
    setRegion(newRegion);
    onRegionChange(newRegion);
  }
  useImperativeHandle(ref, () => ({ moveTo }));

  function getPositionAt(offsetX, offsetY) {
    return { lat: region.lat - offsetY * latPerPixel, lng: region.lng + offsetX * lngPerPixel };
  }

  function handleRelease({ nativeEvent: { pageX, pageY, locationX, locationY } }) {
    const [offsetX, offsetY] = [
      dragStartRef.current.pageX - pageX,
      dragStartRef.current.pageY - pageY,
    ];
    if (Math.hypot(offsetX, offsetY) > TAP_TOLERANCE_PIXELS)
      moveTo({ ...region, ...getPositionAt(offsetX, offsetY) });
    else onPress(getPositionAt(locationX - size.width / 2, locationY - size.height / 2));
  }

  const visibleMarkers = markers
    .map((marker) => ({
      ...marker,
      left: size.width / 2 + (marker.lng - region.lng) / lngPerPixel - PIN_RADIUS,
      top: size.height / 2 - (marker.lat - region.lat) / latPerPixel - PIN_RADIUS,
    }))
    .filter(
      ({ left, top }) =>
        left >= 0 && top >= 0 && left + 2 * PIN_RADIUS <= size.width && top <= size.height,
    );

  return (
    <View
      dir="ltr"
      role="group"
      aria-label={label}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
      style={[styles.map, { backgroundColor: colors.muted }]}
    >
      <View
        onStartShouldSetResponder={() => true}
        onResponderGrant={({ nativeEvent: { pageX, pageY } }) => {
          dragStartRef.current = { pageX, pageY };
        }}
        onResponderRelease={handleRelease}
        style={StyleSheet.absoluteFill}
      >
        <Svg aria-hidden width="100%" height="100%" stroke={colors.card} strokeWidth={6}>
          {GRID_OFFSETS.flatMap((offset) => [
            <Line key={`street ${offset}`} x1={0} y1={offset} x2={1400} y2={offset + 260} />,
            <Line
              key={`avenue ${offset}`}
              x1={offset * 1.6}
              y1={0}
              x2={offset * 1.6 - 260}
              y2={1400}
            />,
          ])}
        </Svg>
      </View>
      {visibleMarkers.map(
        ({ id, label: markerLabel, left, top, category, placeCount, isSelected }) => (
          <Touchable
            key={id}
            aria-label={markerLabel}
            onPress={() => onMarkerPress(id)}
            style={[styles.marker, { left, top }]}
          >
            <MapPin category={category} placeCount={placeCount} isSelected={isSelected} />
          </Touchable>
        ),
      )}
      <View style={styles.zoomButtons}>
        <IconButton
          icon="plus"
          variant="tinted"
          label="Zoom in"
          onPress={() => moveTo(scaleRegion(region, 0.5))}
        />
        <IconButton
          icon="minus"
          variant="tinted"
          label="Zoom out"
          onPress={() => moveTo(scaleRegion(region, 2))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  marker: { position: 'absolute' },
  zoomButtons: { position: 'absolute', left: 8, top: '30%', gap: 4 },
});
