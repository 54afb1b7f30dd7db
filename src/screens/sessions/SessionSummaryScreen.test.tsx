import { createSession, DEFAULT_OUTCOME } from '@dev/memory-api/sessions';
import { createMemoryReminders } from '@dev/memoryReminders';
import { queueEndedSession, SESSION_PARK } from '@dev/testing/outboxFixtures';
import { queryConfetti } from '@dev/testing/queryConfetti';
import { renderSessionScreen, type SessionRenderOptions } from '@dev/testing/renderSessionScreen';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SessionSummaryScreen } from './SessionSummaryScreen';

function renderSummary(options: SessionRenderOptions = {}) {
  return renderSessionScreen(SessionSummaryScreen, {
    params: { sessionId: 'session', parkId: SESSION_PARK.id },
    records: { sessions: [createSession({ id: 'session' })] },
    ...options,
  });
}

test.each([
  [{ previousStreak: 0, currentStreak: 1 }, 'A new streak starts here.'],
  [{ previousStreak: 5, currentStreak: 6 }, 'Up from 5.'],
  [{ previousStreak: 6, currentStreak: 6 }, 'This day already counted.'],
  [
    { frozenDates: ['2026-04-01'], freezesAvailable: 1 },
    'A freeze covered Wednesday. You have 1 left.',
  ],
  [{ frozenDates: ['2026-04-01', '2026-04-02'] }, 'Freezes covered Wednesday and Thursday.'],
])('the outcome %j reads "%s"', async (changes, expectedText) => {
  const outcome = { ...DEFAULT_OUTCOME, ...changes };
  await renderSummary({ records: { sessions: [createSession({ id: 'session' })], outcome } });

  expect(await screen.findByText(expectedText, { exact: false })).toBeOnTheScreen();
});

test('an offline summary becomes the full one after Retry', async () => {
  const { api } = await renderSummary({
    isReachable: false,
    records: {},
    prepareOutbox: (outbox) => queueEndedSession(outbox, 'session'),
  });
  await screen.findByText(/It’s safe on this phone/);
  expect(screen.getByLabelText('Ride time: 45 min')).toBeOnTheScreen();

  api.isReachable = true;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('day streak')).toBeOnTheScreen();
});

test('declining reminders hides the offer without a permission prompt', async () => {
  const reminders = { ...createMemoryReminders(), requestPermission: jest.fn() };
  await renderSummary({ dependencies: { reminders } });

  fireEvent.press(await screen.findByRole('button', { name: 'No thanks' }));

  await waitFor(() => expect(screen.queryByText('Want a nudge?')).toBeNull());
  expect(reminders.requestPermission).not.toHaveBeenCalled();
});

test('a refused notification permission leads to Settings', async () => {
  await renderSummary({ dependencies: { reminders: createMemoryReminders({ isGranted: false }) } });

  fireEvent.press(await screen.findByRole('button', { name: 'Remind me' }));

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test.each([
  [5, true],
  [6, false],
])('a streak of 6 after one of %i has confetti: %p', async (previousStreak, expected) => {
  const outcome = { ...DEFAULT_OUTCOME, previousStreak, currentStreak: 6 };
  await renderSummary({ records: { sessions: [createSession({ id: 'session' })], outcome } });
  await screen.findByText('day streak');

  expect(queryConfetti() !== null).toBe(expected);
});

test('an offline summary shows the notes that are waiting to sync', async () => {
  await renderSummary({
    isReachable: false,
    records: {},
    prepareOutbox: (outbox) => queueEndedSession(outbox, 'session', 'First drop-in'),
  });

  expect(await screen.findByText('First drop-in')).toBeOnTheScreen();
});
