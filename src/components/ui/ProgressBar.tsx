import { View } from 'react-native';
import { type ColorName, radius } from '@/constants';
import { useTheme } from '@/lib/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
  color?: ColorName;
  height?: number;
}

export function ProgressBar({
  progress,
  label,
  color = 'accentText',
  height = 8,
}: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  const shape = { height, borderRadius: radius.pill };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[shape, { alignSelf: 'stretch', backgroundColor: colors.border }]}
    >
      {progress > 0 && (
        <View
          style={[
            shape,
            { width: `${percent}%`, minWidth: height, backgroundColor: colors[color] },
          ]}
        />
      )}
    </View>
  );
}
