import { useTranslation } from 'react-i18next';
import type { City } from '@/lib/api/geo';
import { AreaField, type AreaFieldProps } from './AreaField';
import { CityPicker } from './CityPicker';

interface CityChoice {
  /** Limits the cities to one state. */
  stateId?: string | null;
  onChange: (city: City | null) => void;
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
