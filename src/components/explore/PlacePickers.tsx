import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LocalPickerSheet, PickerSheet } from '@/components/ui';
import { useCityFacets, useStateFacets } from '@/hooks/explore/useFacets';
import { useFormatPlace } from '@/hooks/explore/useFormatPlace';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { createCityPlace, type Place } from '@/lib/parks/filters';
import { useCountryOptions } from './useCountryOptions';

export type PlaceLevel = 'country' | 'state' | 'city';

/** Each picker lists the places that have parks. A choice clears the levels below it. */
interface PlacePickerProps<Current> {
  place: Current;
  onChange: (place: Place | null) => void;
  onClose: () => void;
}

export function CountryFacetPicker({ place, onChange, onClose }: PlacePickerProps<Place | null>) {
  const { t } = useTranslation('explore');
  return (
    <LocalPickerSheet
      {...useCountryOptions()}
      visible
      title={t('places.country')}
      selectedKey={place?.country}
      onSelect={onChange}
      onClear={() => onChange(null)}
      onClose={onClose}
    />
  );
}

function StateFacetPicker({ place, onChange, onClose }: PlacePickerProps<Place>) {
  const { t } = useTranslation('explore');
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
        detail: t('parkCount', { count: state.parkCount }),
      }))}
      selectedKey={place.state?.id}
      onSelect={onChange}
      onClear={() => onChange({ country })}
      onClose={onClose}
    />
  );
}

function CityFacetPicker({ place, onChange, onClose }: PlacePickerProps<Place | null>) {
  const formatPlace = useFormatPlace();
  const { t } = useTranslation('explore');
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim()) || undefined;
  const facets = useCityFacets({ country: place?.country, stateId: place?.state?.id, query });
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
        subtitle: place?.state ? undefined : formatPlace(city),
        detail: t('parkCount', { count: city.parkCount }),
      }))}
      selectedKey={place?.city?.id.toString()}
      onSelect={onChange}
      onClear={() => onChange(place && { ...place, city: null })}
      onClose={onClose}
    />
  );
}

export function PlacePicker({
  level,
  place,
  ...picker
}: PlacePickerProps<Place | null> & { level: PlaceLevel }) {
  if (level === 'city') return <CityFacetPicker {...picker} place={place} />;
  if (level === 'state' && place) return <StateFacetPicker {...picker} place={place} />;
  return <CountryFacetPicker {...picker} place={place} />;
}
