import Building from 'lucide-react-native/icons/building-2';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, SectionHeader } from '@/components/ui';
import { useCityFacets } from '@/hooks/explore/useFacets';
import { useFormatPlace } from '@/hooks/explore/useFormatPlace';
import type { CityFacet } from '@/lib/api/parks';

const MAX_CITY_COUNT = 3;

interface CityMatchesProps {
  query: string;
  onSelect: (city: CityFacet) => void;
}

/** The cities, anywhere in the world, whose name matches `query`. */
export function CityMatches({ query, onSelect }: CityMatchesProps) {
  const { t } = useTranslation('explore');
  const formatPlace = useFormatPlace();
  const cities = useCityFacets({ query, limit: MAX_CITY_COUNT }).items;
  if (cities.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('search.cities')} />
      <ListGroup>
        {cities.map((city) => (
          <ListRow
            key={city.id}
            icon={Building}
            title={city.name}
            subtitle={formatPlace(city)}
            value={t('parkCount', { count: city.parkCount })}
            onPress={() => onSelect(city)}
          />
        ))}
      </ListGroup>
    </>
  );
}
