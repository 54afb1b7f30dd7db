import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { Button, Card, Icon, Row, Stack, Text, useToast } from '@/components/ui';
import { REMINDERS_OFF, useReminderSettings } from '@/hooks/sessions/useReminderSettings';
import { ReminderPermissionBanner } from './ReminderPermissionBanner';

/** Offers reminders after a session, until the rider has answered once. */
export function ReminderPrompt() {
  const { t } = useTranslation('sessions');
  const showToast = useToast();
  const { isLoaded, hasAnswered, isPermissionRefused, updateSettings } = useReminderSettings();
  if (!isLoaded || hasAnswered) return null;

  async function enableReminders() {
    const isEnabled = await updateSettings({ streakAtRisk: true, sessionRunning: true });
    if (isEnabled) showToast(t('reminders.enabled'));
  }

  return (
    <Card>
      <Stack gap="md">
        <Row gap="md" align="flex-start">
          <Icon icon={BellRing} size={24} color="accentText" />
          <Stack flex gap="xxs">
            <Text variant="bodyStrong">{t('reminders.prompt.title')}</Text>
            <Text variant="caption" color="textSecondary">
              {t('reminders.prompt.message')}
            </Text>
          </Stack>
        </Row>
        {isPermissionRefused && <ReminderPermissionBanner />}
        <Row wrap justify="flex-end">
          <Button
            size="small"
            variant="ghost"
            label={t('reminders.prompt.decline')}
            onPress={() => updateSettings(REMINDERS_OFF)}
          />
          <Button
            size="small"
            variant="secondary"
            label={t('reminders.prompt.accept')}
            onPress={enableReminders}
          />
        </Row>
      </Stack>
    </Card>
  );
}
