import { useTranslation } from 'react-i18next';
import { LocalPickerSheet } from '@/components/ui';
import { useStates } from '@/hooks/explore/useGeoPlaces';
import type { State } from '@/lib/api/geo';
import { AreaField, type AreaFieldProps, type AreaPickerProps } from './AreaField';

interface StateChoice {
  onChange: (state: State | null) => void;
}

function StatePicker({ country, onChange, ...sheet }: AreaPickerProps & StateChoice) {
  const states = useStates(country);
  return (
    <LocalPickerSheet
      {...sheet}
      visible
      query={states}
      options={(states.data?.items ?? []).map((state) => ({
        key: state.id,
        value: state,
        label: state.name,
      }))}
      onSelect={onChange}
      onClear={() => onChange(null)}
    />
  );
}

export function StateField({ onChange, ...field }: AreaFieldProps & StateChoice) {
  const { t } = useTranslation('explore');
  return (
    <AreaField
      {...field}
      placeholder={t('places.chooseState')}
      renderPicker={(picker) => <StatePicker {...picker} onChange={onChange} />}
    />
  );
}
