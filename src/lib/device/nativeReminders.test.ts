import notifee, { AuthorizationStatus, TriggerType } from '@notifee/react-native';
import { nativeReminders } from './nativeReminders';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

test.each([
  [AuthorizationStatus.NOT_DETERMINED, false],
  [AuthorizationStatus.DENIED, false],
  [AuthorizationStatus.AUTHORIZED, true],
  [AuthorizationStatus.PROVISIONAL, true],
])('authorization status %i gives %s', async (authorizationStatus, expected) => {
  jest.mocked(notifee.requestPermission).mockResolvedValueOnce({ authorizationStatus } as never);

  expect(await nativeReminders.requestPermission()).toBe(expected);
});

test('a reminder is a timestamp trigger that opens the app', async () => {
  jest.mocked(notifee.createChannel).mockResolvedValueOnce('reminders');
  const notification = { id: 'streakAtRisk', title: 'Title', body: 'Body' };

  await nativeReminders.schedule({ ...notification, timestampMs: 1_800_000_000_000 });

  expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
    {
      ...notification,
      android: {
        channelId: 'reminders',
        smallIcon: 'notification_icon',
        pressAction: { id: 'default' },
      },
    },
    { type: TriggerType.TIMESTAMP, timestamp: 1_800_000_000_000 },
  );
});
