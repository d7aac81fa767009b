import { memo, useEffect, useState } from 'react';
import { Marker } from 'react-native-maps';
import MapPin from '../components/MapPin.js';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const FIRST_DRAW_MILLISECONDS = 500;

function PlaceMarker({ id, lat, lng, label, category, placeCount, isSelected, onPress }) {
  // While it tracks changes, the native marker redraws its bitmap on every frame.
  const [isTrackingChanges, setIsTrackingChanges] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTrackingChanges(false), FIRST_DRAW_MILLISECONDS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      accessibilityLabel={label}
      coordinate={{ latitude: lat, longitude: lng }}
      anchor={CENTER_ANCHOR}
      zIndex={isSelected ? 1 : 0}
      tracksViewChanges={isTrackingChanges}
      stopPropagation
      onPress={() => onPress(id)}
    >
      <MapPin category={category} placeCount={placeCount} isSelected={isSelected} />
    </Marker>
  );
}

export default memo(PlaceMarker);
