import { ActivityIndicator, StyleSheet } from 'react-native';
import { type ColorName, MIN_TOUCH_TARGET, radius, spacing } from '@/constants';
import { useTheme } from '@/lib/theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const variants = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'elevated', content: 'text' },
  danger: { fill: 'danger', content: 'onStatus' },
  overlay: { fill: 'overlay', content: 'onOverlay' },
  ghost: { fill: null, content: 'textSecondary' },
} as const satisfies Record<string, { fill: ColorName | null; content: ColorName }>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof variants;
  size?: 'large' | 'small';
  icon?: IconComponent;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  loading = false,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const { fill, content } = variants[variant];
  const isLarge = size === 'large';
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[styles.base, styles[size], fill && { backgroundColor: colors[fill] }, style]}
      {...props}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!loading && icon && <Icon icon={icon} size={isLarge ? 20 : 16} color={content} />}
      <Text
        variant={isLarge && fill ? 'button' : 'control'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  large: { minHeight: 56, paddingHorizontal: spacing.screen, borderRadius: radius.button },
  small: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.lg, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
