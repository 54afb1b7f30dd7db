import { atom, useAtom, useSetAtom } from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useCallback, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { durations, floatingShadow, radius, spacing } from '@/constants';
import { createThemedStyles } from '@/lib/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { LIMITED_TEXT_SCALE } from './textScale';

const TOAST_DURATION_MS = 4000;

type ToastTone = 'success' | 'error';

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
  const isError = toast.tone === 'error';
  return (
    <View style={[styles.host, { top: insets.top + spacing.sm }]}>
      <Animated.View role="alert" entering={FadeIn.duration(durations.short)} style={styles.toast}>
        <Icon icon={isError ? CircleAlert : CircleCheck} color={isError ? 'danger' : 'success'} />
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
