import { createMemoryReminders } from '@dev/memoryReminders';
import { setDeviceTimeZone } from '@dev/testing/deviceTimeZone';
import { queueCheckIn } from '@dev/testing/outboxFixtures';
import { pressButton } from '@dev/testing/pressButton';
import {
  renderSessionScreen,
  type SessionRenderOptions,
  startClockAt,
} from '@dev/testing/renderSessionScreen';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Button } from '@/components/ui';
import { useOutbox } from '@/hooks/sessions/useOutbox';
import { endAuthSession } from '@/lib/auth/authSession';
import { ReminderSettings } from './ReminderSettings';

const STREAK_AT_RISK = { currentStreak: 5, lastSessionDate: '2027-04-07' };

function Subject() {
  const outbox = useOutbox();
  return (
    <>
      <ReminderSettings />
      <Button label="Check in" onPress={() => queueCheckIn(outbox, 'session')} />
      <Button label="End" onPress={() => outbox.endSession('session', new Date().toISOString())} />
    </>
  );
}

async function toggle(name: string): Promise<void> {
  const control = await screen.findByRole('switch', { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

/** Renders with the reminder called `name` turned on. */
async function renderEnabled(name: string, options: SessionRenderOptions = {}) {
  const reminders = createMemoryReminders();
  await renderSessionScreen(Subject, {
    isReachable: false,
    dependencies: { reminders },
    ...options,
  });
  await toggle(name);
  await screen.findByRole('switch', { name, checked: true });
  const waitForTimes = (...expectedTimes: string[]) =>
    waitFor(() =>
      expect([...reminders.scheduled.values()].map(({ timestampMs }) => timestampMs)).toEqual(
        expectedTimes.map(Date.parse),
      ),
    );
  return { reminders, waitForTimes };
}

beforeEach(() => startClockAt('2027-04-08T12:00:00-07:00'));

test('a check-in moves the streak reminder from this evening to the next', async () => {
  const { waitForTimes } = await renderEnabled('Streak at risk', { me: STREAK_AT_RISK });
  await waitForTimes('2027-04-08T18:00:00-07:00');

  await pressButton('Check in');

  await waitForTimes('2027-04-09T18:00:00-07:00');
});

test('after a flight, the streak reminder is due at 18:00 in the new zone', async () => {
  setDeviceTimeZone('America/New_York');

  const { waitForTimes } = await renderEnabled('Streak at risk', { me: STREAK_AT_RISK });

  await waitForTimes('2027-04-08T18:00:00-04:00');
});

test('a rider with no streak gets no streak reminder', async () => {
  const me = { currentStreak: 0, lastSessionDate: '2027-04-01' };

  const { reminders } = await renderEnabled('Streak at risk', { me });

  expect(reminders.scheduled.size).toBe(0);
});

test('a reminder whose time has passed is not scheduled', async () => {
  jest.setSystemTime(Date.parse('2027-04-08T21:00:00-07:00'));

  const { reminders } = await renderEnabled('Streak at risk', { me: STREAK_AT_RISK });

  expect(reminders.scheduled.size).toBe(0);
});

test('ending the session cancels its reminder', async () => {
  const { waitForTimes } = await renderEnabled('Session still running', {
    prepareOutbox: (outbox) => queueCheckIn(outbox, 'session', '2027-04-08T11:00:00-07:00'),
  });
  await waitForTimes('2027-04-08T14:00:00-07:00');

  await pressButton('End');

  await waitForTimes();
});

test('turning a reminder off cancels it', async () => {
  const { waitForTimes } = await renderEnabled('Streak at risk', { me: STREAK_AT_RISK });
  await waitForTimes('2027-04-08T18:00:00-07:00');

  await toggle('Streak at risk');

  await waitForTimes();
});

test.each([
  ['closing the app keeps', async () => {}, 1],
  ['signing out cancels', endAuthSession, 0],
])('%s the reminder', async (_, beforeUnmount, expectedCount) => {
  const { reminders, waitForTimes } = await renderEnabled('Streak at risk', { me: STREAK_AT_RISK });
  await waitForTimes('2027-04-08T18:00:00-07:00');

  await act(beforeUnmount);
  screen.unmount();

  expect(reminders.scheduled.size).toBe(expectedCount);
});
