import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PinDropMap } from '@/components/map/PinDropMap';
import { Field } from '@/components/ui';
import type { ParkValues } from '@/lib/community/forms';

interface PinFieldProps {
  control: Control<ParkValues>;
  /** A problem with the pin that the form's schema cannot see. */
  error?: string;
}

export function PinField({ control, error }: PinFieldProps) {
  const { t } = useTranslation('community');
  const { field, fieldState } = useController({ control, name: 'pin' });
  return (
    <Field
      ref={field.ref}
      label={t('facts.pin')}
      hint={t(field.value ? 'parkForm.movePin' : 'parkForm.dropPin')}
      error={fieldState.error?.message ?? error}
    >
      <PinDropMap value={field.value ?? null} onChange={field.onChange} style={{ height: 220 }} />
    </Field>
  );
}
