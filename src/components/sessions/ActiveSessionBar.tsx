import { useNavigation } from '@react-navigation/native';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, LIMITED_TEXT_SCALE, Text, Touchable } from '@/components/ui';
import { radius, spacing } from '@/constants';
import { useActiveSession } from '@/hooks/sessions/useOutbox';
import { createThemedStyles } from '@/lib/theme';
import { SessionTimer } from './SessionTimer';

/** Shown above the tab bar while a session is active. */
export function ActiveSessionBar() {
  const { t } = useTranslation('sessions');
  const navigation = useNavigation();
  const styles = useStyles();
  const session = useActiveSession();
  if (!session) return null;

  return (
    <View style={styles.container}>
      <Touchable
        aria-label={t('active.open', { parkName: session.park.name })}
        onPress={() => navigation.navigate('ActiveSession')}
        style={styles.bar}
      >
        <Icon icon={Timer} color="onAccent" />
        <Text
          variant="bodyStrong"
          color="onAccent"
          numberOfLines={1}
          maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
          style={styles.name}
        >
          {session.park.name}
        </Text>
        <SessionTimer
          startedAt={session.startedAt}
          variant="numeral"
          color="onAccent"
          style={styles.timer}
        />
        <Icon icon={ChevronUp} color="onAccent" />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.background,
  },
  bar: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.button,
    backgroundColor: colors.accent,
  },
  name: { flex: 1 },
  timer: { fontSize: 24, lineHeight: 28 },
}));
