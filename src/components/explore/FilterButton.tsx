import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Text } from '@/components/ui';
import { radius, spacing } from '@/constants';
import { createThemedStyles } from '@/lib/theme';

export function FilterButton({ count, onPress }: { count: number; onPress: () => void }) {
  const { t } = useTranslation('explore');
  const styles = useStyles();
  return (
    <View>
      <IconButton
        icon={SlidersHorizontal}
        label={count > 0 ? t('filters.titleWithCount', { count }) : t('filters.title')}
        shape="square"
        size={48}
        onPress={onPress}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="tag" color="onAccent" allowFontScaling={false}>
            {count}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 20,
    alignItems: 'center',
    padding: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
