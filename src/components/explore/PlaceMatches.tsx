import Building from 'lucide-react-native/icons/building-2';
import Globe from 'lucide-react-native/icons/globe';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, SectionHeader } from '@/components/ui';
import { useFormatPlace } from '@/hooks/explore/useFormatPlace';
import { useFormat } from '@/hooks/useFormat';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { createCityPlace, type Place } from '@/lib/parks/filters';
import { usePlaceMatches } from './usePlaceMatches';

const MAX_SHORTENED_WORD_COUNT = 3;

interface PlaceMatchesProps {
  query: string;
  /** Drops words from the end of `query` until a place matches: "Paris France" finds Paris. */
  shortensQuery: boolean;
  onSelect: (place: Place) => void;
}

function shortenQuery(query: string): string {
  return query.split(/\s+/).slice(0, -1).slice(0, MAX_SHORTENED_WORD_COUNT).join(' ');
}

export function PlaceMatches({ query, shortensQuery, onSelect }: PlaceMatchesProps) {
  const { t } = useTranslation('explore');
  const { formatCountry } = useFormat();
  const formatPlace = useFormatPlace();
  const isNarrow = useIsNarrowWindow();
  const { countries, states, cities, hasMatches, isLoading } = usePlaceMatches(query);

  if (!hasMatches) {
    const shorterQuery = shortensQuery && !isLoading && shortenQuery(query);
    return shorterQuery ? (
      <PlaceMatches query={shorterQuery} shortensQuery onSelect={onSelect} />
    ) : null;
  }
  return (
    <>
      <SectionHeader title={t('search.places')} />
      <ListGroup>
        {countries.map((country) => (
          <ListRow
            key={country.key}
            icon={isNarrow ? undefined : Globe}
            title={country.label}
            value={country.detail}
            onPress={() => onSelect(country.value)}
          />
        ))}
        {states.map(({ country, ...state }) => (
          <ListRow
            key={state.id}
            icon={isNarrow ? undefined : MapIcon}
            title={state.name}
            subtitle={formatCountry(country)}
            value={t('parkCount', { count: state.parkCount })}
            onPress={() => onSelect({ country, state })}
          />
        ))}
        {cities.map((city) => (
          <ListRow
            key={city.id}
            icon={isNarrow ? undefined : Building}
            title={city.name}
            subtitle={formatPlace(city)}
            value={t('parkCount', { count: city.parkCount })}
            onPress={() => onSelect(createCityPlace(city))}
          />
        ))}
      </ListGroup>
    </>
  );
}
