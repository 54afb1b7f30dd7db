import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { AvatarPreview } from '@/components/account/AvatarPreview';
import { ProfileFields } from '@/components/account/ProfileFields';
import {
  Banner,
  Button,
  FormScreen,
  Row,
  Stack,
  Text,
  TextButton,
  useIsLargeText,
} from '@/components/ui';
import { useProfileForm } from '@/hooks/account/useProfileForm';
import { signOut } from '@/lib/auth/signOut';
import { COUNTRY_CODES } from '@/lib/format/countries';

export function ProfileSetupScreen() {
  const { t } = useTranslation('account');
  const isLargeText = useIsLargeText();
  const { form, submit, isSaving, saveError } = useProfileForm({
    handle: '',
    homeCountry: COUNTRY_CODES.find((code) => code === getLocales()[0].regionCode),
    homeState: null,
    homeCity: null,
  });

  return (
    <FormScreen
      header="large"
      title={t('setup.title')}
      action={<TextButton label={t('signOut.action')} color="textSecondary" onPress={signOut} />}
      footer={
        <>
          {saveError && <Banner tone="danger" message={saveError} />}
          <Button label={t('setup.action')} loading={isSaving} onPress={submit} />
        </>
      }
    >
      <Row gap="lg">
        {!isLargeText && <AvatarPreview control={form.control} />}
        <Stack flex>
          <Text color="textSecondary">{t('setup.intro')}</Text>
        </Stack>
      </Row>
      <ProfileFields form={form} />
    </FormScreen>
  );
}
