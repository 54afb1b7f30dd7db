import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { spacing } from '@/constants';
import { createThemedStyles } from '@/lib/theme';
import { Text } from './Text';
import { LIMITED_TEXT_SCALE } from './textScale';

export function ProBadge() {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Text
        variant="label"
        color="onStatus"
        maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
        style={styles.label}
      >
        {t('pro')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    paddingHorizontal: 6,
    paddingVertical: spacing.xxs,
    borderRadius: 5,
    backgroundColor: colors.pro,
  },
  label: { fontSize: 10, lineHeight: 13, letterSpacing: 0.3 },
}));
