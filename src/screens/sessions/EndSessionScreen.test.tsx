import { queueCheckIn, queuePhoto, SESSION_PARK } from '@dev/testing/outboxFixtures';
import { createTestPhotoLibrary } from '@dev/testing/photoDevices';
import { pressButton } from '@dev/testing/pressButton';
import { renderSessionScreen, type SessionRenderOptions } from '@dev/testing/renderSessionScreen';
import { typeText } from '@dev/testing/typeText';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { EndSessionScreen } from './EndSessionScreen';

function renderEndSession(options: SessionRenderOptions = {}) {
  return renderSessionScreen(EndSessionScreen, {
    prepareOutbox: (outbox) => queueCheckIn(outbox, 'session'),
    ...options,
  });
}

const typeNotes = (text: string) => typeText('Notes', text);

test('saving sends the details and opens the summary', async () => {
  const { records, onNavigate } = await renderEndSession();

  await typeNotes(' Cleared the hip ');
  fireEvent.press(screen.getByRole('checkbox', { name: 'ollie' }));
  fireEvent.press(screen.getByRole('switch', { name: 'Keep it private' }));
  await pressButton('Save session');

  await waitFor(() =>
    expect(records.sessions).toMatchObject([
      { state: 'completed', notes: 'Cleared the hip', trickTags: ['ollie'], isPrivate: true },
    ]),
  );
  expect(onNavigate).toHaveBeenCalledWith('SessionSummary', {
    sessionId: 'session',
    parkId: SESSION_PARK.id,
  });
});

test('500 emoji are within the limit', async () => {
  const { records } = await renderEndSession();

  await typeNotes('🛹'.repeat(500));
  await pressButton('Save session');

  await waitFor(() => expect(records.sessions[0]?.notes).toBe('🛹'.repeat(500)));
});

test('501 characters keep the session active and show the limit', async () => {
  const { outbox } = await renderEndSession();

  await typeNotes('a'.repeat(501));
  await pressButton('Save session');

  expect(await screen.findByText('Keep it to 500 characters or fewer.')).toBeOnTheScreen();
  expect((await outbox.readState()).sessions).toMatchObject([{ status: 'active' }]);
});

test('typed notes are stored as the draft', async () => {
  const { outbox } = await renderEndSession();

  await typeNotes('Almost');

  await waitFor(async () =>
    expect((await outbox.readState()).sessions).toMatchObject([{ details: { notes: 'Almost' } }]),
  );
});

test('the end can be moved earlier', async () => {
  const { records } = await renderEndSession();

  await pressButton('End 5 minutes earlier');
  await pressButton('Save session');

  await waitFor(() => expect(records.sessions[0]?.state).toBe('completed'));
  const { startedAt = '', endedAt } = records.sessions[0] ?? {};
  expect(Date.parse(endedAt ?? '') - Date.parse(startedAt)).toBe(55 * 60_000);
});

test('the library fills the session up to 5 photos', async () => {
  const uris = [...'abcdef'].map((name) => `file:///cache/${name}.png`);
  const { photoStore } = await renderEndSession({
    dependencies: { photoLibrary: createTestPhotoLibrary({ uris }) },
    async prepareOutbox(outbox) {
      await queueCheckIn(outbox, 'session');
      await queuePhoto(outbox, 'photo', 'session');
    },
  });

  await pressButton('Add photo');
  await pressButton('Choose from library');

  await screen.findByRole('button', { name: 'Remove photo 5' });
  expect(photoStore.files.size).toBe(5);
  expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
});

test('sharing photos with the park starts off', async () => {
  await renderEndSession({
    async prepareOutbox(outbox) {
      await queueCheckIn(outbox, 'session');
      await queuePhoto(outbox, 'photo', 'session');
    },
  });

  expect(
    await screen.findByRole('switch', { name: 'Add photos to the park’s page' }),
  ).not.toBeChecked();
});
