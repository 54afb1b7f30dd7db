import { type UseFormReturn, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceChips, FormTextField } from '@/components/ui';
import { DISCIPLINES, HANDLE_MAX_LENGTH, type ProfileValues } from '@/lib/auth/profileSchema';
import { HomeFields } from './HomeFields';

export function ProfileFields({ form }: { form: UseFormReturn<ProfileValues> }) {
  const { t } = useTranslation(['account', 'common']);
  const discipline = useController({ control: form.control, name: 'discipline' });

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
      <ChoiceChips
        label={t('form.discipline')}
        error={discipline.fieldState.error?.message}
        options={DISCIPLINES.map((value) => ({ value, label: t(`common:disciplines.${value}`) }))}
        value={discipline.field.value}
        onChange={discipline.field.onChange}
      />
      <HomeFields form={form} />
    </>
  );
}
