import notifee, { AuthorizationStatus, TriggerType } from '@notifee/react-native';
import { i18n } from '@/lib/i18n';
import type { Reminders } from './reminders';

/** The drawable that plugins/withNotificationIcon.ts adds. */
const SMALL_ICON = 'notification_icon';

export const nativeReminders: Reminders = {
  async requestPermission() {
    const { authorizationStatus } = await notifee.requestPermission();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },
  async schedule({ timestampMs, ...notification }) {
    const channelId = await notifee.createChannel({
      id: 'reminders',
      name: i18n.t('sessions:reminders.title'),
    });
    // Without `alarmManager`, Android uses WorkManager, which needs no exact-alarm permission.
    await notifee.createTriggerNotification(
      {
        ...notification,
        android: { channelId, smallIcon: SMALL_ICON, pressAction: { id: 'default' } },
      },
      { type: TriggerType.TIMESTAMP, timestamp: timestampMs },
    );
  },
  cancel: (id) => notifee.cancelNotification(id),
};
