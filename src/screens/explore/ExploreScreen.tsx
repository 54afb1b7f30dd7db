import { useNavigation } from '@react-navigation/native';
import { useAtom } from 'jotai';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ExploreMap } from '@/components/explore/ExploreMap';
import { FilterButton } from '@/components/explore/FilterButton';
import { FilterChips } from '@/components/explore/FilterChips';
import { FilterSheet } from '@/components/explore/FilterSheet';
import { ParkResults } from '@/components/explore/ParkResults';
import { RecentParks } from '@/components/explore/RecentParks';
import {
  ChipGroup,
  FillContext,
  IconButton,
  LimitedText,
  Row,
  ScreenBanner,
  ScreenHeader,
  SearchField,
  SegmentedControl,
  Stack,
  TextButton,
} from '@/components/ui';
import { spacing } from '@/constants';
import { useMe } from '@/hooks/account/useMe';
import { useParkSearch } from '@/hooks/explore/useParkSearch';
import { useRecentParks } from '@/hooks/explore/useRecentParks';
import { useLocation } from '@/hooks/useLocation';
import {
  countActiveFilters,
  EMPTY_FILTERS,
  type ParkFilters,
  type Place,
} from '@/lib/parks/filters';
import { filtersAtom } from '@/lib/stores/explore';
import { createThemedStyles } from '@/lib/theme';

interface ExploreProps {
  filters: ParkFilters;
  setFilters: (filters: ParkFilters) => void;
}

function Explore({ filters, setFilters }: ExploreProps) {
  const { t } = useTranslation(['explore', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { homeCountry } = useMe();
  const { position, isLocating } = useLocation();
  const { recentParks } = useRecentParks();
  const { query, isSearching, endSearch, fieldProps } = useParkSearch();
  const [view, setView] = useState<'map' | 'list'>('list');
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);

  // A search lists its results over the map, which stays mounted and keeps its position.
  const showsList = view === 'list' || isSearching;
  const showsRecentParks = isSearching && !query && recentParks.length > 0;
  const isSortedByName = view === 'list' && !position && !isLocating;
  const defaultCountry = isSortedByName && !query ? homeCountry : undefined;

  const clearFilters = useCallback(() => setFilters(EMPTY_FILTERS), [setFilters]);
  const showList = useCallback(() => setView('list'), []);
  const selectPlace = useCallback(
    (place: Place) => {
      setFilters({ ...filters, place });
      endSearch();
    },
    [filters, setFilters, endSearch],
  );

  return (
    <View style={styles.screen}>
      {view === 'map' && (
        // If `aria-hidden` decided whether this view is flattened, a search would detach the map.
        <View collapsable={false} aria-hidden={showsList} style={StyleSheet.absoluteFill}>
          <ExploreMap filters={filters} query={query} onShowList={showList} />
        </View>
      )}
      <View
        style={[styles.top, { paddingTop: insets.top + spacing.sm }, showsList && styles.opaque]}
      >
        <FillContext value={showsList ? 'surface' : 'floating'}>
          <LimitedText>
            {view === 'list' && !isSearching && (
              <ScreenHeader
                header="large"
                title={t('title')}
                action={
                  <IconButton
                    icon={Plus}
                    label={t('addPark')}
                    variant="accent"
                    onPress={() => navigation.navigate('SubmitPark')}
                  />
                }
              />
            )}
            <ScreenBanner />
            <Row>
              <Stack flex>
                <SearchField placeholder={t('search.placeholder')} {...fieldProps} />
              </Stack>
              {isSearching ? (
                <TextButton label={t('common:cancel')} color="textSecondary" onPress={endSearch} />
              ) : (
                <FilterButton
                  count={countActiveFilters(filters)}
                  onPress={() => setIsFilterSheetOpen(true)}
                />
              )}
            </Row>
            <ChipGroup scroll style={styles.chips}>
              {!isSearching && (
                <SegmentedControl
                  label={t('view.label')}
                  options={[
                    { value: 'map', label: t('view.map'), icon: MapIcon },
                    { value: 'list', label: t('view.list'), icon: List },
                  ]}
                  value={view}
                  onChange={setView}
                />
              )}
              <FilterChips
                filters={filters}
                defaultCountry={defaultCountry}
                onChange={setFilters}
                onChoosePlace={() => setIsFilterSheetOpen(true)}
              />
            </ChipGroup>
          </LimitedText>
        </FillContext>
      </View>
      {showsList && (
        <View style={styles.screen}>
          {showsRecentParks ? (
            <RecentParks />
          ) : (
            <ParkResults
              filters={filters}
              query={query}
              defaultCountry={defaultCountry}
              onSelectPlace={selectPlace}
              onClearFilters={clearFilters}
            />
          )}
        </View>
      )}
      {isFilterSheetOpen && (
        <FilterSheet
          filters={filters}
          query={query}
          defaultCountry={defaultCountry}
          onApply={setFilters}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </View>
  );
}

export function ExploreScreen() {
  const [filters, setFilters] = useAtom(filtersAtom);
  return filters ? <Explore filters={filters} setFilters={setFilters} /> : null;
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  top: { gap: spacing.md, paddingHorizontal: spacing.screen, pointerEvents: 'box-none' },
  opaque: { backgroundColor: colors.background, pointerEvents: 'auto' },
  chips: { paddingBottom: spacing.sm },
}));
