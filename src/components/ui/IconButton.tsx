import { type ColorName, MIN_TOUCH_TARGET, radius } from '@/constants';
import { useTheme } from '@/lib/theme';
import { useFillStyle } from './FillContext';
import { Icon, type IconComponent } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const iconColors = {
  default: 'text',
  accent: 'onAccent',
  overlay: 'onOverlay',
  plain: 'textSecondary',
} as const satisfies Record<string, ColorName>;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  variant?: keyof typeof iconColors;
  shape?: 'round' | 'square';
  size?: number;
  filled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'default',
  shape = 'round',
  size = MIN_TOUCH_TARGET,
  filled,
  style,
  ...props
}: IconButtonProps) {
  const { colors } = useTheme();
  const fills = {
    default: useFillStyle(),
    accent: { backgroundColor: colors.accent },
    overlay: { backgroundColor: colors.overlay },
    plain: null,
  };
  return (
    <Touchable
      aria-label={label}
      style={[
        {
          width: size,
          height: size,
          borderRadius: shape === 'round' ? radius.pill : radius.input,
          alignItems: 'center',
          justifyContent: 'center',
        },
        fills[variant],
        style,
      ]}
      {...props}
    >
      <Icon icon={icon} color={iconColors[variant]} filled={filled} />
    </Touchable>
  );
}
