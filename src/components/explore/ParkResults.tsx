import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NearbyCheckInCard } from '@/components/sessions/NearbyCheckInCard';
import { Banner, PagedList, SectionHeader, SkeletonCards } from '@/components/ui';
import { useParkCount, useParkList } from '@/hooks/explore/useParkList';
import { useLocation } from '@/hooks/useLocation';
import type { CityFacet } from '@/lib/api/parks';
import {
  applyDefaultCountry,
  countActiveFilters,
  getUnknownAttribute,
  type ParkFilters,
  toFilterQuery,
} from '@/lib/parks/filters';
import { CityMatches } from './CityMatches';
import { LocationBanner } from './LocationBanner';
import { NoParksFound } from './NoParksFound';
import { StoredDataNotice } from './StoredDataNotice';
import { type ParkRow, useParkRows } from './useParkRows';

interface ParkResultsProps {
  filters: ParkFilters;
  query: string;
  defaultCountry?: string;
  onSelectCity: (city: CityFacet) => void;
  onClearFilters: () => void;
}

/** The confirmed matches, followed on request by the parks whose filtered values are unknown. */
export const ParkResults = memo(function ParkResults({
  filters,
  query,
  defaultCountry,
  onSelectCity,
  onClearFilters,
}: ParkResultsProps) {
  const { t } = useTranslation('explore');
  const navigation = useNavigation();
  const { position, isLocating, refresh: refreshLocation } = useLocation();
  const filterQuery = toFilterQuery(applyDefaultCountry(filters, defaultCountry), query);
  const resultKey = JSON.stringify(filterQuery);
  const [expandedResultKey, setExpandedResultKey] = useState<string | null>(null);
  const isExpanded = expandedResultKey === resultKey;

  const matches = useParkList(filterQuery, { keepPrevious: true });
  const unknowns = useParkList({ ...filterQuery, unknownOnly: true }, { enabled: isExpanded });
  const counts = useParkCount(filterQuery, { enabled: !isLocating });
  const { count, unknownCount = 0 } = counts.data ?? {};
  const showsUnknowns = isExpanded && !matches.hasNextPage;

  const rows = useMemo<ParkRow[]>(
    () =>
      showsUnknowns
        ? [...matches.items, { id: 'unknown', heading: t('unknown.header') }, ...unknowns.items]
        : matches.items,
    [showsUnknowns, matches.items, unknowns.items, t],
  );

  const listRef = useRef<FlashListRef<ParkRow>>(null);
  // biome-ignore lint/correctness/useExhaustiveDependencies: a new result starts at the top.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resultKey]);

  const unknownOffer = unknownCount > 0 && !isExpanded && (
    <Banner
      icon={CircleQuestionMark}
      message={t(`unknown.offer.${getUnknownAttribute(filters)}`, { count: unknownCount })}
      actionLabel={t('unknown.show')}
      onAction={() => setExpandedResultKey(resultKey)}
    />
  );
  const summary = [
    count !== undefined && t('parkCount', { count }),
    position ? t('list.nearestFirst') : t('list.byName'),
  ];
  const isStored = matches.firstPage?.isStored ?? false;
  const hasMatches = matches.items.length > 0;

  return (
    <PagedList
      {...useParkRows()}
      ref={listRef}
      items={rows}
      query={{
        ...(showsUnknowns ? unknowns : matches),
        refresh: () => Promise.all([matches.refresh(), counts.refetch(), refreshLocation()]),
      }}
      header={
        <>
          {isStored && hasMatches && <StoredDataNotice />}
          {!query && <NearbyCheckInCard />}
          {query ? <CityMatches query={query} onSelect={onSelectCity} /> : <LocationBanner />}
          {hasMatches ? (
            <SectionHeader
              title={summary.filter(Boolean).join(' · ')}
              actionLabel={t('list.saved')}
              onAction={() => navigation.navigate('SavedParks')}
            />
          ) : (
            unknownOffer
          )}
        </>
      }
      footer={hasMatches && unknownOffer}
      empty={
        matches.isPlaceholderData ? (
          <SkeletonCards />
        ) : (
          <NoParksFound
            query={query}
            hasFilters={countActiveFilters(filters) > 0}
            isStored={isStored}
            onClearFilters={onClearFilters}
          />
        )
      }
    />
  );
});
