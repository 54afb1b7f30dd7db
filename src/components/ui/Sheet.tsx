import { createContext, type ReactNode, use, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  PanResponder,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { durations, MIN_TOUCH_TARGET, radius, spacing } from '@/constants';
import { createThemedStyles } from '@/lib/theme';
import { FieldScrollView } from './FieldScrollView';
import { FillContext } from './FillContext';
import { Row } from './Stack';
import { Text } from './Text';
import { LimitedText, MAX_TEXT_SCALE, MaxTextScaleContext } from './textScale';

const DISMISS_DRAG_DISTANCE = 80;

export interface SheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  /** Shown beside the title. */
  action?: ReactNode;
  /** Fixed below the content. */
  footer?: ReactNode;
  /** Takes the full height and leaves scrolling to `children`, for a virtualized list. */
  fullHeight?: boolean;
  /** Another sheet, shown in place of this one within the same native modal. */
  nestedSheet?: ReactNode;
  children?: ReactNode;
}

const IsNestedContext = createContext(false);

/** A bottom sheet. The backdrop, a downward drag and Android's back gesture call `onClose`. */
export function Sheet({ visible, nestedSheet, ...props }: SheetProps) {
  const isNested = use(IsNestedContext);
  if (!visible) {
    return null;
  }
  if (isNested) {
    return <SheetPanel {...props} />;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <MaxTextScaleContext value={MAX_TEXT_SCALE}>
        <View style={{ flex: 1, display: nestedSheet ? 'none' : 'flex' }}>
          <SheetPanel {...props} />
        </View>
        <IsNestedContext value>{nestedSheet}</IsNestedContext>
      </MaxTextScaleContext>
    </Modal>
  );
}

/** Slides the panel in on mount and lets `panHandlers` drag it down to close. */
function usePanelMotion(onClose: () => void) {
  const offset = useSharedValue(useWindowDimensions().height / 2);
  useEffect(() => {
    offset.set(withTiming(0, { duration: durations.medium }));
  }, [offset]);

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_, { dy }) => offset.set(Math.max(dy, 0)),
        onPanResponderEnd: (_, { dy }) => {
          offset.set(withTiming(0, { duration: durations.short }));
          if (dy > DISMISS_DRAG_DISTANCE) {
            onClose();
          }
        },
      }),
    [offset, onClose],
  );
  const motionStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return { panHandlers, motionStyle };
}

function SheetPanel({
  onClose,
  title,
  action,
  footer,
  fullHeight = false,
  children,
}: Omit<SheetProps, 'visible' | 'nestedSheet'>) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { panHandlers, motionStyle } = usePanelMotion(onClose);

  // `KeyboardAvoidingView` ignores a keyboard that was open before it mounted.
  useEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
      <Pressable
        role="button"
        aria-label={t('close')}
        onPress={onClose}
        style={{ flexGrow: fullHeight ? 0 : 1, minHeight: insets.top + MIN_TOUCH_TARGET }}
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          fullHeight && styles.fullHeight,
          { paddingBottom: Math.max(insets.bottom, spacing.lg) },
          motionStyle,
        ]}
      >
        <FillContext value="elevated">
          <View {...panHandlers}>
            <View style={styles.handle} />
            <Row style={styles.header}>
              <Text role="heading" variant="heading" style={styles.title}>
                {title}
              </Text>
              <LimitedText>{action}</LimitedText>
            </Row>
          </View>
          {fullHeight ? (
            children
          ) : (
            <FieldScrollView contentContainerStyle={styles.content}>{children}</FieldScrollView>
          )}
          {footer && (
            <View style={styles.footer}>
              <LimitedText>{footer}</LimitedText>
            </View>
          )}
        </FillContext>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  fullHeight: { flex: 1 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  header: {
    minHeight: MIN_TOUCH_TARGET,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.screen,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
  footer: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.screen },
}));
