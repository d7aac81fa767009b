import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { ThemeContext } from '../../src/components/ThemeContext.js';
import { DARK_MAP_STYLE } from '../../src/platform/mapStyles.js';
import PlaceMap from '../../src/platform/PlaceMap.js';
import { DARK_THEME } from '../../src/utils/theme.js';

const mockAnimateToRegion = jest.fn();
const mockRenderMarker = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View {...props} />;
  }
  function Marker(props) {
    mockRenderMarker();
    return <View {...props} />;
  }
  return { __esModule: true, default: MapView, Marker, PROVIDER_GOOGLE: 'google' };
});

const REGION = { lat: 52.374, lng: 4.89, latSpan: 0.05, lngSpan: 0.08 };
const NATIVE_REGION = {
  latitude: 52.374,
  longitude: 4.89,
  latitudeDelta: 0.05,
  longitudeDelta: 0.08,
};
const MARKER = {
  id: 'mosque-1',
  lat: 52.37,
  lng: 4.9,
  label: 'Pin',
  category: 'mosque',
  isSelected: false,
};

function createMap(props) {
  return <PlaceMap label="Map" initialRegion={REGION} markers={[{ ...MARKER }]} {...props} />;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('opens Google Maps on the initial region', () => {
  render(createMap());
  expect(screen.getByLabelText('Map').props).toMatchObject({
    provider: 'google',
    initialRegion: NATIVE_REGION,
  });
});

it('uses the dark style in the dark theme', () => {
  render(<ThemeContext value={DARK_THEME}>{createMap()}</ThemeContext>);
  expect(screen.getByLabelText('Map').props.customMapStyle).toBe(DARK_MAP_STYLE);
});

it('reports the region after a pan', () => {
  const onRegionChange = jest.fn();
  render(createMap({ onRegionChange }));
  fireEvent(screen.getByLabelText('Map'), 'regionChangeComplete', NATIVE_REGION);
  expect(onRegionChange).toHaveBeenCalledWith(REGION);
});

it('animates to the region given to moveTo', () => {
  const ref = createRef();
  render(createMap({ ref }));
  ref.current.moveTo(REGION);
  expect(mockAnimateToRegion).toHaveBeenCalledWith(NATIVE_REGION, expect.any(Number));
});

it('reports a tap on a marker to onMarkerPress only', () => {
  const [onMarkerPress, onPress] = [jest.fn(), jest.fn()];
  render(createMap({ onMarkerPress, onPress }));
  fireEvent.press(screen.getByLabelText('Pin'));
  fireEvent.press(screen.getByLabelText('Map'), { nativeEvent: { action: 'marker-press' } });
  expect(onMarkerPress).toHaveBeenCalledWith('mosque-1');
  expect(onPress).not.toHaveBeenCalled();
});

it('stops redrawing a marker after its first draw', () => {
  render(createMap());
  act(() => jest.advanceTimersByTime(500));
  expect(screen.getByLabelText('Pin').props.tracksViewChanges).toBe(false);
});

it('does not re-render a marker that is unchanged', () => {
  render(createMap());
  mockRenderMarker.mockClear();
  screen.rerender(createMap());
  expect(mockRenderMarker).not.toHaveBeenCalled();
});
