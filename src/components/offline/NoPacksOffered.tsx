import type { UseQueryResult } from '@tanstack/react-query';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, SkeletonCards } from '@/components/ui';

interface NoPacksOfferedProps {
  query: UseQueryResult;
  searchText: string;
  /** Whether stored packs are listed above. */
  isBelowRows: boolean;
  onClearSearch: () => void;
}

/** Takes the place of the countries to download while there are none to list. */
export function NoPacksOffered({
  query,
  searchText,
  isBelowRows,
  onClearSearch,
}: NoPacksOfferedProps) {
  const { t } = useTranslation('offline');
  if (query.isPending) {
    return <SkeletonCards count={4} thumbnailSize={52} />;
  }
  if (query.data === undefined) {
    return <ErrorState compact={isBelowRows} error={query.error} onRetry={query.refetch} />;
  }
  if (isBelowRows) {
    return null;
  }
  return searchText ? (
    <EmptyState
      icon={Search}
      title={t('noMatches.title')}
      message={t('noMatches.message', { searchText })}
      actionLabel={t('noMatches.action')}
      onAction={onClearSearch}
    />
  ) : (
    <EmptyState
      sky="night"
      title={t('preparing.title')}
      message={t('preparing.message')}
      actionLabel={t('preparing.action')}
      onAction={() => query.refetch()}
    />
  );
}
