import Building from 'lucide-react-native/icons/building-2';
import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, SectionHeader } from '@/components/ui';
import { useCityFacets } from '@/hooks/explore/useFacets';
import { useFormatPlace } from '@/hooks/explore/useFormatPlace';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { isPrefixMatch } from '@/lib/format/filterByLabel';
import { createCityPlace, type Place } from '@/lib/parks/filters';
import { useCountryOptions } from './useCountryOptions';

const MAX_CITY_COUNT = 3;
const MAX_COUNTRY_COUNT = 2;

interface PlaceMatchesProps {
  query: string;
  onSelect: (place: Place) => void;
}

/** The countries and cities, anywhere in the world, whose name matches `query`. */
export function PlaceMatches({ query, onSelect }: PlaceMatchesProps) {
  const { t } = useTranslation('explore');
  const formatPlace = useFormatPlace();
  const isNarrow = useIsNarrowWindow();
  const cities = useCityFacets({ query, limit: MAX_CITY_COUNT }).items;
  const countryMatches = useCountryOptions().options.filter((option) =>
    isPrefixMatch(option, query),
  );
  // A query that fits many countries does not name one yet.
  const countries = countryMatches.length <= MAX_COUNTRY_COUNT ? countryMatches : [];
  if (countries.length + cities.length === 0) {
    return null;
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
