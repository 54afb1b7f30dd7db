import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CityField, CountryField, StateField } from '@/components/places';
import { IconButton, ListGroup, ListRow } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import type { Place } from '@/lib/parks/filters';

interface PlaceFieldsProps {
  place: Place;
  onChange: (place: Place) => void;
}

/** The place as one line, which opens into its country, state and city. */
export function PlaceFields({ place, onChange }: PlaceFieldsProps) {
  const { t } = useTranslation(['community', 'explore']);
  const { formatCountry } = useFormat();
  const [isEditing, setIsEditing] = useState(false);
  const { country, state, city } = place;

  if (!isEditing) {
    return (
      <ListGroup>
        <ListRow
          icon={MapPin}
          title={[city?.name, state?.name].filter(Boolean).join(', ')}
          subtitle={formatCountry(country)}
          trailing={
            <IconButton
              icon={Pencil}
              label={t('submit.changePlace')}
              onPress={() => setIsEditing(true)}
            />
          }
        />
      </ListGroup>
    );
  }
  return (
    <>
      <CountryField
        label={t('explore:places.country')}
        value={country}
        onChange={(chosen) => onChange(chosen === country ? place : { country: chosen })}
      />
      <StateField
        label={t('explore:places.state')}
        country={country}
        value={state}
        onChange={(chosen) =>
          onChange(chosen?.id === state?.id ? place : { country, state: chosen })
        }
      />
      <CityField
        label={t('explore:places.city')}
        country={country}
        stateId={state?.id}
        value={city}
        onChange={(chosen) => onChange({ country, state: chosen?.state ?? state, city: chosen })}
      />
    </>
  );
}
