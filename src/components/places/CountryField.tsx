import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type FieldProps, LocalPickerSheet, SelectField } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { COUNTRY_CODES, listCountryAliases } from '@/lib/format/countries';

interface CountryFieldProps extends FieldProps {
  /** An ISO 3166-1 alpha-2 code. */
  value: string | null | undefined;
  onChange: (country: string) => void;
}

export function CountryField({ value, onChange, ...field }: CountryFieldProps) {
  const { t } = useTranslation('explore');
  const { formatCountry } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        {...field}
        value={value ? formatCountry(value) : null}
        placeholder={t('places.chooseCountry')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <LocalPickerSheet
          visible
          title={field.label}
          options={COUNTRY_CODES.map((code) => ({
            key: code,
            value: code,
            label: formatCountry(code),
            aliases: listCountryAliases(code),
          }))}
          selectedKey={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
