/** Entrance animations. Reanimated skips them under Reduce Motion. */

import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  FadeInDown,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { durations } from '@/constants';

const POP_STEPS = [0, 0.7, 1];

interface EntranceProps extends ViewProps {
  delayMs?: number;
}

/** Fades `children` in from slightly below. */
export function RiseIn({ delayMs = 0, ...props }: EntranceProps) {
  return (
    <Animated.View entering={FadeInDown.delay(delayMs).duration(durations.medium)} {...props} />
  );
}

/** Scales `children` up, slightly past their size and back. */
export function PopIn({ delayMs = 0, style, ...props }: EntranceProps) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withDelay(delayMs, withTiming(1, { duration: durations.long })));
  }, [progress, delayMs]);
  const motionStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), POP_STEPS, [0, 1, 1]),
    transform: [{ scale: interpolate(progress.get(), POP_STEPS, [0.4, 1.15, 1]) }],
  }));
  return <Animated.View style={[style, motionStyle]} {...props} />;
}
