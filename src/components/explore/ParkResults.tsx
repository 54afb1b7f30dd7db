import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { NearbyCheckInCard } from '@/components/sessions/NearbyCheckInCard';
import { Banner, PagedList, SectionHeader, SkeletonCards } from '@/components/ui';
import { useLocation } from '@/hooks/useLocation';
import {
  applyDefaultCountry,
  countActiveFilters,
  getUnknownAttribute,
  type ParkFilters,
  type Place,
  toFilterQuery,
} from '@/lib/parks/filters';
import { LocationBanner } from './LocationBanner';
import { NoParksFound } from './NoParksFound';
import { PlaceMatches } from './PlaceMatches';
import { StoredDataNotice } from './StoredDataNotice';
import { useParkResults } from './useParkResults';
import { type ParkRow, useParkRows } from './useParkRows';

function MatchesHeader({ count }: { count?: number }) {
  const { t } = useTranslation('explore');
  const navigation = useNavigation();
  const { position, isLocating } = useLocation();
  const summary = [
    count !== undefined && t('parkCount', { count }),
    position || isLocating ? t('list.nearestFirst') : t('list.byName'),
  ];
  return (
    <SectionHeader
      title={summary.filter(Boolean).join(' · ')}
      actionLabel={t('list.saved')}
      onAction={() => navigation.navigate('SavedParks')}
    />
  );
}

function UnknownsHeader({ count, onShowMatches }: { count?: number; onShowMatches: () => void }) {
  const { t } = useTranslation('explore');
  return (
    <>
      {count ? (
        <Banner
          icon={CircleCheck}
          message={t('unknown.confirmedCount', { count })}
          actionLabel={t('unknown.show')}
          onAction={onShowMatches}
        />
      ) : (
        <Banner icon={CircleQuestionMark} message={t('unknown.noneConfirmed')} />
      )}
      <SectionHeader title={t('unknown.header')} />
    </>
  );
}

interface ParkResultsProps {
  filters: ParkFilters;
  query: string;
  defaultCountry?: string;
  onSelectPlace: (place: Place) => void;
  onClearFilters: () => void;
}

export const ParkResults = memo(function ParkResults({
  filters,
  query,
  defaultCountry,
  onSelectPlace,
  onClearFilters,
}: ParkResultsProps) {
  const { t } = useTranslation('explore');
  const results = useParkResults(
    toFilterQuery(applyDefaultCountry(filters, defaultCountry), query),
  );
  const { rows, count, offeredCount, isOfferFirst, isStored, showsMatches } = results;

  const listRef = useRef<FlashListRef<ParkRow>>(null);
  // biome-ignore lint/correctness/useExhaustiveDependencies: a new result starts at the top.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [results.scrollKey]);

  const unknownOffer = offeredCount > 0 && rows.length > 0 && (
    <Banner
      icon={CircleQuestionMark}
      message={t(`unknown.offer.${getUnknownAttribute(filters)}`, { count: offeredCount })}
      actionLabel={t('unknown.show')}
      onAction={results.showUnknowns}
    />
  );

  return (
    <PagedList
      {...useParkRows()}
      ref={listRef}
      items={rows}
      query={results.query}
      header={
        <>
          {!query && <NearbyCheckInCard />}
          {isStored && rows.length > 0 && <StoredDataNotice />}
          {query ? (
            <PlaceMatches
              query={query}
              shortensQuery={count === 0 && !results.isOutdated}
              onSelect={onSelectPlace}
            />
          ) : (
            <LocationBanner />
          )}
          {isOfferFirst && unknownOffer}
          {showsMatches && rows.length > 0 && <MatchesHeader count={count} />}
          {!showsMatches && <UnknownsHeader count={count} onShowMatches={results.hideUnknowns} />}
        </>
      }
      footer={!isOfferFirst && unknownOffer}
      empty={
        results.isOutdated ? (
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
