import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durations } from '@/constants';
import { clampTranslation, fitSize, NO_ZOOM, type Size, scaleAtPoint } from './zoom';

const DOUBLE_TAP_SCALE = 2.5;
const TAP_MAX_DISTANCE = 12;

export interface ZoomProps {
  /** While true, a drag pans the content, so an enclosing pager must not scroll. */
  isZoomed: boolean;
  onZoomedChange: (isZoomed: boolean) => void;
}

interface ZoomableViewProps extends ZoomProps {
  size: Size;
  /** The proportions of what `children` draw, centred and fitted in `size`. */
  contentSize: Size;
  children: ReactNode;
}

/** Zooms `children` with a pinch or a double tap. It needs a `GestureHandlerRootView` above it. */
export function ZoomableView({
  size,
  contentSize,
  isZoomed,
  onZoomedChange,
  children,
}: ZoomableViewProps) {
  const zoom = useSharedValue(NO_ZOOM);
  const fittedSize = fitSize(contentSize, size);

  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .onStart(() => scheduleOnRN(onZoomedChange, true))
    .onChange(({ scaleChange, focalX, focalY }) => {
      const scaled = scaleAtPoint(zoom.get(), scaleChange, { x: focalX, y: focalY }, size);
      zoom.set(clampTranslation(scaled, fittedSize, size));
    })
    .onEnd(() => scheduleOnRN(onZoomedChange, zoom.get().scale > 1));

  const pan = Gesture.Pan()
    .withTestId('pan')
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampTranslation({ scale, x: x + changeX, y: y + changeY }, fittedSize, size));
    });

  const doubleTap = Gesture.Tap()
    .withTestId('double-tap')
    .numberOfTaps(2)
    .maxDistance(TAP_MAX_DISTANCE)
    .onStart(({ x, y }) => {
      const enlarged = scaleAtPoint(NO_ZOOM, DOUBLE_TAP_SCALE, { x, y }, size);
      const target = isZoomed ? NO_ZOOM : clampTranslation(enlarged, fittedSize, size);
      zoom.set(withTiming(target, { duration: durations.medium }));
      scheduleOnRN(onZoomedChange, !isZoomed);
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector
      gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}
      touchAction={isZoomed ? 'none' : 'pan-x'}
    >
      {/* Gestures report points in this view, which is therefore not the transformed one. */}
      <View collapsable={false} style={[size, { overflow: 'hidden' }]}>
        <Animated.View testID="zoomed-content" style={zoomStyle}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
