import { mixColors, useTheme } from '@/lib/theme';

/** The fills of levels 0 (nothing) to 3. On a light surface the accent darkens towards green. */
export function useIntensityColors(): string[] {
  const { colors, scheme } = useTheme();
  const levels =
    scheme === 'dark'
      ? [0.38, 0.68, 1].map((ratio) => mixColors(colors.elevated, colors.accent, ratio))
      : [0.25, 0.6, 1].map((ratio) => mixColors(colors.accent, colors.success, ratio));
  return [colors.border, ...levels];
}
