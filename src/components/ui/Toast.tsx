import { atom, useAtom, useSetAtom } from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useCallback, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { durations, floatingShadow, MIN_TOUCH_TARGET, radius, spacing } from '@/constants';
import { createThemedStyles } from '@/lib/theme';
import { Confetti } from './Confetti';
import { Icon } from './Icon';
import { Text } from './Text';
import { LIMITED_TEXT_SCALE } from './textScale';

const TOAST_DURATION_MS = 4000;
/** Clears the screen header, so that its title and buttons stay visible. */
const TOP_OFFSET = MIN_TOUCH_TARGET + 2 * spacing.sm;

const TONES = {
  success: { icon: CircleCheck, color: 'success' },
  error: { icon: CircleAlert, color: 'danger' },
  celebration: { icon: Sparkles, color: 'pro' },
} as const;

type ToastTone = keyof typeof TONES;

const toastAtom = atom<{ message: string; tone: ToastTone } | null>(null);

/** Returns a function that shows `message` briefly, replacing the current toast. */
export function useToast(): (message: string, tone?: ToastTone) => void {
  const setToast = useSetAtom(toastAtom);
  return useCallback((message, tone = 'success') => setToast({ message, tone }), [setToast]);
}

export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useAtom(toastAtom);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, setToast]);

  if (!toast) {
    return null;
  }
  return (
    <View style={[styles.host, { top: insets.top + TOP_OFFSET }]}>
      {toast.tone === 'celebration' && (
        <Confetti color="pro" radius={320} delayMs={durations.short} />
      )}
      <Animated.View
        role="alert"
        entering={FadeInUp.duration(durations.medium)}
        style={styles.toast}
      >
        <Icon {...TONES[toast.tone]} />
        <Text variant="control" maxFontSizeMultiplier={LIMITED_TEXT_SCALE} style={styles.message}>
          {toast.message}
        </Text>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  host: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.button,
    backgroundColor: colors.floating,
    boxShadow: floatingShadow,
  },
  message: { flex: 1 },
}));
