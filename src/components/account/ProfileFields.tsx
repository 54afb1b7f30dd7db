import { type Control, type UseFormReturn, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceChips, FormTextField } from '@/components/ui';
import { DISCIPLINES, HANDLE_MAX_LENGTH, type ProfileValues } from '@/lib/auth/profileSchema';
import { HomeFields } from './HomeFields';

function DisciplineField({ control }: { control: Control<ProfileValues> }) {
  const { t } = useTranslation(['account', 'common']);
  const { field, fieldState } = useController({ control, name: 'discipline' });
  return (
    <ChoiceChips
      ref={field.ref}
      label={t('form.discipline')}
      error={fieldState.error?.message}
      options={DISCIPLINES.map((value) => ({ value, label: t(`common:disciplines.${value}`) }))}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

export function ProfileFields({ form }: { form: UseFormReturn<ProfileValues> }) {
  const { t } = useTranslation('account');
  return (
    <>
      <FormTextField
        control={form.control}
        name="handle"
        label={t('form.handle')}
        hint={t('form.handleHint')}
        placeholder={t('form.handlePlaceholder')}
        characterLimit={HANDLE_MAX_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        returnKeyType="done"
      />
      <DisciplineField control={form.control} />
      <HomeFields form={form} />
    </>
  );
}
