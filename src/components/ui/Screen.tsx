import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/constants';
import { createThemedStyles } from '@/lib/theme';
import { ActionBar } from './ActionBar';
import { FieldScrollView } from './FieldScrollView';
import { ScreenBanner } from './ScreenBanner';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { LimitedText } from './textScale';
import { useRefreshControl } from './useRefreshControl';

export interface ScreenProps extends ScreenHeaderProps {
  /** Fixed under the header, inside the screen margins: a segmented control, search, chips. */
  controls?: ReactNode;
  /** Scrolls `children` inside the screen margins. Leave it off around a `PagedList`. */
  scroll?: boolean;
  /** Pull to refresh; applies with `scroll`. */
  onRefresh?: () => Promise<unknown>;
  /** The content of the fixed action bar. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  controls,
  scroll = false,
  onRefresh,
  footer,
  children,
  ...headerProps
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  // The tab bar and the action bar each cover the bottom inset.
  const bottomInset = headerProps.header === 'large' || footer ? 0 : insets.bottom;
  return (
    <View style={styles.screen}>
      <View style={[styles.top, { paddingTop: insets.top + spacing.sm }]}>
        <LimitedText>
          <ScreenHeader {...headerProps} />
          <ScreenBanner />
          {controls}
        </LimitedText>
      </View>
      {scroll ? (
        <FieldScrollView
          refreshControl={refreshControl}
          contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.xl }]}
        >
          {children}
        </FieldScrollView>
      ) : (
        <View style={[styles.screen, { paddingBottom: bottomInset }]}>{children}</View>
      )}
      {footer && <ActionBar>{footer}</ActionBar>}
    </View>
  );
}

/** A scrolling `Screen` whose fields and `footer` stay above the keyboard. */
export function FormScreen({ children, ...props }: Omit<ScreenProps, 'scroll' | 'onRefresh'>) {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Screen scroll {...props}>
        <View style={styles.fields}>{children}</View>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  top: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.screen },
  fields: { flexGrow: 1, gap: spacing.screen, paddingTop: spacing.xs },
}));
