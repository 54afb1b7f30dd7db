import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton, Row, ScreenBanner, Text, useRefreshControl } from '@/components/ui';
import { MIN_TOUCH_TARGET, spacing } from '@/constants';
import { createThemedStyles } from '@/lib/theme';

const HERO_HEIGHT_RATIO = 0.33;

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
  return (
    <View style={styles.screen}>
      {isFocused && !isHeroHidden && <StatusBar style="light" />}
      <Row
        style={[
          styles.bar,
          { paddingTop: insets.top + spacing.sm },
          isHeroHidden && styles.solidBar,
        ]}
      >
        <BackButton variant={buttonVariant} />
        <Text variant="subheading" numberOfLines={1} style={styles.title}>
          {isHeroHidden && title}
        </Text>
        {renderActions?.(buttonVariant)}
      </Row>
      <ScrollView
        tabIndex={0}
        refreshControl={useRefreshControl(onRefresh)}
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
  solidBar: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'auto',
  },
  title: { flex: 1, marginLeft: spacing.xs },
  content: {
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.xl,
  },
}));
