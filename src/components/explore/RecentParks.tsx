import { useTranslation } from 'react-i18next';
import { PagedList, SectionHeader } from '@/components/ui';
import { useRecentParks } from '@/hooks/explore/useRecentParks';
import { useParkRows } from './useParkRows';

export function RecentParks() {
  const { t } = useTranslation('explore');
  const { recentParks, clearRecentParks } = useRecentParks();
  return (
    <PagedList
      {...useParkRows()}
      items={recentParks}
      header={
        <SectionHeader
          title={t('search.recent')}
          actionLabel={t('search.clearRecent')}
          onAction={clearRecentParks}
        />
      }
    />
  );
}
