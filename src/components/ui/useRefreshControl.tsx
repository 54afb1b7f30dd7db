import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '@/lib/theme';

/** Returns a pull-to-refresh control that spins until `onRefresh` settles, `topOffset` points down. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
  topOffset = 0,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      progressViewOffset={topOffset}
      tintColor={colors.textSecondary}
      colors={[colors.onAccent]}
      progressBackgroundColor={colors.accent}
      onRefresh={() => {
        setIsRefreshing(true);
        onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}
