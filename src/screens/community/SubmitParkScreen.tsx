import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ContributionForm } from '@/components/community/ContributionForm';
import { DuplicateWarning } from '@/components/community/DuplicateWarning';
import { ParkFactFields, ParkNameField } from '@/components/community/ParkFactFields';
import { PinField } from '@/components/community/PinField';
import { PlaceFields } from '@/components/community/PlaceFields';
import { PhotoPickerField } from '@/components/photos/PhotoPickerField';
import { Text } from '@/components/ui';
import { useSubmitPark } from '@/hooks/community/useSubmissions';
import { useAddress } from '@/hooks/explore/useGeoPlaces';
import { hasErrorCode } from '@/lib/api/ApiError';
import { parkSchema } from '@/lib/community/forms';
import { EMPTY_PARK_VALUES } from '@/lib/community/parkValues';
import { getErrorMessage } from '@/lib/i18n/errorMessage';
import type { LocalPhoto } from '@/lib/offline/outboxTypes';
import type { Place } from '@/lib/parks/filters';
import type { RootScreenProps } from '@/navigation/types';

/** The place of `address`, or the rider's correction of it until the pin moves to another city. */
function useCorrectablePlace(address: Place | undefined) {
  const [correction, setCorrection] = useState<{ addressKey: string; place: Place }>();
  const addressKey = [address?.state?.id, address?.city?.id].join();
  const place = correction?.addressKey === addressKey ? correction.place : address;
  return [place, (corrected: Place) => setCorrection({ addressKey, place: corrected })] as const;
}

export function SubmitParkScreen({ navigation }: RootScreenProps<'SubmitPark'>) {
  const { t } = useTranslation('community');
  const submission = useSubmitPark();
  const [photos, setPhotos] = useState<LocalPhoto[]>([]);
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(parkSchema),
    defaultValues: { ...EMPTY_PARK_VALUES, pin: undefined },
  });
  const pin = useWatch({ control, name: 'pin' });
  const address = useAddress(pin);
  const [place, setPlace] = useCorrectablePlace(address.data);
  const isPinAtSea = hasErrorCode(address.error, 'no_land_here');
  return (
    <ContributionForm
      title={t('submit.title')}
      submitLabel={t('submit.send')}
      successMessage={t('submit.sent')}
      isDirty={formState.isDirty || photos.length > 0}
      mutation={submission}
      onSubmit={handleSubmit((values) => submission.mutate({ values, place, photos }))}
      onDone={() => navigation.popTo('MySubmissions')}
    >
      <PinField control={control} error={isPinAtSea ? getErrorMessage(address.error) : undefined} />
      {pin && <DuplicateWarning pin={pin} />}
      {place && <PlaceFields place={place} onChange={setPlace} />}
      <ParkNameField control={control} />
      <ParkFactFields control={control} />
      <PhotoPickerField photos={photos} onChange={setPhotos} />
      <Text variant="caption" color="textSecondary">
        {t('submit.footnote')}
      </Text>
    </ContributionForm>
  );
}
