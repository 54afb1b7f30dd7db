import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback } from 'react';
import { SectionHeader } from '@/components/ui';
import { useLocation } from '@/hooks/useLocation';
import type { Park } from '@/lib/api/parks';
import { ParkCard } from './ParkCard';

export type ParkRow = Park | { id: string; heading: string };

const keyExtractor = (row: ParkRow) => row.id;
const getItemType = (row: ParkRow) => ('heading' in row ? 'heading' : 'park');

/** The `PagedList` props that render parks and headings. They are stable across renders. */
export function useParkRows() {
  const { position } = useLocation();
  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<ParkRow>) =>
      'heading' in item ? (
        <SectionHeader title={item.heading} />
      ) : (
        <ParkCard park={item} origin={position} />
      ),
    [position],
  );
  return { renderItem, keyExtractor, getItemType };
}
