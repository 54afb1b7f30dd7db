import { useState } from 'react';
import { PickerSheet } from '@/components/ui';
import { useFormatPlace } from '@/hooks/explore/useFormatPlace';
import { useCities } from '@/hooks/explore/useGeoPlaces';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { City } from '@/lib/api/geo';

interface CityPickerProps {
  title: string;
  /** Without it, the whole world is searched. */
  country?: string;
  stateId?: string | null;
  selectedKey?: string;
  onChange: (city: City | null) => void;
  onClose: () => void;
}

/** Searches every city, with or without parks. */
export function CityPicker({ country, stateId, onChange, ...sheet }: CityPickerProps) {
  const formatPlace = useFormatPlace();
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
        subtitle: country ? city.state?.name : formatPlace(city),
      }))}
      onSelect={onChange}
      onClear={() => onChange(null)}
    />
  );
}
