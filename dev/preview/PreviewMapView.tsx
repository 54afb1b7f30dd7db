import {
  type ComponentType,
  type PointerEvent,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { MapViewProps, OfflineTiles } from '@/lib/device/mapView';
import { useTheme } from '@/lib/theme';
import {
  type Camera,
  fitCamera,
  getCoordinates,
  getOffset,
  getVisibleRegion,
  type Size,
} from './mercator';
import { PreviewBaseMap } from './PreviewBaseMap';

const SETTLE_DELAY_MS = 120;
const MARKER_BOX_SIZE = 80;
const DRAG_THRESHOLD = 4;

export interface TileLayerProps {
  tiles: OfflineTiles;
  camera: Camera;
  size: Size;
}

/** Draws the markers on a base map, or on offline tiles. Drag to pan, and scroll to zoom. */
export function PreviewMapView({
  label,
  targetRegion,
  markers,
  interactive = true,
  offlineTiles,
  onRegionChange,
  onPress,
  TileLayer,
}: MapViewProps & { TileLayer?: ComponentType<TileLayerProps> }) {
  const { colors } = useTheme();
  const [size, setSize] = useState<Size | null>(null);
  const [camera, setCamera] = useState<Camera | null>(null);
  const dragDistance = useRef(0);
  const hasSize = size !== null;

  const moveCamera = useEffectEvent((region: MapViewProps['targetRegion']) =>
    setCamera(size && fitCamera(region, size)),
  );
  useEffect(() => {
    if (hasSize) moveCamera(targetRegion);
  }, [targetRegion, hasSize]);

  const reportRegion = useEffectEvent((settledCamera: Camera) => {
    if (size) onRegionChange?.(getVisibleRegion(settledCamera, size));
  });
  useEffect(() => {
    const timer = setTimeout(() => camera && reportRegion(camera), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera]);

  function pan({ buttons, movementX, movementY }: PointerEvent) {
    if (!camera || buttons === 0) return;
    dragDistance.current += Math.hypot(movementX, movementY);
    setCamera({ ...camera, ...getCoordinates(camera, -movementX, -movementY) });
  }

  function press({ clientX, clientY, currentTarget }: PointerEvent) {
    if (!camera || dragDistance.current > DRAG_THRESHOLD) return;
    const { left, top, width, height } = currentTarget.getBoundingClientRect();
    onPress?.(getCoordinates(camera, clientX - left - width / 2, clientY - top - height / 2));
  }

  function zoom(deltaY: number) {
    if (!camera || !size) return;
    const worldSize = Math.max(camera.worldSize * 2 ** (-deltaY / 240), size.width);
    setCamera({ ...camera, worldSize });
  }

  return (
    <View
      role="group"
      aria-label={label}
      style={[styles.map, { backgroundColor: colors.mapLand }]}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      <div
        style={{
          flex: 1,
          touchAction: 'none',
          pointerEvents: interactive ? 'auto' : 'none',
        }}
        onPointerDown={() => {
          dragDistance.current = 0;
        }}
        onPointerMove={pan}
        onPointerUp={press}
        onWheel={({ deltaY }) => zoom(deltaY)}
      />
      {camera && size && !offlineTiles && <PreviewBaseMap camera={camera} size={size} />}
      {camera && size && offlineTiles && TileLayer && (
        <TileLayer tiles={offlineTiles} camera={camera} size={size} />
      )}
      {camera &&
        size &&
        markers.map(({ key, content, zIndex, ...marker }) => {
          const { x, y } = getOffset(camera, marker);
          if (Math.abs(x) > size.width / 2 || Math.abs(y) > size.height / 2) return null;
          const transform = [{ translateX: x }, { translateY: y }];
          return (
            <View key={key} style={[styles.marker, { zIndex, transform }]}>
              {marker.onPress ? (
                <Pressable role="button" aria-label={marker.label} onPress={marker.onPress}>
                  {content}
                </Pressable>
              ) : (
                <View role="img" aria-label={marker.label} style={styles.inert}>
                  {content}
                </View>
              )}
            </View>
          );
        })}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  marker: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    margin: -MARKER_BOX_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  inert: { pointerEvents: 'none' },
});
