import { useEffect, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, {
  type BoundingBox,
  type MapStyleElement,
  Marker,
  type Region as NativeRegion,
  UrlTile,
} from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { type Colors, durations } from '@/constants';
import { type Region, wrapLongitude } from '@/lib/geo/region';
import { useTheme } from '@/lib/theme';
import type { MapMarker, MapViewProps, OfflineTiles } from './mapView';
import { useAppendOnlyOrder, useRemountKey } from './nativeMapChildren';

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

function fromBoundingBox({ northEast, southWest }: BoundingBox): Region {
  const latSpan = northEast.latitude - southWest.latitude;
  const lngSpan = (northEast.longitude - southWest.longitude + 360) % 360 || 360;
  const lng = wrapLongitude(southWest.longitude + lngSpan / 2);
  return { lat: southWest.latitude + latSpan / 2, lng, latSpan, lngSpan };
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
      // React Native sorts native children by `zIndex`, which would undo `useAppendOnlyOrder`.
      zIndex={Platform.OS === 'android' ? undefined : marker.zIndex}
      tracksViewChanges={isDrawing}
      stopPropagation
      onPress={marker.onPress}
    >
      {/* Android sizes the bitmap by the first native child, so this view must not be flattened. */}
      <View collapsable={false}>{marker.content}</View>
    </Marker>
  );
}

function renderTileOverlay({ directory, maxZoom }: OfflineTiles) {
  return (
    <UrlTile
      // The native overlay reads `tileCachePath` only when it is created.
      key={directory}
      urlTemplate={`file://${directory}/{z}/{x}/{y}`}
      tileCachePath={directory}
      maximumNativeZ={maxZoom}
      offlineMode
      shouldReplaceMapContent
    />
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
  const [isReady, setIsReady] = useState(false);
  const appliedTarget = useRef(targetRegion);
  // A remounted map starts here.
  const latestRegion = useRef(targetRegion);
  const children = useAppendOnlyOrder([
    ...(offlineTiles ? [renderTileOverlay(offlineTiles)] : []),
    ...markers.map((marker) => <NativeMarker key={marker.key} marker={marker} />),
  ]);
  const remountKey = useRemountKey(children);

  // Android ignores a move that is requested before the map is ready.
  useEffect(() => {
    if (!isReady || appliedTarget.current === targetRegion) return;
    appliedTarget.current = targetRegion;
    latestRegion.current = targetRegion;
    mapRef.current?.animateToRegion(toNativeRegion(targetRegion), duration);
  }, [isReady, targetRegion, duration]);

  function reportRegion(region: Region) {
    latestRegion.current = region;
    onRegionChange?.(region);
  }

  async function handleReady() {
    setIsReady(true);
    // iOS reports no event for the first viewport, which is taller than `initialRegion`.
    if (Platform.OS !== 'ios' || !onRegionChange || !mapRef.current) return;
    onRegionChange(fromBoundingBox(await mapRef.current.getMapBoundaries()));
  }

  return (
    <MapView
      key={remountKey}
      ref={mapRef}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialRegion={toNativeRegion(latestRegion.current)}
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
      onMapReady={handleReady}
      onRegionChangeComplete={(region) => reportRegion(fromNativeRegion(region))}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        if (action !== 'marker-press') {
          onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
        }
      }}
    >
      {children}
    </MapView>
  );
}
