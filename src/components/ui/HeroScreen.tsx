import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { durations, MIN_TOUCH_TARGET, spacing } from '@/constants';
import { createThemedStyles } from '@/lib/theme';
import { ActionBar } from './ActionBar';
import { ScreenBanner } from './ScreenBanner';
import { BackButton } from './ScreenHeader';
import { Row } from './Stack';
import { Text } from './Text';
import { LimitedText, useIsLargeText } from './textScale';
import { useRefreshControl } from './useRefreshControl';

const HERO_HEIGHT_RATIOS = { regular: 0.29, largeText: 0.22 };
const SCROLL_EVENT_INTERVAL_MS = 32;
const fadeIn = FadeIn.duration(durations.short);

/** `overlay` over the hero, and `default` on the solid bar. */
export type HeroControlVariant = 'overlay' | 'default';

interface HeroScreenProps {
  /** Appears in the bar once the hero has scrolled away. Omit it while the hero is a skeleton. */
  title?: string;
  /** Centred in the bar until `title` replaces it. */
  status?: ReactNode;
  renderHero: (height: number) => ReactNode;
  renderBackButton?: (variant: HeroControlVariant) => ReactNode;
  renderActions?: (variant: HeroControlVariant) => ReactNode;
  /** The content of the fixed action bar. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** A screen whose picture scrolls under a fixed bar of controls. Past it, the bar turns solid. */
export function HeroScreen({
  title,
  status,
  renderHero,
  renderBackButton = (variant) => <BackButton variant={variant} />,
  renderActions,
  footer,
  onRefresh,
  children,
}: HeroScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const refreshControl = useRefreshControl(onRefresh, insets.top);
  const heightRatio = HERO_HEIGHT_RATIOS[useIsLargeText() ? 'largeText' : 'regular'];
  const heroHeight = Math.round(useWindowDimensions().height * heightRatio + insets.top);
  const barHeight = insets.top + MIN_TOUCH_TARGET + 2 * spacing.sm;
  const [isHeroHidden, setIsHeroHidden] = useState(false);
  const variant = isHeroHidden ? 'default' : 'overlay';
  const isOverPicture = title !== undefined && !isHeroHidden;
  return (
    <View style={styles.screen}>
      {isFocused && isOverPicture && <StatusBar style="light" />}
      <Row style={[styles.bar, { paddingTop: insets.top + spacing.sm }]}>
        <LimitedText>
          {isHeroHidden && <Animated.View entering={fadeIn} style={styles.barBackground} />}
          {renderBackButton(variant)}
          {isHeroHidden ? (
            <Animated.View entering={fadeIn} style={styles.title}>
              <Text aria-hidden variant="numeral" numberOfLines={1}>
                {title}
              </Text>
            </Animated.View>
          ) : (
            <View style={styles.status}>{status}</View>
          )}
          {renderActions?.(variant)}
        </LimitedText>
      </Row>
      <ScrollView
        tabIndex={0}
        // Taps in a sheet pass through this view, which by default spends one on closing the keyboard.
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.scroll}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={({ nativeEvent }) =>
          setIsHeroHidden(nativeEvent.contentOffset.y > heroHeight - barHeight)
        }
      >
        {renderHero(heroHeight)}
        <View style={[styles.content, !footer && { marginBottom: insets.bottom }]}>
          <ScreenBanner />
          {children}
        </View>
      </ScrollView>
      {footer && <ActionBar>{footer}</ActionBar>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  barBackground: {
    ...StyleSheet.absoluteFill,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  title: { flex: 1, marginLeft: spacing.xs, pointerEvents: 'none' },
  status: { flex: 1, alignItems: 'center', pointerEvents: 'none' },
  scroll: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.xl,
  },
}));
