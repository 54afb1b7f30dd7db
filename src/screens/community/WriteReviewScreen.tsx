import { yupResolver } from '@hookform/resolvers/yup';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { type Control, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ContributionForm } from '@/components/community/ContributionForm';
import { FormPlaceholder } from '@/components/community/FormPlaceholder';
import { ParkLine } from '@/components/community/ParkLine';
import {
  Banner,
  Card,
  ConfirmSheet,
  Field,
  FormTextField,
  IconButton,
  Stack,
  StarRatingInput,
  Text,
} from '@/components/ui';
import { useDeleteReview, useParkRating, useSaveReview } from '@/hooks/community/useReviews';
import { usePark } from '@/hooks/explore/usePark';
import type { ParkDetail } from '@/lib/api/parks';
import type { OwnReview } from '@/lib/api/reviews';
import { reviewSchema, textLimits } from '@/lib/community/forms';
import type { RootScreenProps } from '@/navigation/types';

const VERDICTS = ['none', 'one', 'two', 'three', 'four', 'five'] as const;

function StarsField({ control }: { control: Control<Pick<OwnReview, 'stars' | 'text'>> }) {
  const { t } = useTranslation('community');
  const { field, fieldState } = useController({ control, name: 'stars' });
  return (
    <Field ref={field.ref} label={t('reviews.rating')} error={fieldState.error?.message}>
      <Card>
        <Stack align="center" gap="xs">
          <StarRatingInput
            label={t('reviews.rating')}
            stars={field.value}
            onChange={field.onChange}
          />
          <Text variant="numeral" color={field.value ? 'text' : 'textSecondary'} align="center">
            {t(`reviews.verdicts.${VERDICTS[field.value] ?? 'none'}`)}
          </Text>
        </Stack>
      </Card>
    </Field>
  );
}

interface ReviewFormProps {
  park: ParkDetail;
  ownReview: OwnReview | null;
  initialStars: number | undefined;
}

function ReviewForm({ park, ownReview, initialStars = 0 }: ReviewFormProps) {
  const { t } = useTranslation(['community', 'common']);
  const saving = useSaveReview(park.id);
  const deletion = useDeleteReview(park.id);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  // `values` follows a refetch, in case the cached rating predates a review from another device.
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(reviewSchema),
    values: { stars: ownReview?.stars ?? initialStars, text: ownReview?.text ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  return (
    <ContributionForm
      title={t(ownReview ? 'reviews.edit' : 'reviews.write')}
      action={
        ownReview && (
          <IconButton
            icon={Trash}
            label={t('reviews.delete')}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )
      }
      submitLabel={t(ownReview ? 'reviews.save' : 'reviews.post')}
      successMessage={t(deletion.isSuccess ? 'reviews.deleted' : 'reviews.saved')}
      isDirty={formState.isDirty}
      mutation={deletion.isSuccess ? deletion : saving}
      onSubmit={handleSubmit((review) => saving.mutate(review))}
    >
      <ParkLine park={park} />
      {ownReview?.hidden && <Banner tone="warning" icon={EyeOff} message={t('reviews.hidden')} />}
      <StarsField control={control} />
      <FormTextField
        control={control}
        name="text"
        multiline
        label={t('reviews.text')}
        placeholder={t('reviews.placeholder')}
        hint={t('reviews.hint', { count: textLimits.review.min })}
        characterLimit={textLimits.review.max}
      />
      <ConfirmSheet
        destructive
        visible={isConfirmingDeletion && !deletion.isSuccess}
        title={t('reviews.deleteTitle')}
        message={t('reviews.deleteMessage', { name: park.name })}
        confirmLabel={t('common:delete')}
        loading={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate()}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </ContributionForm>
  );
}

export function WriteReviewScreen({ route }: RootScreenProps<'WriteReview'>) {
  const { t } = useTranslation('community');
  const { parkId, stars } = route.params;
  const park = usePark(parkId);
  const rating = useParkRating(parkId);
  if (park.data && rating.data) {
    return <ReviewForm park={park.data} ownReview={rating.data.ownReview} initialStars={stars} />;
  }
  return (
    <FormPlaceholder
      title={t('reviews.write')}
      error={park.error ?? rating.error}
      onRetry={() => Promise.all([park.refetch(), rating.refetch()])}
    />
  );
}
