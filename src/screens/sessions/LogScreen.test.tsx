import { createSession } from '@dev/memory-api/sessions';
import { queueEndedSession, queuePhoto, SESSION_PARK } from '@dev/testing/outboxFixtures';
import { pressButton } from '@dev/testing/pressButton';
import { renderSessionScreen, startClockAt } from '@dev/testing/renderSessionScreen';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { emitResume } from '@/lib/connection';
import type { Outbox } from '@/lib/offline/outbox';
import { LogScreen } from './LogScreen';

const stonerPark = { ...SESSION_PARK, id: 'stoner', name: 'Stoner Skate Plaza' };

const history = {
  me: { totalSessions: 2 },
  records: {
    sessions: [
      createSession({ id: 'april', localDate: '2027-04-03', notes: 'Windy', trickTags: ['ollie'] }),
      createSession({ id: 'march', localDate: '2027-03-30', notes: 'Crowded', park: stonerPark }),
    ],
    months: [
      { month: '2027-04', sessionCount: 1, durationSeconds: 5400 },
      { month: '2027-03', sessionCount: 12, durationSeconds: 36_000 },
    ],
    tricks: [{ name: 'ollie', sessionCount: 14, firstDate: '2026-06-02', lastDate: '2027-04-03' }],
  },
};

const queueSession = (outbox: Outbox) => queueEndedSession(outbox, 'queued', 'No signal');

const waitUntilRemoved = (text: string) =>
  waitFor(() => expect(screen.queryByText(text)).toBeNull());

// A Thursday.
beforeEach(() => startClockAt('2027-04-08T20:00:00Z'));

test('a new rider is invited to find a park, also with no signal', async () => {
  const { onNavigate } = await renderSessionScreen(LogScreen, { isReachable: false });

  await pressButton('Find a park');

  expect(onNavigate).toHaveBeenCalledWith('Tabs', { screen: 'Explore' });
});

test("today's session reads as yesterday's on a return to the app the next day", async () => {
  jest.setSystemTime(Date.parse('2027-04-03T23:00:00Z'));
  await renderSessionScreen(LogScreen, history);
  await screen.findByText(/^Today · /);

  jest.setSystemTime(Date.parse('2027-04-04T17:00:00Z'));
  await act(async () => emitResume());

  expect(await screen.findByText(/^Yesterday · /)).toBeOnTheScreen();
});

test('sessions are grouped by month with the totals', async () => {
  await renderSessionScreen(LogScreen, history);

  expect(await screen.findByText('April · 1 session · 1 h 30 min')).toBeOnTheScreen();
  expect(screen.getByText('March · 12 sessions · 10 h')).toBeOnTheScreen();
});

test('localDate 2027-04-03 is shown as 3 April in Los Angeles', async () => {
  await renderSessionScreen(LogScreen, history);

  expect(await screen.findByText(/^Sat, Apr 3 /)).toBeOnTheScreen();
});

test('the week shows ridden, frozen and open dates', async () => {
  const calendar = { riddenDates: ['2027-04-05', '2027-04-07'], frozenDates: ['2027-04-06'] };
  await renderSessionScreen(LogScreen, { ...history, records: { calendar } });

  expect(await screen.findByLabelText('Monday: rode')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tuesday: covered by a freeze')).toBeOnTheScreen();
  expect(screen.getByLabelText('Thursday: today, no session yet')).toBeOnTheScreen();
});

test('the upgrade card counts older sessions and opens the Paywall', async () => {
  const records = { ...history.records, olderSessionCount: 41 };
  const { onNavigate } = await renderSessionScreen(LogScreen, { ...history, records });

  fireEvent.press(await screen.findByText('41 older sessions'));

  expect(onNavigate).toHaveBeenCalledWith('Paywall', { benefit: 'history' });
});

test('a search narrows the list', async () => {
  await renderSessionScreen(LogScreen, history);
  await screen.findByText('Crowded');

  fireEvent.changeText(screen.getByRole('searchbox'), ' Windy ');

  await waitUntilRemoved('Crowded');
  expect(screen.getByText('Windy')).toBeOnTheScreen();
});

test('the park filter narrows the list', async () => {
  await renderSessionScreen(LogScreen, history);

  await pressButton('Park');
  fireEvent.press(await screen.findByRole('radio', { name: /Stoner/ }));

  await waitUntilRemoved('Windy');
  expect(screen.getByText('Crowded')).toBeOnTheScreen();
});

test('the trick filter shows how often and since when', async () => {
  await renderSessionScreen(LogScreen, { ...history, params: { trick: 'ollie' } });

  expect(await screen.findByLabelText('Sessions: 14')).toBeOnTheScreen();
  expect(screen.getByLabelText('First tried: Jun 2, 2026')).toBeOnTheScreen();
});

test('a filter with no match can be cleared', async () => {
  await renderSessionScreen(LogScreen, { ...history, params: { date: '2027-04-01' } });

  await pressButton('Show all sessions');

  expect(await screen.findByText('Windy')).toBeOnTheScreen();
});

test.each([
  ['Retry', () => pressButton('Retry')],
  ['a return to the foreground', () => act(async () => emitResume())],
])('%s drains the queue while the device reports no network', async (_, resume) => {
  const { api, records } = await renderSessionScreen(LogScreen, {
    device: { isOffline: true },
    isReachable: false,
    prepareOutbox: queueSession,
  });
  await screen.findByText('Waiting to sync');
  // Without the backoff timer, only `resume` can start the next attempt.
  jest.clearAllTimers();

  api.isReachable = true;
  await resume();

  await waitUntilRemoved('Waiting to sync');
  expect(records.sessions).toMatchObject([{ notes: 'No signal' }]);
});

test('a refused session is listed with its reason and notes', async () => {
  await renderSessionScreen(LogScreen, {
    async prepareOutbox(outbox) {
      await queueSession(outbox);
      for (const session of (await outbox.readState()).sessions) {
        await outbox.setSessionRefusal(session, { code: 'park_closed', params: {} });
      }
    },
  });

  expect(await screen.findByText('This park has closed.')).toBeOnTheScreen();
  expect(screen.getByText('No signal')).toBeOnTheScreen();
});

test('a refused photo is reported until it is dismissed', async () => {
  const { photoStore } = await renderSessionScreen(LogScreen, {
    async prepareOutbox(outbox) {
      await queuePhoto(outbox, 'photo');
      await outbox.setPhotoRefusal(
        { id: 'photo', isDiscarded: false },
        { code: 'photo_damaged', params: {} },
      );
    },
  });
  const message = 'A photo wasn’t uploaded. The file is damaged.';
  await screen.findByText(message);

  await pressButton('Dismiss');

  await waitUntilRemoved(message);
  expect(photoStore.files.size).toBe(0);
});
