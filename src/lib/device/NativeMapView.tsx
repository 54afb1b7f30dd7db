import { useEffect, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, {
  type MapStyleElement,
  Marker,
  type Region as NativeRegion,
  UrlTile,
} from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { type Colors, durations } from '@/constants';
import type { Region } from '@/lib/geo/region';
import { useTheme } from '@/lib/theme';
import type { MapMarker, MapViewProps } from './mapView';

const MARKER_DRAW_DURATION_MS = 500;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function toNativeRegion({ lat, lng, latSpan, lngSpan }: Region): NativeRegion {
  return { latitude: lat, longitude: lng, latitudeDelta: latSpan, longitudeDelta: lngSpan };
}

function fromNativeRegion(region: NativeRegion): Region {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  // A viewport across the antimeridian can report east minus west, which is negative.
  const lngSpan = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  return { lat: latitude, lng: longitude, latSpan: latitudeDelta, lngSpan };
}

/** Google Maps on Android takes this style; Apple Maps follows `userInterfaceStyle`. */
function createMapStyle(colors: Colors): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.mapLand }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.textSecondary }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.mapLand }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.mapRoad }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.mapWater }] },
  ];
}

function NativeMarker({ marker }: { marker: MapMarker }) {
  // Android redraws a tracked marker on every frame, so tracking ends once the content is drawn.
  const [isDrawing, setIsDrawing] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsDrawing(false), MARKER_DRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      accessibilityRole={marker.onPress ? 'button' : 'image'}
      accessibilityLabel={marker.label}
      coordinate={{ latitude: marker.lat, longitude: marker.lng }}
      anchor={CENTER_ANCHOR}
      zIndex={marker.zIndex}
      tracksViewChanges={isDrawing}
      stopPropagation
      onPress={marker.onPress}
    >
      {marker.content}
    </Marker>
  );
}

export function NativeMapView({
  label,
  targetRegion,
  markers,
  interactive = true,
  offlineTiles,
  onRegionChange,
  onPress,
}: MapViewProps) {
  const { scheme, colors } = useTheme();
  const mapRef = useRef<MapView>(null);
  const mapStyle = useMemo(() => createMapStyle(colors), [colors]);
  const duration = useReducedMotion() ? 1 : durations.medium;

  useEffect(() => {
    mapRef.current?.animateToRegion(toNativeRegion(targetRegion), duration);
  }, [targetRegion, duration]);

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialRegion={toNativeRegion(targetRegion)}
      userInterfaceStyle={scheme}
      customMapStyle={mapStyle}
      mapType={offlineTiles && Platform.OS === 'android' ? 'none' : 'standard'}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      onRegionChangeComplete={(region) => onRegionChange?.(fromNativeRegion(region))}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        if (action !== 'marker-press') {
          onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
        }
      }}
    >
      {offlineTiles && (
        <UrlTile
          // The native overlay reads `tileCachePath` only when it is created.
          key={offlineTiles.directory}
          urlTemplate={`file://${offlineTiles.directory}/{z}/{x}/{y}`}
          tileCachePath={offlineTiles.directory}
          maximumNativeZ={offlineTiles.maxZoom}
          offlineMode
          shouldReplaceMapContent
        />
      )}
      {markers.map((marker) => (
        <NativeMarker key={marker.key} marker={marker} />
      ))}
    </MapView>
  );
}
