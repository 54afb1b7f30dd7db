import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacing } from '@/constants';
import { useTheme } from '@/lib/theme';
import { ErrorState } from './ErrorState';
import { SkeletonCards } from './Skeleton';
import { useRefreshControl } from './useRefreshControl';

/** The part of a `useQuery` or `usePagedQuery` result that a list needs. */
export type ListQuery = {
  isPending: boolean;
  error: unknown;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  loadMore?: () => void;
} & ({ refresh: () => Promise<unknown> } | { refetch: () => Promise<unknown> });

function reloadQuery(query: ListQuery): Promise<unknown> {
  return 'refresh' in query ? query.refresh() : query.refetch();
}

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  /** Omit it for items that need no loading. */
  query?: ListQuery;
  items: readonly Item[];
  empty?: ReactElement;
  skeleton?: ReactElement;
  /** Scrolls with the items, above them. */
  header?: ReactNode;
  /** Shown after the last page. */
  footer?: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
}

function CardGap() {
  return <View style={styles.gap} />;
}

function PagingStatus({ query }: { query: ListQuery }) {
  const { t } = useTranslation('ui');
  const { colors } = useTheme();
  if (query.error && !query.isFetchingNextPage) {
    return <ErrorState compact error={query.error} onRetry={() => query.loadMore?.()} />;
  }
  return <ActivityIndicator aria-label={t('loadingMore')} color={colors.textSecondary} />;
}

/** A virtualized list with pull to refresh, paging, and loading, empty and error states. */
export function PagedList<Item>({
  query,
  items,
  empty,
  skeleton = <SkeletonCards />,
  header,
  footer,
  contentContainerStyle,
  ...list
}: PagedListProps<Item>) {
  const refreshControl = useRefreshControl(query && (() => reloadQuery(query)));

  function renderEmptyContent() {
    if (query?.isPending) {
      return skeleton;
    }
    return query?.error ? (
      <ErrorState error={query.error} onRetry={() => reloadQuery(query)} />
    ) : (
      empty
    );
  }

  const footerContent = query?.hasNextPage ? (
    <PagingStatus query={query} />
  ) : (
    !query?.isPending && footer
  );
  return (
    <FlashList
      data={items}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      onEndReached={query?.loadMore}
      onEndReachedThreshold={1}
      ItemSeparatorComponent={CardGap}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={
        footerContent ? <View style={styles.footer}>{footerContent}</View> : null
      }
      ListEmptyComponent={renderEmptyContent()}
      contentContainerStyle={StyleSheet.flatten([styles.content, contentContainerStyle])}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xl },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
  gap: { height: spacing.md },
});
