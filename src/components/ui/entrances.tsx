/** Entrance animations. Reanimated skips them under Reduce Motion. */
import type { ViewProps } from 'react-native';
import Animated, { FadeInDown, Keyframe } from 'react-native-reanimated';
import { durations } from '@/constants';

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
export function PopIn({ delayMs = 0, ...props }: EntranceProps) {
  const keyframe = new Keyframe({
    0: { opacity: 0, transform: [{ scale: 0.4 }] },
    60: { opacity: 1, transform: [{ scale: 1.15 }] },
    100: { opacity: 1, transform: [{ scale: 1 }] },
  });
  return <Animated.View entering={keyframe.delay(delayMs).duration(durations.long)} {...props} />;
}
