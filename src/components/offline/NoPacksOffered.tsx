import type { UseQueryResult } from '@tanstack/react-query';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, Skeleton, SkeletonGroup, Stack } from '@/components/ui';
import { radius } from '@/constants';
import { createRange } from '@/lib/createRange';

interface NoPacksOfferedProps {
  query: UseQueryResult;
  searchText: string;
  /** Whether stored packs are listed above. */
  isBelowRows: boolean;
  onClearSearch: () => void;
}

function PackSkeletons() {
  return (
    <SkeletonGroup>
      <Stack gap="md">
        {createRange(4).map((key) => (
          <Skeleton key={key} height={76} borderRadius={radius.card} />
        ))}
      </Stack>
    </SkeletonGroup>
  );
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
    return <PackSkeletons />;
  }
  if (query.data === undefined) {
    return <ErrorState compact error={query.error} onRetry={query.refetch} />;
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
