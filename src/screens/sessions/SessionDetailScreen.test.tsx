import { MemoryApiError } from '@dev/memory-api/core';
import { createSession } from '@dev/memory-api/sessions';
import { queueEndedSession, queuePhoto } from '@dev/testing/outboxFixtures';
import { pressButton } from '@dev/testing/pressButton';
import { renderSessionScreen, type SessionRenderOptions } from '@dev/testing/renderSessionScreen';
import { screen, waitFor } from '@testing-library/react-native';
import type { Outbox } from '@/lib/offline/outbox';
import { SessionDetailScreen } from './SessionDetailScreen';

function renderDetail(options: SessionRenderOptions = {}) {
  return renderSessionScreen(SessionDetailScreen, {
    params: { sessionId: 'session' },
    records: { sessions: [createSession({ id: 'session', trickTags: ['ollie'] })] },
    ...options,
  });
}

async function queueRefusedSession(outbox: Outbox): Promise<void> {
  await queueEndedSession(outbox, 'session');
  await queuePhoto(outbox, 'photo', 'session');
  for (const session of (await outbox.readState()).sessions) {
    await outbox.setSessionRefusal(session, { code: 'session_overlap', params: {} });
  }
}

test('a trick leads to its sessions in Log', async () => {
  const { onNavigate } = await renderDetail();

  await pressButton('ollie');

  expect(onNavigate).toHaveBeenCalledWith('Tabs', { screen: 'Log', params: { trick: 'ollie' } });
});

test('an auto-closed session that is private says that friends do not see it', async () => {
  const session = createSession({ id: 'session', isAutoClosed: true, isPrivate: true });

  await renderDetail({ records: { sessions: [session] } });

  expect(await screen.findByText(/only you can see it/)).toBeOnTheScreen();
});

test('an added photo is uploaded', async () => {
  const { records } = await renderDetail();

  await pressButton('Add photo');
  await pressButton('Choose from library');

  await waitFor(() => expect(records.uploadedPhotoIds).toHaveLength(1));
});

test('the deletion confirmation lists only the counts that change', async () => {
  const before = { totalSessions: 47, parksVisited: 12, currentStreak: 7, longestStreak: 9 };
  const after = { ...before, totalSessions: 46, currentStreak: 2 };
  await renderDetail({
    prepareApi: (api) =>
      api.on('get', '/sessions/{id}/deletion-preview', () => ({ before, after })),
  });

  await pressButton('Delete session');

  await screen.findByText('47 → 46');
  expect(screen.getAllByText(/→/).map(({ props }) => props.children)).toEqual(['47 → 46', '7 → 2']);
});

test('a confirmed deletion removes the session and goes back', async () => {
  const { records, onGoBack } = await renderDetail();

  await pressButton('Delete session');
  await pressButton('Delete');

  await waitFor(() => expect(onGoBack).toHaveBeenCalled());
  expect(records.sessions).toEqual([]);
});

test('Retry sends a refused session and its photo again', async () => {
  const { records } = await renderDetail({ records: {}, prepareOutbox: queueRefusedSession });

  await pressButton('Retry');

  await waitFor(() => expect(records.uploadedPhotoIds).toEqual(['photo']));
});

test('dismissing a refused session deletes nothing on the server', async () => {
  const { outbox, records, onGoBack } = await renderDetail({ prepareOutbox: queueRefusedSession });

  await pressButton('Discard session');
  await pressButton('Discard');

  await waitFor(() => expect(onGoBack).toHaveBeenCalled());
  expect(await outbox.readState()).toEqual({ sessions: [], photos: [] });
  expect(records.sessions).toHaveLength(1);
});

test('a session outside the free window leads to the Paywall', async () => {
  const { onNavigate } = await renderDetail({
    records: {},
    prepareApi: (api) =>
      api.on('get', '/sessions/{id}', () => {
        throw new MemoryApiError(403, 'pro_required');
      }),
  });

  await pressButton('Go Pro');

  expect(onNavigate).toHaveBeenCalledWith('Paywall', { benefit: 'history' });
});

test('a session without notes leads to the form', async () => {
  const { onNavigate } = await renderDetail({
    records: { sessions: [createSession({ id: 'session', notes: '' })] },
  });

  await pressButton(/^What did you work on/);

  expect(onNavigate).toHaveBeenCalledWith('EditSession', { sessionId: 'session' });
});
