import Bookmark from 'lucide-react-native/icons/bookmark';
import { useTranslation } from 'react-i18next';
import { type ParkRow, useParkRows } from '@/components/explore/useParkRows';
import { EmptyState, PagedList, Screen } from '@/components/ui';
import { useFormatPlace } from '@/hooks/explore/useFormatPlace';
import { useOpenExplore } from '@/hooks/explore/useOpenExplore';
import { useSavedParks } from '@/hooks/explore/useSavedParks';
import type { Park } from '@/lib/api/parks';

/** Inserts a heading before each run of `parks` in the same city. */
function groupByCity(parks: Park[], formatHeading: (park: Park) => string): ParkRow[] {
  return parks.flatMap((park, index) => {
    const previous = parks[index - 1];
    const isSameCity = previous?.country === park.country && previous.city?.id === park.city?.id;
    return isSameCity ? [park] : [{ id: `city:${park.id}`, heading: formatHeading(park) }, park];
  });
}

export function SavedParksScreen() {
  const { t } = useTranslation('explore');
  const savedParks = useSavedParks();
  const formatPlace = useFormatPlace();
  const openExplore = useOpenExplore();
  return (
    <Screen title={t('saved.title')}>
      <PagedList
        {...useParkRows()}
        query={savedParks}
        items={groupByCity(savedParks.items, ({ country, city }) => formatPlace({ country, city }))}
        empty={
          <EmptyState
            title={t('saved.emptyTitle')}
            message={t('saved.emptyMessage')}
            sky="sunset"
            terrain="miniRamp"
            icon={Bookmark}
            actionLabel={t('saved.findPark')}
            onAction={() => openExplore()}
          />
        }
      />
    </Screen>
  );
}
