import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup, ConfirmSheet, FormTextField } from '@/components/ui';
import type { ActionRequest } from '@/lib/api/moderation';
import { createReasonSchema, textLimits } from '@/lib/community/forms';

/** The kinds of decision that ask first, each with the reasons that one tap fills in. */
const PRESET_REASONS = {
  rejectPark: ['notSkatepark', 'privateProperty', 'unverified'],
  rejectEdit: ['incorrect', 'unverified'],
  hide: ['abuse', 'privacy', 'spam'],
  suspend: ['abuse', 'spam'],
  close: [],
  merge: [],
} as const;

export interface Confirmation {
  kind: keyof typeof PRESET_REASONS;
  request: ActionRequest;
  /** The park or rider that the question names. */
  name: string;
}

interface DecisionSheetProps {
  confirmation: Confirmation;
  loading: boolean;
  error: Error | null;
  onConfirm: (request: ActionRequest) => void;
  onClose: () => void;
}

export function DecisionSheet({ confirmation, onConfirm, ...sheet }: DecisionSheetProps) {
  const { t } = useTranslation('community');
  const { kind, request, name } = confirmation;
  const isReasonRequired = request.type === 'reject';
  const presetReasons = PRESET_REASONS[kind].map((key) => t(`moderation.presets.${key}`));
  const { control, handleSubmit, setValue } = useForm({
    resolver: yupResolver(createReasonSchema(isReasonRequired)),
    defaultValues: { reason: '' },
  });
  const reason = useWatch({ control, name: 'reason' });
  return (
    <ConfirmSheet
      {...sheet}
      visible
      destructive
      title={t(`moderation.confirm.${kind}.title`, { name })}
      message={t(`moderation.confirm.${kind}.message`, { name })}
      confirmLabel={t(`moderation.actions.${request.type}`)}
      onConfirm={handleSubmit((values) => onConfirm({ ...request, ...values }))}
    >
      {presetReasons.length > 0 && (
        <>
          <ChipGroup>
            {presetReasons.map((preset) => (
              <Chip
                key={preset}
                label={preset}
                selected={preset === reason}
                onPress={() => setValue('reason', preset, { shouldValidate: true })}
              />
            ))}
          </ChipGroup>
          <FormTextField
            control={control}
            name="reason"
            label={t(isReasonRequired ? 'moderation.reason' : 'moderation.optionalReason')}
            characterLimit={textLimits.moderationNote.max}
          />
        </>
      )}
    </ConfirmSheet>
  );
}
