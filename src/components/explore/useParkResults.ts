import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useParkCount, useParkList } from '@/hooks/explore/useParkList';
import { useLocation } from '@/hooks/useLocation';
import type { ParkFilterQuery } from '@/lib/api/parks';
import type { ParkRow } from './useParkRows';

/** Few riders scroll to the end of more matches than this. */
const MAX_SHORT_LIST_COUNT = 20;

/**
 * The confirmed matches of `filterQuery`, and the parks whose filtered values are unknown. On
 * request, those follow a short list and replace a long one. They replace an empty one at once.
 */
export function useParkResults(filterQuery: ParkFilterQuery) {
  const { t } = useTranslation('explore');
  const { isLocating, refresh: refreshLocation } = useLocation();
  const resultKey = JSON.stringify(filterQuery);
  const [expandedResultKey, setExpandedResultKey] = useState<string | null>(null);

  const matches = useParkList(filterQuery, { keepPrevious: true });
  const counts = useParkCount(filterQuery, { enabled: !isLocating });
  const isStored = matches.firstPage?.isStored ?? false;
  // Counts cached from the server do not describe a list that came from the device.
  const isCountValid = (counts.data?.isStored ?? false) === isStored;
  const { count, unknownCount = 0 } = (isCountValid && counts.data) || {};

  const isLong = (count ?? 0) > MAX_SHORT_LIST_COUNT;
  const hasOnlyUnknowns = count === 0 && unknownCount > 0 && !counts.isPlaceholderData;
  const isExpanded = expandedResultKey === resultKey || hasOnlyUnknowns;
  const unknowns = useParkList({ ...filterQuery, unknownOnly: true }, { enabled: isExpanded });
  const showsMatches = !isExpanded || !(isLong || hasOnlyUnknowns);

  const rows = useMemo<ParkRow[]>(() => {
    if (!isExpanded) return matches.items;
    if (!showsMatches) return unknowns.items;
    return [...matches.items, { id: 'unknown', heading: t('unknown.header') }, ...unknowns.items];
  }, [isExpanded, showsMatches, matches.items, unknowns.items, t]);

  return {
    rows,
    query: {
      ...(isExpanded ? unknowns : matches),
      refresh: () => Promise.all([matches.refresh(), counts.refetch(), refreshLocation()]),
    },
    /** Changes whenever the list should return to its top. */
    scrollKey: `${resultKey}:${showsMatches}`,
    count,
    offeredCount: isExpanded ? 0 : unknownCount,
    /** The offer would go unseen at the end of the list, and holds most of the parks. */
    isOfferFirst: isLong && unknownCount > (count ?? 0),
    isStored,
    /** The previous filters' result is still shown. */
    isOutdated: matches.isPlaceholderData || counts.isPlaceholderData,
    showsMatches,
    showUnknowns: () => setExpandedResultKey(resultKey),
    hideUnknowns: () => setExpandedResultKey(null),
  };
}
