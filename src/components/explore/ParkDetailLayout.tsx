import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton, Row, ScreenBanner, Text, useRefreshControl } from '@/components/ui';
import { durations, MIN_TOUCH_TARGET, spacing } from '@/constants';
import { createThemedStyles } from '@/lib/theme';

const HERO_HEIGHT_RATIO = 0.33;
const fadeIn = FadeIn.duration(durations.short);

export type BarButtonVariant = 'default' | 'overlay';

interface ParkDetailLayoutProps {
  /** Appears in the top bar once the hero has scrolled away. */
  title?: string;
  renderHero: (height: number) => ReactNode;
  renderActions?: (variant: BarButtonVariant) => ReactNode;
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** A hero that scrolls under a fixed bar of controls. */
export function ParkDetailLayout({
  title,
  renderHero,
  renderActions,
  footer,
  onRefresh,
  children,
}: ParkDetailLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const heroHeight = Math.round(useWindowDimensions().height * HERO_HEIGHT_RATIO);
  const barHeight = insets.top + MIN_TOUCH_TARGET + 2 * spacing.sm;
  const [isHeroHidden, setIsHeroHidden] = useState(false);
  const buttonVariant = isHeroHidden ? 'default' : 'overlay';
  // While the park loads there is no `title`, and the hero is a skeleton in the theme's colour.
  const isOverPicture = title !== undefined && !isHeroHidden;
  return (
    <View style={styles.screen}>
      {isFocused && isOverPicture && <StatusBar style="light" />}
      <Row style={[styles.bar, { paddingTop: insets.top + spacing.sm }]}>
        {isHeroHidden && <Animated.View entering={fadeIn} style={styles.barBackground} />}
        <BackButton variant={buttonVariant} />
        <View style={styles.title}>
          {isHeroHidden && (
            <Animated.View entering={fadeIn}>
              <Text variant="numeral" numberOfLines={1}>
                {title}
              </Text>
            </Animated.View>
          )}
        </View>
        {renderActions?.(buttonVariant)}
      </Row>
      <ScrollView
        tabIndex={0}
        refreshControl={useRefreshControl(onRefresh, insets.top)}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsHeroHidden(nativeEvent.contentOffset.y > heroHeight - barHeight)
        }
      >
        {renderHero(heroHeight)}
        <View style={styles.content}>
          <ScreenBanner />
          {children}
        </View>
      </ScrollView>
      {footer}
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
    paddingHorizontal: spacing.lg,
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
  content: {
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.xl,
  },
}));
