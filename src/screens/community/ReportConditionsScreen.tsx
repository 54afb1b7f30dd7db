import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConditionNotice } from '@/components/community/ConditionNotice';
import { ConditionTiles } from '@/components/community/ConditionTiles';
import { ContributionForm } from '@/components/community/ContributionForm';
import { ParkLine } from '@/components/community/ParkLine';
import { FormTextField } from '@/components/ui';
import { useReportConditions } from '@/hooks/community/useConditions';
import { usePark } from '@/hooks/explore/usePark';
import { CROWD_LEVELS, SURFACE_CONDITIONS, VIBES } from '@/lib/community/conditions';
import { conditionSchema, textLimits } from '@/lib/community/forms';
import type { RootScreenProps } from '@/navigation/types';

export function ReportConditionsScreen({ route }: RootScreenProps<'ReportConditions'>) {
  const { t } = useTranslation('community');
  const { parkId } = route.params;
  const { data: park } = usePark(parkId);
  const report = useReportConditions(parkId);
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(conditionSchema),
    defaultValues: { crowd: undefined, vibe: undefined, surface: undefined, note: '' },
  });
  return (
    <ContributionForm
      title={t('conditions.title')}
      submitLabel={t('conditions.send')}
      successMessage={t('conditions.sent')}
      isDirty={formState.isDirty}
      mutation={report}
      onSubmit={handleSubmit((values) => report.mutate(values))}
    >
      {park && <ParkLine park={park} caption={t('conditions.anonymous')} />}
      {!report.isSuccess && <ConditionNotice parkId={parkId} />}
      <ConditionTiles control={control} name="crowd" values={CROWD_LEVELS} />
      <ConditionTiles control={control} name="vibe" values={VIBES} />
      <ConditionTiles control={control} name="surface" values={SURFACE_CONDITIONS} />
      <FormTextField
        control={control}
        name="note"
        label={t('conditions.fields.note')}
        placeholder={t('conditions.notePlaceholder')}
        returnKeyType="done"
        characterLimit={textLimits.conditionNote.max}
      />
    </ContributionForm>
  );
}
