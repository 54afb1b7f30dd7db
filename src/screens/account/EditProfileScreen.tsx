import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AvatarPreview } from '@/components/account/AvatarPreview';
import { LeaderboardSwitch } from '@/components/account/LeaderboardSwitch';
import { ProfileFields } from '@/components/account/ProfileFields';
import {
  Banner,
  Button,
  FormScreen,
  ListGroup,
  Stack,
  UnsavedChangesGuard,
  useToast,
} from '@/components/ui';
import { useMe } from '@/hooks/account/useMe';
import { useProfileForm } from '@/hooks/account/useProfileForm';
import type { RootScreenProps } from '@/navigation/types';

export function EditProfileScreen({ navigation }: RootScreenProps<'EditProfile'>) {
  const { t } = useTranslation(['account', 'common']);
  const showToast = useToast();
  const { handle, discipline, homeCountry, homeState, homeCity } = useMe();
  const { form, submit, isSaving, isSaved, saveError } = useProfileForm({
    handle,
    discipline,
    homeCountry,
    homeState,
    homeCity,
  });
  const { isDirty } = form.formState;

  useEffect(() => {
    if (!isSaved) return;
    showToast(t('edit.saved'));
    navigation.goBack();
  }, [isSaved, navigation, showToast, t]);

  return (
    <FormScreen
      title={t('edit.title')}
      footer={
        <>
          {saveError && <Banner tone="danger" message={saveError} />}
          <Button label={t('common:save')} loading={isSaving} onPress={submit} />
        </>
      }
    >
      <Stack align="center">
        <AvatarPreview control={form.control} />
      </Stack>
      <ProfileFields form={form} />
      <ListGroup>
        <LeaderboardSwitch />
      </ListGroup>
      <UnsavedChangesGuard when={isDirty && !isSaved} />
    </FormScreen>
  );
}
