import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ContributionForm } from '@/components/community/ContributionForm';
import { FormPlaceholder } from '@/components/community/FormPlaceholder';
import { ParkFactFields, ParkNameField } from '@/components/community/ParkFactFields';
import { ParkLine } from '@/components/community/ParkLine';
import { PinField } from '@/components/community/PinField';
import { FormTextField } from '@/components/ui';
import { useSuggestEdit } from '@/hooks/community/useSubmissions';
import { usePark } from '@/hooks/explore/usePark';
import { useFormat } from '@/hooks/useFormat';
import type { ParkDetail } from '@/lib/api/parks';
import { createEditSchema, type ParkValues, textLimits } from '@/lib/community/forms';
import { getParkChanges, getParkValues } from '@/lib/community/parkValues';
import type { RootScreenProps } from '@/navigation/types';

function EditForm({ park }: { park: ParkDetail }) {
  const { t } = useTranslation('community');
  const suggestion = useSuggestEdit(park.id);
  const { formatOpeningHours } = useFormat();
  const [initialValues] = useState(() => ({
    ...getParkValues(park),
    // The field has one line.
    hoursNote: formatOpeningHours(park.hoursNote ?? '').replaceAll('\n', '; '),
  }));
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(createEditSchema(initialValues)),
    defaultValues: initialValues,
  });

  function sendEdit(values: ParkValues) {
    suggestion.mutate({ changes: getParkChanges(initialValues, values), note: values.note });
  }

  return (
    <ContributionForm
      title={t('edit.title')}
      submitLabel={t('edit.send')}
      successMessage={t('edit.sent')}
      isDirty={formState.isDirty}
      mutation={suggestion}
      onSubmit={handleSubmit(sendEdit)}
    >
      <ParkLine park={park} caption={t('edit.intro')} />
      <ParkFactFields control={control} />
      <ParkNameField control={control} />
      <PinField control={control} />
      <FormTextField
        control={control}
        name="note"
        label={t('edit.note')}
        placeholder={t('edit.notePlaceholder')}
        characterLimit={textLimits.moderationNote.max}
      />
    </ContributionForm>
  );
}

export function SuggestEditScreen({ route }: RootScreenProps<'SuggestEdit'>) {
  const { t } = useTranslation('community');
  const { data: park, error, refetch } = usePark(route.params.parkId);
  if (park) return <EditForm park={park} />;
  return <FormPlaceholder title={t('edit.title')} error={error} onRetry={refetch} />;
}
