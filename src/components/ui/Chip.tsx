import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET, radius, spacing } from '@/constants';
import { useTheme } from '@/lib/theme';
import { useFillStyle } from './FillContext';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  /** Fills the chip with the accent. With `role` checkbox or radio it is also the checked state. */
  selected?: boolean;
  /** Has almost no padding of its own, for a chip that its parent stretches. */
  stretched?: boolean;
}

/** A pill. Without `onPress` it is a static label. */
export function Chip({
  label,
  icon,
  trailingIcon,
  selected = false,
  stretched = false,
  ...props
}: ChipProps) {
  const { colors } = useTheme();
  const fillStyle = useFillStyle();
  const color = selected ? 'onAccent' : 'text';
  const pill = (
    <View
      style={[
        styles.pill,
        stretched && styles.stretched,
        fillStyle,
        selected && { backgroundColor: colors.accent },
      ]}
    >
      {icon && <Icon icon={icon} size={15} color={color} />}
      <Text variant="control" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={15} color={color} />}
    </View>
  );
  if (!props.onPress) {
    return <View style={styles.target}>{pill}</View>;
  }
  const isCheckable = props.role === 'checkbox' || props.role === 'radio';
  return (
    <Touchable aria-checked={isCheckable ? selected : undefined} style={styles.target} {...props}>
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 3,
  },
  pill: {
    minHeight: 38,
    minWidth: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  stretched: { paddingHorizontal: spacing.xs },
  label: { flexShrink: 1 },
});
