import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LocalPickerSheet, PickerSheet } from '@/components/ui';
import { useCityFacets, useCountryFacets, useStateFacets } from '@/hooks/explore/useFacets';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useFormat } from '@/hooks/useFormat';
import { createCityPlace, type Place } from '@/lib/parks/filters';

export type PlaceLevel = 'country' | 'state' | 'city';

/** Each picker lists the places that have parks. A choice clears the levels below it. */
interface PlacePickerProps<Current> {
  place: Current;
  onChange: (place: Place | null) => void;
  onClose: () => void;
}

export function CountryFacetPicker({ place, onChange, onClose }: PlacePickerProps<Place | null>) {
  const { t } = useTranslation('explore');
  const { formatCountry, formatNumber } = useFormat();
  const facets = useCountryFacets();
  return (
    <LocalPickerSheet
      visible
      title={t('places.country')}
      query={facets}
      options={(facets.data?.items ?? []).map(({ country, parkCount }) => ({
        key: country,
        value: { country },
        label: formatCountry(country),
        detail: formatNumber(parkCount),
      }))}
      selectedKey={place?.country}
      onSelect={onChange}
      onClear={() => onChange(null)}
      onClose={onClose}
    />
  );
}

function StateFacetPicker({ place, onChange, onClose }: PlacePickerProps<Place>) {
  const { t } = useTranslation('explore');
  const { formatNumber } = useFormat();
  const { country } = place;
  const facets = useStateFacets(country);
  return (
    <LocalPickerSheet
      visible
      title={t('places.state')}
      query={facets}
      options={(facets.data?.items ?? []).map((state) => ({
        key: state.id,
        value: { country, state },
        label: state.name,
        detail: formatNumber(state.parkCount),
      }))}
      selectedKey={place.state?.id}
      onSelect={onChange}
      onClear={() => onChange({ country })}
      onClose={onClose}
    />
  );
}

function CityFacetPicker({ place, onChange, onClose }: PlacePickerProps<Place>) {
  const { t } = useTranslation('explore');
  const { formatNumber } = useFormat();
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim()) || undefined;
  const facets = useCityFacets({ country: place.country, stateId: place.state?.id, query });
  return (
    <PickerSheet
      visible
      title={t('places.city')}
      searchText={searchText}
      onSearchTextChange={setSearchText}
      query={facets}
      options={facets.items.map((city) => ({
        key: String(city.id),
        value: createCityPlace(city),
        label: city.name,
        subtitle: place.state ? undefined : city.state?.name,
        detail: formatNumber(city.parkCount),
      }))}
      selectedKey={place.city?.id.toString()}
      onSelect={onChange}
      onClear={() => onChange({ ...place, city: null })}
      onClose={onClose}
    />
  );
}

export function PlacePicker({
  level,
  place,
  ...picker
}: PlacePickerProps<Place | null> & { level: PlaceLevel }) {
  if (level === 'country' || !place) {
    return <CountryFacetPicker {...picker} place={place} />;
  }
  const Picker = level === 'state' ? StateFacetPicker : CityFacetPicker;
  return <Picker {...picker} place={place} />;
}
