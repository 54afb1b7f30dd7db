import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Banner } from '@/components/ui';

export function ReminderPermissionBanner() {
  const { t } = useTranslation(['sessions', 'common']);
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      message={t('reminders.refused')}
      actionLabel={t('common:openSettings')}
      onAction={() => Linking.openSettings()}
    />
  );
}
