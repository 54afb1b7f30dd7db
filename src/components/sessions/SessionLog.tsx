import { useAtomValue } from 'jotai';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UpgradeCard } from '@/components/pro/UpgradeCard';
import { EmptyState, PagedList, SkeletonCards } from '@/components/ui';
import { useMe } from '@/hooks/account/useMe';
import { useOpenExplore } from '@/hooks/explore/useOpenExplore';
import { useLog } from '@/hooks/sessions/useLog';
import { useConnection } from '@/hooks/useConnection';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { createLogRows } from '@/lib/sessions/logRows';
import { queuedSessionsAtom } from '@/lib/stores/outbox';
import { LogFilterBar, type LogFilters } from './LogFilterBar';
import { LogRowView } from './LogRowView';
import { RefusedPhotoBanners } from './RefusedPhotoBanners';
import { THUMBNAIL_SIZE } from './SessionCard';
import { StreakCard } from './StreakCard';
import { TrickHistoryCard } from './TrickHistoryCard';

interface SessionLogProps {
  filters: LogFilters;
  onFiltersChange: (changes: LogFilters) => void;
}

export function SessionLog({ filters, onFiltersChange }: SessionLogProps) {
  const { t } = useTranslation('sessions');
  const { totalSessions } = useMe();
  const { retry } = useConnection();
  const openExplore = useOpenExplore();
  const queuedSessions = useAtomValue(queuedSessionsAtom);
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim()) || undefined;
  const { parkId, trick, date } = filters;
  const log = useLog({ query, parkId, trick, date }, { keepPrevious: true });

  const isFiltered = Boolean(query || parkId || trick || date);
  const rows = useMemo(
    () => createLogRows(isFiltered ? [] : queuedSessions, log.items),
    [isFiltered, queuedSessions, log.items],
  );
  const hasHistory = totalSessions > 0 || rows.length > 0 || isFiltered;
  const hasLoadFailed = log.error !== null && log.items.length === 0;
  const canFilter = isFiltered || (totalSessions > 0 && !hasLoadFailed);
  // The card would push matches under the keyboard, and the error's Retry off a small screen.
  const showsStreak = hasHistory && !isFiltered && !(hasLoadFailed && rows.length === 0);
  const olderSessionCount = log.firstPage?.olderSessionCount ?? 0;

  function clearFilters() {
    setSearchText('');
    onFiltersChange({ parkId: undefined, parkName: undefined, trick: undefined, date: undefined });
  }

  const emptyKind = hasHistory ? 'noRecent' : 'empty';
  const empty = isFiltered ? (
    <EmptyState
      sky="night"
      icon={SearchX}
      title={t('log.noMatches.title')}
      message={t('log.noMatches.message')}
      actionLabel={t('log.noMatches.action')}
      onAction={clearFilters}
    />
  ) : (
    <EmptyState
      title={t(`log.${emptyKind}.title`)}
      message={t(`log.${emptyKind}.message`)}
      actionLabel={t('findPark')}
      onAction={() => openExplore()}
    />
  );
  const header = (
    <>
      <RefusedPhotoBanners />
      {showsStreak && <StreakCard />}
      {canFilter && (
        <LogFilterBar
          searchText={searchText}
          onSearchTextChange={setSearchText}
          filters={filters}
          onChange={onFiltersChange}
        />
      )}
      {trick && <TrickHistoryCard trick={trick} />}
    </>
  );
  const upgradeCard = olderSessionCount > 0 && (
    <UpgradeCard
      benefit="history"
      title={t('log.older.title', { count: olderSessionCount })}
      message={t('log.older.message', { count: olderSessionCount })}
    />
  );

  return (
    <PagedList
      // A pull also drains the outbox and reloads the streak. With no history, a failure hides nothing.
      query={{ ...log, refresh: retry, error: hasHistory ? log.error : null }}
      items={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={({ item }) => <LogRowView row={item} />}
      header={header}
      skeleton={<SkeletonCards thumbnailSize={THUMBNAIL_SIZE} />}
      empty={empty}
      footer={upgradeCard}
    />
  );
}
