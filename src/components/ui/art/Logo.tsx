import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '@/lib/theme';

/** The Rollcall mark: a wheel above a quarter pipe. */
export function Logo({ size = 56 }: { size?: number }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 56 56">
      <Rect width={56} height={56} rx={13} fill={colors.accent} />
      <Circle cx={20.5} cy={21} r={7.5} fill="none" stroke={colors.onAccent} strokeWidth={5} />
      <Path d="M10 46 V41 H14 A24 24 0 0 0 38 17 V15 H46 V46 Z" fill={colors.onAccent} />
    </Svg>
  );
}
