import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { Icon } from '@/components/ui';
import type { ColorName } from '@/constants';
import type { Badge } from '@/lib/api/badges';
import { mixColors, useTheme } from '@/lib/theme';
import { getBadgeIcon } from './badgeIcons';

export const RARITY_COLORS = {
  common: 'accentText',
  rare: 'rare',
  epic: 'epic',
} as const satisfies Record<Badge['rarity'], ColorName>;

const OUTER_HEXAGON = '50,4 90,27 90,73 50,96 10,73 10,27';
const INNER_HEXAGON = '50,16 79.5,33 79.5,67 50,84 20.5,67 20.5,33';

interface BadgeEmblemProps {
  badge: Badge;
  size?: number;
  locked?: boolean;
}

/** Decorative: show or announce the badge's name beside it. */
export function BadgeEmblem({ badge, size = 68, locked = false }: BadgeEmblemProps) {
  const { colors, scheme } = useTheme();
  const color = locked ? 'textSecondary' : RARITY_COLORS[badge.rarity];
  // In the light scheme a common badge has a dark outline, so its fill carries the accent.
  const hasAccentFill = scheme === 'light' && color === 'accentText';
  const fill = hasAccentFill ? colors.accent : mixColors(colors.background, colors[color], 0.2);
  return (
    <View
      aria-hidden
      style={[styles.frame, { width: size, height: size }, locked && styles.locked]}
    >
      <Svg viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Polygon
          points={OUTER_HEXAGON}
          fill={fill}
          stroke={colors[color]}
          strokeWidth={4.5}
          strokeLinejoin="round"
        />
        <Polygon
          points={INNER_HEXAGON}
          fill="none"
          stroke={colors[color]}
          strokeOpacity={0.35}
          strokeWidth={1.5}
        />
      </Svg>
      <View>
        <Icon icon={getBadgeIcon(badge.id)} size={size * 0.38} color={color} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  locked: { opacity: 0.55 },
});
