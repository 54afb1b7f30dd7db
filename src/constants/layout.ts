export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  /** Between cards. */
  md: 12,
  /** Inside cards. */
  lg: 16,
  /** The screen margin. */
  screen: 20,
  xl: 24,
  xxl: 32,
} as const;

export const radius = {
  tag: 6,
  input: 12,
  thumbnail: 12,
  button: 14,
  card: 16,
  sheet: 24,
  pill: 999,
} as const;

export const MIN_TOUCH_TARGET = 44;

export const floatingShadow = '0 4px 16px rgba(0, 0, 0, 0.22)';

/** Animation durations in milliseconds. */
export const durations = { short: 150, medium: 240, long: 400, celebration: 900 } as const;
