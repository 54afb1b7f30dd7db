import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createRegion } from '@/lib/geo/region';
import type { MapViewProps } from './mapView';
import { NativeMapView } from './NativeMapView';

const mockAnimateToRegion = jest.fn();
const mockOnMount = jest.fn();
let mockIsFocused = true;

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => mockIsFocused }));

jest.mock('react-native-maps', () => {
  const { useEffect, useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: function MapView({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => ({
        animateToRegion: mockAnimateToRegion,
        getMapBoundaries: async () => ({
          northEast: { latitude: 36, longitude: -179 },
          southWest: { latitude: 32, longitude: 177 },
        }),
      }));
      useEffect(mockOnMount, []);
      return <View {...props} />;
    },
    Marker: View,
    UrlTile: (props: object) => <View testID="tiles" {...props} />,
  };
});

const REGION = createRegion({ lat: 34, lng: -118 }, 0.2);

function createMap(props: Partial<MapViewProps> = {}) {
  return <NativeMapView label="Map" targetRegion={REGION} markers={[]} {...props} />;
}

function createMarkers(...keys: string[]) {
  return keys.map((key) => ({ key, label: `Pin ${key}`, lat: 34, lng: -118, content: null }));
}

const emitMapReady = () => act(async () => fireEvent(screen.getByLabelText('Map'), 'mapReady'));

beforeEach(() => {
  mockIsFocused = true;
});

test('a target region that arrives early is applied once the map is ready', async () => {
  render(createMap());
  screen.rerender(createMap({ targetRegion: createRegion({ lat: 41, lng: 2 }, 0.5) }));
  expect(mockAnimateToRegion).not.toHaveBeenCalled();

  await emitMapReady();

  expect(mockAnimateToRegion).toHaveBeenCalledTimes(1);
});

test('reports the first viewport on iOS, which sends no event for it', async () => {
  const onRegionChange = jest.fn();
  render(createMap({ onRegionChange }));

  await emitMapReady();

  expect(onRegionChange.mock.calls).toEqual(
    Platform.select({ android: [], ios: [[{ lat: 34, lng: 179, latSpan: 4, lngSpan: 4 }]] }),
  );
});

test('a new marker follows the mounted ones', () => {
  render(createMap({ markers: createMarkers('a', 'b', 'c') }));

  screen.rerender(createMap({ markers: createMarkers('d', 'c', 'a') }));

  const labels = screen.getAllByLabelText(/^Pin/).map(({ props }) => props.accessibilityLabel);
  expect(labels).toEqual(['Pin a', 'Pin c', 'Pin d']);
});

test('a marker change on a covered screen remounts the map on Android only', () => {
  render(createMap({ markers: createMarkers('a') }));

  mockIsFocused = false;
  screen.rerender(createMap({ markers: createMarkers('b') }));

  expect(mockOnMount).toHaveBeenCalledTimes(Platform.OS === 'android' ? 2 : 1);
});

test('moves to a new target region', async () => {
  render(createMap());
  await emitMapReady();

  screen.rerender(createMap({ targetRegion: createRegion({ lat: 41, lng: 2 }, 0.5) }));

  expect(mockAnimateToRegion).toHaveBeenLastCalledWith(
    { latitude: 41, longitude: 2, latitudeDelta: 0.5, longitudeDelta: 0.5 },
    expect.any(Number),
  );
});

test('reports a positive span across the antimeridian', () => {
  const onRegionChange = jest.fn();
  render(createMap({ onRegionChange }));

  const region = { latitude: -17, longitude: 180, latitudeDelta: 10, longitudeDelta: -340 };
  fireEvent(screen.getByLabelText('Map'), 'regionChangeComplete', region);

  expect(onRegionChange).toHaveBeenCalledWith({ lat: -17, lng: 180, latSpan: 10, lngSpan: 20 });
});

test('does not report a marker press as a map press', () => {
  const onPress = jest.fn();
  render(createMap({ onPress }));

  const nativeEvent = { action: 'marker-press', coordinate: { latitude: 1, longitude: 2 } };
  fireEvent(screen.getByLabelText('Map'), 'press', { nativeEvent });

  expect(onPress).not.toHaveBeenCalled();
});

test('replaces the base map with offline tiles', () => {
  render(createMap({ offlineTiles: { directory: '/packs/US', maxZoom: 8 } }));

  expect(screen.getByTestId('tiles').props).toMatchObject({
    tileCachePath: '/packs/US',
    maximumNativeZ: 8,
    offlineMode: true,
    shouldReplaceMapContent: true,
  });
  expect(screen.getByLabelText('Map')).toHaveProp(
    'mapType',
    Platform.select({ android: 'none', ios: 'standard' }),
  );
});
