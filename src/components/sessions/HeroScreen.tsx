import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionBar, LimitedText, Row, ScreenBanner, useIsLargeText } from '@/components/ui';
import { MIN_TOUCH_TARGET, spacing } from '@/constants';
import { createThemedStyles } from '@/lib/theme';
import { HeroCover, type HeroPark } from './HeroCover';

const COVER_HEIGHT_RATIOS = { regular: 0.29, largeText: 0.18 };
const SCROLL_EVENT_INTERVAL_MS = 32;

export type ControlVariant = 'overlay' | 'default';

interface HeroScreenProps {
  park: HeroPark;
  /** Fixed at the top, spread across the width. `variant` suits what is behind them. */
  renderControls: (variant: ControlVariant) => ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A scrolling screen under a park's cover. Past the cover, its controls get a solid bar. */
export function HeroScreen({ park, renderControls, footer, children }: HeroScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const heightRatio = COVER_HEIGHT_RATIOS[isLargeText ? 'largeText' : 'regular'];
  const height = Math.round(useWindowDimensions().height * heightRatio) + insets.top;
  const barHeight = insets.top + MIN_TOUCH_TARGET + 2 * spacing.sm;
  const isFocused = useIsFocused();
  const [isPastCover, setIsPastCover] = useState(false);
  return (
    <View style={styles.screen}>
      {isFocused && !isPastCover && <StatusBar style="light" />}
      <ScrollView
        // Taps in a sheet pass through this view, which by default spends one on closing the keyboard.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scroll}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={({ nativeEvent }) =>
          setIsPastCover(nativeEvent.contentOffset.y > height - barHeight)
        }
      >
        <HeroCover park={park} height={height} />
        <View style={[styles.content, !footer && { marginBottom: insets.bottom }]}>
          <ScreenBanner />
          {children}
        </View>
      </ScrollView>
      {isPastCover && <View style={[styles.bar, { height: barHeight }]} />}
      <Row justify="space-between" style={[styles.controls, { top: insets.top + spacing.sm }]}>
        <LimitedText>{renderControls(isPastCover ? 'default' : 'overlay')}</LimitedText>
      </Row>
      {footer && <ActionBar>{footer}</ActionBar>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scroll: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.xl,
  },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: 0,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  controls: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    pointerEvents: 'box-none',
  },
}));
