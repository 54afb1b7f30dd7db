import { useEffect, useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { Icon, type IconComponent, Stack, Text } from '@/components/ui';
import { type ColorName, spacing } from '@/constants';
import { useTheme } from '@/lib/theme';

function Glow({ color }: { color: ColorName }) {
  const id = useId();
  const stopColor = useTheme().colors[color];
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id={id} cx="50%" cy="50%" r="50%">
          <Stop offset={0} stopColor={stopColor} stopOpacity={0.22} />
          <Stop offset={1} stopColor={stopColor} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}

interface SummaryHeroProps {
  icon: IconComponent;
  color: ColorName;
  /** Shown large, above `title`. */
  count?: number;
  title: string;
  message: string;
}

/** The top of Session Summary. It springs in on mount; Reanimated honours Reduce Motion. */
export function SummaryHero({ icon, color, count, title, message }: SummaryHeroProps) {
  const scale = useSharedValue(0.6);
  useEffect(() => scale.set(withSpring(1, { duration: 500, dampingRatio: 0.5 })), [scale]);
  const entranceStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const hasCount = count !== undefined;

  return (
    <Stack justify="center" style={styles.hero}>
      <Glow color={color} />
      <Stack aria-live="polite" align="center" gap="xs" style={styles.content}>
        <Animated.View style={[styles.emblem, entranceStyle]}>
          <Icon icon={icon} size={84} color={color} filled={hasCount} />
          {hasCount && (
            <Text variant="hero" style={styles.count}>
              {count}
            </Text>
          )}
        </Animated.View>
        <Text role="heading" variant={hasCount ? 'subheading' : 'title'} align="center">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {message}
        </Text>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  hero: { minHeight: 270, marginHorizontal: -spacing.screen },
  content: { paddingHorizontal: spacing.xxl, paddingVertical: spacing.md },
  emblem: { alignItems: 'center' },
  count: { fontSize: 96, lineHeight: 100, marginBottom: -spacing.xs },
});
