import Flame from 'lucide-react-native/icons/flame';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { ListGroup, SectionHeader, SwitchRow } from '@/components/ui';
import { useReminderSettings } from '@/hooks/sessions/useReminderSettings';
import { REMINDER_IDS } from '@/lib/sessions/reminders';
import { ReminderPermissionBanner } from './ReminderPermissionBanner';

const ICONS = { streakAtRisk: Flame, sessionRunning: Timer };

/** The reminders section of Settings, with its header. */
export function ReminderSettings() {
  const { t } = useTranslation('sessions');
  const { settings, isLoaded, isPermissionRefused, updateSettings } = useReminderSettings();
  return (
    <>
      <SectionHeader title={t('reminders.title')} />
      <ListGroup>
        {REMINDER_IDS.map((id) => (
          <SwitchRow
            key={id}
            icon={ICONS[id]}
            title={t(`reminders.${id}.title`)}
            subtitle={t(`reminders.${id}.hint`)}
            disabled={!isLoaded}
            value={settings[id]}
            onChange={(isOn) => updateSettings({ [id]: isOn })}
          />
        ))}
      </ListGroup>
      {isPermissionRefused && <ReminderPermissionBanner />}
    </>
  );
}
