import { getTimeAgo } from '@dev/memory-api/time';
import {
  createOutboxFixture,
  queueCheckIn,
  queueEndedSession,
  queuePhoto,
} from '@dev/testing/outboxFixtures';
import { createOutbox } from './outbox';

test('a second active session is not stored', async () => {
  const { outbox } = await createOutboxFixture();

  const results = await Promise.all([
    queueCheckIn(outbox, 'first'),
    queueCheckIn(outbox, 'second'),
  ]);

  expect(results).toEqual([true, false]);
  expect((await outbox.readState()).sessions).toMatchObject([{ id: 'first' }]);
});

test('concurrent draft edits of different fields are both kept', async () => {
  const { outbox } = await createOutboxFixture();
  await queueCheckIn(outbox, 'session');

  await Promise.all([
    outbox.saveDraft('session', { notes: `"Quotes', emoji 🛹` }),
    outbox.saveDraft('session', { trickTags: ['ollie'] }),
  ]);

  const [session] = (await outbox.readState()).sessions;
  expect(session?.details).toMatchObject({ notes: `"Quotes', emoji 🛹`, trickTags: ['ollie'] });
});

test('a second end does not replace the first', async () => {
  const { outbox } = await createOutboxFixture();
  await queueEndedSession(outbox, 'session', 'First');

  await outbox.endSession('session', getTimeAgo(0), { notes: 'Second' });

  expect((await outbox.readState()).sessions).toMatchObject([{ details: { notes: 'First' } }]);
});

test('a queued photo is copied into the photo store', async () => {
  const { outbox, photoStore } = await createOutboxFixture();

  await queuePhoto(outbox, 'photo');

  expect(photoStore.files.get('photo')).toBe('file:///cache/photo.jpg');
  expect((await outbox.readState()).photos).toMatchObject([{ uri: 'file:///documents/photo.jpg' }]);
});

test('discarding a session deletes only its own photo files', async () => {
  const { outbox, photoStore } = await createOutboxFixture();
  await queueCheckIn(outbox, 'session');
  await queuePhoto(outbox, 'session-photo', 'session');
  await queuePhoto(outbox, 'park-photo');

  await outbox.discardSession('session');

  expect([...photoStore.files.keys()]).toEqual(['park-photo']);
});

test('deleteAll leaves the items of another rider', async () => {
  const { outbox, database, photoStore } = await createOutboxFixture();
  const otherOutbox = createOutbox({ database, photoStore, userId: 'other' });
  await queueCheckIn(outbox, 'own');
  await queuePhoto(outbox, 'own-photo');
  await queueCheckIn(otherOutbox, 'other');
  await queuePhoto(otherOutbox, 'other-photo');

  await outbox.deleteAll();

  expect(await outbox.readState()).toEqual({ sessions: [], photos: [] });
  expect((await otherOutbox.readState()).sessions).toHaveLength(1);
  expect([...photoStore.files.keys()]).toEqual(['other-photo']);
});
