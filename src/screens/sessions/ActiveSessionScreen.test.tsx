import { MemoryApiError } from '@dev/memory-api/core';
import { getTimeAgo } from '@dev/memory-api/time';
import { queueCheckIn } from '@dev/testing/outboxFixtures';
import { createTestCamera } from '@dev/testing/photoDevices';
import { pressButton } from '@dev/testing/pressButton';
import { queryConfetti } from '@dev/testing/queryConfetti';
import {
  renderSessionScreen,
  type SessionRenderOptions,
  startClockAt,
} from '@dev/testing/renderSessionScreen';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { ActiveSessionBar } from '@/components/sessions/ActiveSessionBar';
import { Text } from '@/components/ui';
import { ActiveSessionScreen } from './ActiveSessionScreen';

function renderActiveSession(options: SessionRenderOptions = {}) {
  return renderSessionScreen(ActiveSessionScreen, {
    prepareOutbox: (outbox) => queueCheckIn(outbox, 'session'),
    ...options,
  });
}

async function waitForTick(): Promise<void> {
  const readTimer = () => screen.getByRole('timer').props.children;
  const text = readTimer();
  await waitFor(() => expect(readTimer()).not.toBe(text));
}

beforeEach(() => startClockAt('2026-04-03T23:00:00Z'));

test.each([
  ['screen', ActiveSessionScreen],
  ['bar', ActiveSessionBar],
])('a tick in the %s re-renders only the timer', async (_, Component) => {
  await renderSessionScreen(Component, {
    prepareOutbox: (outbox) => queueCheckIn(outbox, 'session'),
  });
  await screen.findByRole('timer');
  // The first requests settle during these ticks.
  await waitForTick();
  await waitForTick();
  // An element's props object is replaced whenever the component that created it renders.
  const listProps = () => screen.UNSAFE_getAllByType(Text).map(({ props }) => props);
  const propsBefore = new Set(listProps());

  await waitForTick();

  const changedProps = listProps().filter((props) => !propsBefore.has(props));
  expect(changedProps).toEqual([expect.objectContaining({ role: 'timer' })]);
});

test('the session closes at 6 hours with no signal', async () => {
  await renderActiveSession({
    isReachable: false,
    prepareOutbox: (outbox) => queueCheckIn(outbox, 'session', getTimeAgo(358)),
  });
  await screen.findByText('Riding now');

  act(() => jest.advanceTimersByTime(122_000));

  expect(await screen.findByText('No session running')).toBeOnTheScreen();
});

test('the rider’s own tricks are suggested before those of their discipline', async () => {
  const tricks = [
    { name: 'moto whip', sessionCount: 3, firstDate: '2026-01-01', lastDate: '2026-04-01' },
  ];
  await renderActiveSession({ me: { discipline: 'bmx' }, records: { tricks } });
  await screen.findByText('moto whip');

  const [first, second] = screen.getAllByRole('checkbox');

  expect(first).toHaveTextContent('moto whip');
  expect(second).toHaveTextContent('bunny hop');
});

test('typed tricks are saved in the draft', async () => {
  const { outbox } = await renderActiveSession();

  await pressButton('Add trick');
  fireEvent.changeText(screen.getByLabelText('Trick name'), 'Boneless,  No Comply');
  await pressButton('Add');

  await screen.findByRole('checkbox', { name: 'no comply', checked: true });
  const [session] = (await outbox.readState()).sessions;
  expect(session?.details.trickTags).toEqual(['boneless', 'no comply']);
});

test('two tricks tapped before SQLite answers are both kept', async () => {
  const { outbox } = await renderActiveSession();
  await screen.findByText('Riding now');

  fireEvent.press(screen.getByRole('checkbox', { name: 'ollie' }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'kickflip' }));

  await waitFor(async () => {
    const [session] = (await outbox.readState()).sessions;
    expect(session?.details.trickTags).toEqual(['ollie', 'kickflip']);
  });
});

test('a camera photo is converted and stored with the session', async () => {
  const { photoStore } = await renderActiveSession();

  await pressButton('Take a photo');
  await pressButton('Take the photo');

  expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  expect([...photoStore.files.values()]).toEqual(['file:///cache/camera.jpg.jpg']);
});

test('a refused camera permission leads to Settings', async () => {
  await renderActiveSession({ dependencies: { camera: createTestCamera({ isGranted: false }) } });

  await pressButton('Take a photo');
  await pressButton('Open Settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a confirmed discard deletes the session on the server', async () => {
  const { records, onGoBack } = await renderActiveSession();
  await waitFor(() => expect(records.sessions).toHaveLength(1));

  await pressButton('Discard session');
  await pressButton('Discard');

  await waitFor(() => expect(records.sessions).toEqual([]));
  expect(onGoBack).toHaveBeenCalled();
});

test('a refused check-in gives its reason', async () => {
  await renderActiveSession({
    prepareApi: (api) =>
      api.on('put', '/sessions/{id}', () => {
        throw new MemoryApiError(422, 'start_in_future');
      }),
  });

  expect(await screen.findByText(/This phone’s clock was ahead/)).toBeOnTheScreen();
});

test('reopening a running session does not repeat the check-in’s confetti', async () => {
  await renderActiveSession();
  await screen.findByRole('timer');

  expect(queryConfetti()).toBeNull();
});

test('a new check-in is celebrated', async () => {
  // A start in the future keeps the session new however long the render takes.
  await renderActiveSession({
    prepareOutbox: (outbox) => queueCheckIn(outbox, 'session', getTimeAgo(-1)),
  });
  await screen.findByRole('timer');

  expect(queryConfetti()).not.toBeNull();
});
