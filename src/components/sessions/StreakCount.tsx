import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { Confetti, Text } from '@/components/ui';
import { durations } from '@/constants';

const ROLL_DISTANCE = 40;

function Numeral({ value }: { value: number }) {
  return (
    <Text variant="hero" align="center" style={styles.numeral}>
      {value}
    </Text>
  );
}

interface StreakCountProps {
  previousCount: number;
  count: number;
}

function RollingCount({ previousCount, count }: StreakCountProps) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withDelay(durations.long, withTiming(1, { duration: durations.medium })));
  }, [progress]);
  const leavingStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [{ translateY: -ROLL_DISTANCE * progress.get() }],
  }));
  const enteringStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: ROLL_DISTANCE * (1 - progress.get()) }],
  }));
  return (
    <View style={styles.frame}>
      <Confetti color="streak" radius={170} delayMs={durations.long} />
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, leavingStyle]}>
        <Numeral value={previousCount} />
      </Animated.View>
      <Animated.View style={enteringStyle}>
        <Numeral value={count} />
      </Animated.View>
    </View>
  );
}

/** The streak's length. If it has grown, it rolls up from `previousCount`, with confetti. */
export function StreakCount(props: StreakCountProps) {
  const hasGrown = props.count > props.previousCount;
  return hasGrown ? <RollingCount {...props} /> : <Numeral value={props.count} />;
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'stretch' },
  numeral: { fontSize: 96, lineHeight: 100, marginBottom: -4 },
});
