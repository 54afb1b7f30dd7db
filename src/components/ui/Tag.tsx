import { View } from 'react-native';
import { type ColorName, radius, spacing } from '@/constants';
import { applyOpacity, createThemedStyles } from '@/lib/theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface TagProps {
  label: string;
  color?: ColorName;
  icon?: IconComponent;
}

/** A small static label inside a card. */
export function Tag({ label, color = 'text', icon }: TagProps) {
  const styles = useStyles();
  return (
    <View style={styles.tag}>
      {icon && <Icon icon={icon} size={12} color={color} />}
      <Text variant="tag" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.tag,
    backgroundColor: applyOpacity(colors.text, 0.06),
  },
  label: { flexShrink: 1 },
}));
