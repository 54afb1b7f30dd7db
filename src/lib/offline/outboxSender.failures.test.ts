import { MemoryApiError } from '@dev/memory-api/core';
import { createSession } from '@dev/memory-api/sessions';
import {
  createSenderFixture,
  queueEndedSession,
  queuePhoto,
  signInAs,
} from '@dev/testing/outboxFixtures';
import { createOutbox } from './outbox';
import { OutboxSender } from './outboxSender';

beforeEach(() => jest.useFakeTimers());

test('of three sessions, a refused one stays with its notes and the others sync', async () => {
  const { api, outbox, sender, onDelivered, readSessions } = await createSenderFixture();
  for (const id of ['a', 'b', 'c']) await queueEndedSession(outbox, id, `Notes of ${id}`);
  api.on('put', '/sessions/{id}', ({ path: { id } }) => {
    if (id === 'b') throw new MemoryApiError(422, 'too_far', { distanceMeters: 301 });
    return { session: createSession({ id }), summary: null };
  });

  await sender.drain();

  expect(onDelivered).toHaveBeenCalledTimes(2);
  expect(await readSessions()).toMatchObject([
    {
      id: 'b',
      details: { notes: 'Notes of b' },
      refusal: { code: 'too_far', params: { distanceMeters: 301 } },
    },
  ]);
});

test.each([
  [500, 'internal_error'],
  [429, 'rate_limited'],
  [401, 'unauthorized'],
  [403, 'unknown'],
])('%i %s is not a refusal and keeps the order', async (status, code) => {
  const { api, outbox, sender, listWrites, readSessions } = await createSenderFixture();
  for (const id of ['a', 'b']) await queueEndedSession(outbox, id);
  const fail = () => {
    throw new MemoryApiError(status, code);
  };
  api.on('put', '/sessions/{id}', fail);
  api.on('post', '/auth/refresh', fail);

  await sender.drain();

  expect(await readSessions()).toMatchObject([{ refusal: null }, { refusal: null }]);
  expect(listWrites()).not.toContain('put /sessions/b');
});

test('the retry delay doubles', async () => {
  const { faults, outbox, sender, records } = await createSenderFixture();
  await queueEndedSession(outbox, 'a');
  faults.push('dropRequest', 'dropRequest');
  await sender.drain();

  await jest.advanceTimersByTimeAsync(2000 + 3999);
  expect(records.sessions).toHaveLength(0);
  await jest.advanceTimersByTimeAsync(1);
  expect(records.sessions).toHaveLength(1);
});

test('a retry waits as long as Retry-After asks', async () => {
  const { api, outbox, sender, listWrites } = await createSenderFixture();
  await queueEndedSession(outbox, 'a');
  api.on('put', '/sessions/{id}', () => {
    throw new MemoryApiError(429, 'rate_limited', { retryAfterSeconds: 60 });
  });
  await sender.drain();

  await jest.advanceTimersByTimeAsync(59_999);
  expect(listWrites()).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(listWrites()).toHaveLength(2);
});

test('a queue is sent only while its own rider is signed in', async () => {
  const { api, outbox, sender, database, photoStore, records } = await createSenderFixture();
  await queueEndedSession(outbox, 'a');
  await queuePhoto(outbox, 'photo');

  await signInAs('other');
  await sender.drain();
  await new OutboxSender(createOutbox({ database, photoStore, userId: 'other' })).drain();
  expect(api.requests.map(({ url }) => url)).toEqual(['/sessions/active']);

  await signInAs(outbox.userId);
  await new OutboxSender(outbox).drain();
  expect(records).toMatchObject({ sessions: [{ id: 'a' }], uploadedPhotoIds: ['photo'] });
});
