import type { ComponentProps } from 'react';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '@/components/ui';
import { useTheme } from '@/lib/theme';

/** A row that starts an action in place, with a spinner while it runs. */
export function BusyRow({ isBusy, ...row }: ComponentProps<typeof ListRow> & { isBusy: boolean }) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...row}
      disabled={isBusy}
      aria-busy={isBusy}
      trailing={isBusy ? <ActivityIndicator aria-hidden color={colors.textSecondary} /> : null}
    />
  );
}
