import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, PagedList, Sheet, Text } from '@/components/ui';
import { useOpenExplore } from '@/hooks/explore/useOpenExplore';
import { useFormat } from '@/hooks/useFormat';
import type { StateCompletion, StateMap } from '@/lib/api/stats';
import { getCompletionPercent } from '@/lib/pro/completion';
import { BarRow } from './BarRow';
import { StateMapView } from './StateMapView';

const VISIBLE_STATE_COUNT = 4;

interface CountryCompletionProps {
  country: string;
  map: StateMap;
  /** Most complete first. */
  states: StateCompletion[];
}

/** The map and its ranked list. A state tapped on the map moves to the top of the list. */
export function CountryCompletion({ country, map, states }: CountryCompletionProps) {
  const { t } = useTranslation('pro');
  const { formatCountry } = useFormat();
  const openExplore = useOpenExplore();
  const [selectedId, setSelectedId] = useState<string>();
  const [isListOpen, setIsListOpen] = useState(false);
  const selectedShape = map.states.find(({ id }) => id === selectedId);
  const selectedStates = states.filter(({ id }) => id === selectedId);
  const listedStates = [...selectedStates, ...states.filter(({ id }) => id !== selectedId)];

  function renderRow(state: StateCompletion) {
    const { id, name, visitedCount: visited, parkCount: total } = state;
    return (
      <BarRow
        key={id}
        title={name}
        value={t('stateMap.completion', { visited, total, percent: getCompletionPercent(state) })}
        progress={visited / total}
        onPress={() => {
          setIsListOpen(false);
          // A completed state has no unvisited park, so it opens with all of them.
          openExplore({ place: { country, state: { id, name } }, notVisited: visited < total });
        }}
      />
    );
  }

  return (
    <>
      {map.states.length > 0 && (
        <StateMapView
          label={t('stateMap.description', { country: formatCountry(country) })}
          map={map}
          states={states}
          selectedId={selectedId}
          onSelect={setSelectedId}
        />
      )}
      {selectedShape && selectedStates.length === 0 && (
        <Banner message={t('stateMap.noParksInState', { name: selectedShape.name })} />
      )}
      <View>{listedStates.slice(0, VISIBLE_STATE_COUNT).map(renderRow)}</View>
      <Text variant="caption" color="textSecondary">
        {states.length > 0
          ? t('stateMap.hint')
          : t('stateMap.noParks', { country: formatCountry(country) })}
      </Text>
      {states.length > VISIBLE_STATE_COUNT && (
        <Button
          variant="secondary"
          size="small"
          label={t('stateMap.allStates')}
          onPress={() => setIsListOpen(true)}
        />
      )}
      <Sheet
        fullHeight
        visible={isListOpen}
        title={formatCountry(country)}
        onClose={() => setIsListOpen(false)}
      >
        <PagedList
          items={states}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => renderRow(item)}
        />
      </Sheet>
    </>
  );
}
