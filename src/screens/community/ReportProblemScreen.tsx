import { yupResolver } from '@hookform/resolvers/yup';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ContributionForm } from '@/components/community/ContributionForm';
import {
  Field,
  FormTextField,
  Icon,
  ListGroup,
  ListRow,
  RiseIn,
  TextButton,
} from '@/components/ui';
import { useCreateFlag } from '@/hooks/community/useSubmissions';
import { FLAG_REASONS } from '@/lib/community/flags';
import { flagSchema, textLimits } from '@/lib/community/forms';
import type { RootScreenProps } from '@/navigation/types';

export function ReportProblemScreen({ route, navigation }: RootScreenProps<'ReportProblem'>) {
  const { t } = useTranslation('community');
  const { targetType, targetId } = route.params;
  const flag = useCreateFlag();
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(flagSchema),
    defaultValues: { reason: undefined, note: '' },
  });
  const { field: reason, fieldState } = useController({ control, name: 'reason' });
  return (
    <ContributionForm
      title={t(`report.titles.${targetType}`)}
      submitLabel={t('report.send')}
      successMessage={t('report.sent')}
      isDirty={Boolean(formState.dirtyFields.note)}
      mutation={flag}
      onSubmit={handleSubmit((values) => flag.mutate({ ...values, targetType, targetId }))}
    >
      <Field ref={reason.ref} label={t('report.reason')} error={fieldState.error?.message}>
        <View role="radiogroup" aria-label={t('report.reason')}>
          <ListGroup>
            {FLAG_REASONS[targetType].map((value) => (
              <ListRow
                key={value}
                role="radio"
                aria-checked={reason.value === value}
                title={t(`report.reasons.${value}`)}
                subtitle={t(`report.descriptions.${value}`)}
                trailing={
                  reason.value === value ? (
                    <Icon icon={CircleCheck} size={22} color="accentText" />
                  ) : (
                    <Icon icon={Circle} size={22} color="textSecondary" />
                  )
                }
                onPress={() => reason.onChange(value)}
              />
            ))}
          </ListGroup>
        </View>
      </Field>
      {reason.value === 'wrong_details' && (
        <RiseIn>
          <ListGroup>
            <ListRow
              icon={PencilLine}
              title={t('edit.title')}
              subtitle={t('report.editInstead')}
              onPress={() => navigation.replace('SuggestEdit', { parkId: targetId })}
            />
          </ListGroup>
        </RiseIn>
      )}
      <FormTextField
        control={control}
        name="note"
        multiline
        label={t(reason.value === 'other' ? 'report.requiredNote' : 'report.note')}
        placeholder={t('report.notePlaceholder')}
        hint={t('report.confidential')}
        characterLimit={textLimits.moderationNote.max}
      />
      <TextButton
        label={t('report.readRules')}
        onPress={() => navigation.navigate('CommunityRules')}
      />
    </ContributionForm>
  );
}
