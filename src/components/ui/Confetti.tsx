import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { type ColorName, durations } from '@/constants';
import { createRange } from '@/lib/createRange';
import { useTheme } from '@/lib/theme';

/** Successive multiples of the golden angle spread any number of pieces evenly. */
const GOLDEN_ANGLE_RADIANS = 2.4;
const DISTANCE_RATIOS = [1, 0.7, 0.9, 0.55, 0.8];
const FALL_RATIO = 0.3;
const RADIUS_PER_PIECE = 5;

interface PieceProps {
  index: number;
  radius: number;
  fill: string;
  progress: SharedValue<number>;
}

function Piece({ index, radius, fill, progress }: PieceProps) {
  const angle = index * GOLDEN_ANGLE_RADIANS;
  const distance = radius * (DISTANCE_RATIOS[index % DISTANCE_RATIOS.length] ?? 1);
  const motionStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const spread = 1 - (1 - time) ** 3;
    return {
      opacity: interpolate(time, [0, 0.05, 0.7, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: Math.cos(angle) * distance * spread },
        { translateY: Math.sin(angle) * distance * spread + radius * FALL_RATIO * time ** 2 },
        { rotate: `${angle + Math.PI * spread}rad` },
      ],
    };
  });
  const shape = index % 3 === 0 ? styles.dot : styles.strip;
  return <Animated.View style={[shape, { backgroundColor: fill }, motionStyle]} />;
}

interface ConfettiProps {
  /** Half of the pieces; the others are the accent and gold. */
  color: ColorName;
  /** How far the pieces fly. A larger radius has more of them. */
  radius: number;
  delayMs?: number;
}

/** Bursts once from the centre of its parent, on mount. Reduce Motion removes it. */
export function Confetti({ color, radius, delayMs = 0 }: ConfettiProps) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  useEffect(() => {
    const timing = { duration: durations.celebration, easing: Easing.linear };
    progress.set(withDelay(delayMs, withTiming(1, timing)));
  }, [progress, delayMs]);
  if (isMotionReduced) return null;

  const fills = [colors[color], colors.accent, colors[color], colors.star];
  return (
    <View aria-hidden testID="confetti" style={styles.origin}>
      {createRange(Math.round(radius / RADIUS_PER_PIECE)).map((index) => (
        <Piece
          key={index}
          index={index}
          radius={radius}
          fill={fills[index % fills.length] ?? colors.accent}
          progress={progress}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  dot: { position: 'absolute', width: 7, height: 7, borderRadius: 4 },
  strip: { position: 'absolute', width: 12, height: 5, borderRadius: 2 },
});
