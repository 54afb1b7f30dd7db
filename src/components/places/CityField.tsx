import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerSheet } from '@/components/ui';
import { useCities } from '@/hooks/explore/useGeoPlaces';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { City } from '@/lib/api/geo';
import { AreaField, type AreaFieldProps, type AreaPickerProps } from './AreaField';

interface CityChoice {
  /** Limits the cities to one state. */
  stateId?: string | null;
  onChange: (city: City | null) => void;
}

function CityPicker({ country, stateId, onChange, ...sheet }: AreaPickerProps & CityChoice) {
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim()) || undefined;
  const cities = useCities({ country, stateId: stateId ?? undefined, query });
  return (
    <PickerSheet
      {...sheet}
      visible
      searchText={searchText}
      onSearchTextChange={setSearchText}
      query={cities}
      options={cities.items.map((city) => ({
        key: String(city.id),
        value: city,
        label: city.name,
        subtitle: city.state?.name,
      }))}
      onSelect={onChange}
      onClear={() => onChange(null)}
    />
  );
}

export function CityField({ stateId, onChange, ...field }: AreaFieldProps & CityChoice) {
  const { t } = useTranslation('explore');
  return (
    <AreaField
      {...field}
      placeholder={t('places.chooseCity')}
      renderPicker={(picker) => <CityPicker {...picker} stateId={stateId} onChange={onChange} />}
    />
  );
}
