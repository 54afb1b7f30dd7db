import { createSession } from '@dev/memory-api/sessions';
import { renderSessionScreen } from '@dev/testing/renderSessionScreen';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { RideSession } from '@/lib/api/sessions';
import { EditSessionScreen } from './EditSessionScreen';

const AUTO_CLOSED = {
  startedAt: '2026-04-03T10:00:00Z',
  endedAt: '2026-04-03T16:00:00Z',
  isAutoClosed: true,
};

async function renderEdit(session: Partial<RideSession> = {}) {
  const result = await renderSessionScreen(EditSessionScreen, {
    params: { sessionId: 'session' },
    records: { sessions: [createSession({ id: 'session', notes: 'Windy', ...session })] },
  });
  await screen.findByLabelText('Notes');
  return result;
}

const save = () => fireEvent.press(screen.getByRole('button', { name: 'Save' }));

test('editing the notes leaves an automatic end as it is', async () => {
  const { api, onGoBack } = await renderEdit(AUTO_CLOSED);

  fireEvent.changeText(screen.getByLabelText('Notes'), 'Calm');
  save();

  await waitFor(() => expect(onGoBack).toHaveBeenCalled());
  const request = api.requests.find(({ method }) => method === 'patch');
  expect(request?.body).toMatchObject({ notes: 'Calm', endedAt: null });
});

test('a preset corrects an automatic end', async () => {
  const { records } = await renderEdit(AUTO_CLOSED);

  fireEvent.press(screen.getByRole('radio', { name: '2 h' }));
  save();

  await waitFor(() => expect(records.sessions[0]?.endedAt).toBe('2026-04-03T12:00:00.000Z'));
});

test('the end cannot move past 6 hours', async () => {
  await renderEdit(AUTO_CLOSED);

  expect(screen.getByRole('button', { name: 'End 5 minutes later' })).toBeDisabled();
});

test('a failed save shows why and keeps the text', async () => {
  const { api } = await renderEdit();
  api.isReachable = false;

  fireEvent.changeText(screen.getByLabelText('Notes'), 'Calm');
  save();

  expect(await screen.findByText(/Can’t reach Rollcall/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Calm');
});
