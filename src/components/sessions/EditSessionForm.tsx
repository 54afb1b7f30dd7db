import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, FormScreen, UnsavedChangesGuard } from '@/components/ui';
import { useSessionPhotos } from '@/hooks/photos/useSessionPhotos';
import { useEditSession } from '@/hooks/sessions/useSession';
import { useSessionForm } from '@/hooks/sessions/useSessionForm';
import type { RideSession } from '@/lib/api/sessions';
import { getErrorMessage } from '@/lib/i18n/errorMessage';
import { SessionFields } from './SessionFields';

export function EditSessionForm({ session }: { session: RideSession }) {
  const { t } = useTranslation(['sessions', 'common']);
  const navigation = useNavigation();
  const photos = useSessionPhotos(session.id, session.photoIds);
  const edit = useEditSession(session.id);
  const { control, handleSubmit, formState } = useSessionForm({
    notes: session.notes ?? '',
    trickTags: session.trickTags,
    isPrivate: session.isPrivate,
    sharesPhotosWithPark: session.sharesPhotosWithPark,
  });
  const { isDirty } = formState;

  useEffect(() => {
    if (edit.isSuccess) navigation.goBack();
  }, [edit.isSuccess, navigation]);

  const footer = (
    <>
      {edit.error && <Banner tone="danger" message={getErrorMessage(edit.error)} />}
      <Button
        label={t('common:save')}
        loading={edit.isPending}
        onPress={handleSubmit((values) => edit.mutate(values))}
      />
    </>
  );
  return (
    <FormScreen header="close" title={t('detail.edit')} footer={footer}>
      <SessionFields control={control} session={session} hasPhotos={photos.length > 0} />
      <UnsavedChangesGuard when={isDirty && !edit.isSuccess} />
    </FormScreen>
  );
}
