import { type UseFormReturn, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CityField, CountryField, StateField } from '@/components/places';
import { Stack } from '@/components/ui';
import type { ProfileValues } from '@/lib/auth/profileSchema';
import { CurrentPlaceSuggestion } from './CurrentPlaceSuggestion';

/** Country, state and city. Changing one clears the narrower ones. */
export function HomeFields({ form: { control } }: { form: UseFormReturn<ProfileValues> }) {
  const { t } = useTranslation('account');
  const { field: country, fieldState } = useController({ control, name: 'homeCountry' });
  const { field: state } = useController({ control, name: 'homeState' });
  const { field: city } = useController({ control, name: 'homeCity' });

  return (
    <>
      <Stack gap="xs">
        <CountryField
          ref={country.ref}
          label={t('form.country')}
          error={fieldState.error?.message}
          value={country.value ?? null}
          onChange={(code) => {
            if (code === country.value) return;
            country.onChange(code);
            state.onChange(null);
            city.onChange(null);
          }}
        />
        <CurrentPlaceSuggestion
          selectedCityId={city.value?.id}
          onAccept={(address) => {
            country.onChange(address.country);
            state.onChange(address.state);
            city.onChange(address.city);
          }}
        />
      </Stack>
      <StateField
        label={t('form.state')}
        country={country.value}
        value={state.value}
        onChange={(value) => {
          if (value?.id === state.value?.id) return;
          state.onChange(value);
          city.onChange(null);
        }}
      />
      <CityField
        label={t('form.city')}
        hint={t('form.cityHint')}
        country={country.value}
        stateId={state.value?.id}
        value={city.value}
        onChange={(value) => {
          city.onChange(value && { id: value.id, name: value.name });
          if (value) state.onChange(value.state);
        }}
      />
    </>
  );
}
