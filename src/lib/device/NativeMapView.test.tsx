import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createRegion } from '@/lib/geo/region';
import type { MapViewProps } from './mapView';
import { NativeMapView } from './NativeMapView';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: function MapView({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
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

test('moves to a new target region', () => {
  render(createMap());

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
