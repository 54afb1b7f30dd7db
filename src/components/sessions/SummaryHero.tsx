import { type ReactNode, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { Icon, type IconComponent, PopIn, Stack, Text } from '@/components/ui';
import { type ColorName, spacing } from '@/constants';
import { useIsTallWindow } from '@/hooks/useIsTallWindow';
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
  count?: ReactNode;
  title: string;
  message: string;
}

/** The top of Session Summary. */
export function SummaryHero({ icon, color, count, title, message }: SummaryHeroProps) {
  const hasCount = count !== undefined;
  return (
    <Stack justify="center" style={styles.hero}>
      <Glow color={color} />
      <Stack aria-live="polite" align="center" gap="xs" style={styles.content}>
        <PopIn>
          <Icon icon={icon} size={useIsTallWindow() ? 84 : 56} color={color} filled={hasCount} />
        </PopIn>
        {count}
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
  hero: { minHeight: 230, marginHorizontal: -spacing.screen },
  content: { paddingHorizontal: spacing.screen, paddingVertical: spacing.lg },
});
