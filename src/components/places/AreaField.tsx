import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type FieldProps, SelectField } from '@/components/ui';

export interface AreaFieldProps extends FieldProps {
  /** The field is disabled without a country. */
  country: string | null | undefined;
  value: { id: string | number; name: string } | null | undefined;
}

export interface AreaPickerProps {
  country: string;
  title: string;
  selectedKey: string | undefined;
  onClose: () => void;
}

/** A field for an area of a country. Its picker mounts, and so loads, only while it is open. */
export function AreaField({
  country,
  value,
  placeholder,
  renderPicker,
  ...field
}: AreaFieldProps & { placeholder: string; renderPicker: (props: AreaPickerProps) => ReactNode }) {
  const { t } = useTranslation('explore');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        {...field}
        value={value?.name}
        placeholder={country ? placeholder : t('places.countryFirst')}
        disabled={!country}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && country
        ? renderPicker({
            country,
            title: field.label,
            selectedKey: value?.id.toString(),
            onClose: () => setIsOpen(false),
          })
        : null}
    </>
  );
}
