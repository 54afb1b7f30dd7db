import { MemoryApiError } from '@dev/memory-api/core';
import { createSession, DEFAULT_OUTCOME } from '@dev/memory-api/sessions';
import { getTimeAgo } from '@dev/memory-api/time';
import {
  createOutboxFixture,
  queueCheckIn,
  queueEndedSession,
  queuePhoto,
  signInAs,
} from '@dev/testing/outboxFixtures';
import { createOutbox } from './outbox';
import { OutboxSender } from './outboxSender';

const SEVEN_HOURS_IN_MINUTES = 7 * 60;

async function createFixture() {
  const fixture = await createOutboxFixture();
  const onDelivered = jest.fn(async () => {});
  const sender = new OutboxSender(fixture.outbox, onDelivered);
  const readSessions = async () => (await fixture.outbox.readState()).sessions;
  return { ...fixture, sender, onDelivered, readSessions };
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2026-04-03T23:00:00Z') }));
afterEach(() => jest.useRealTimers());

describe('sessions', () => {
  test('an online session is sent as a check-in and then an end', async () => {
    const { outbox, sender, listWrites, readSessions } = await createFixture();

    await queueCheckIn(outbox, 'a');
    await sender.drain();
    await outbox.endSession('a', getTimeAgo(0));
    await sender.drain();

    expect(listWrites()).toEqual(['put /sessions/a', 'post /sessions/a/end']);
    expect(await readSessions()).toEqual([]);
  });

  test('the position leaves the device once the check-in is accepted', async () => {
    const { outbox, sender, readSessions } = await createFixture();
    await queueCheckIn(outbox, 'a');

    await sender.drain();

    expect(await readSessions()).toMatchObject([{ status: 'active', position: null }]);
  });

  test('a session that ended offline is sent once, with its captured start and end', async () => {
    const { api, outbox, sender, listWrites } = await createFixture();
    await queueEndedSession(outbox, 'a', 'Windy');
    jest.setSystemTime(Date.parse('2026-04-20T00:00:00Z'));

    await sender.drain();

    expect(listWrites()).toEqual(['put /sessions/a']);
    expect(api.requests[0]?.body).toMatchObject({
      startedAt: '2026-04-03T22:00:00.000Z',
      endedAt: '2026-04-03T22:45:00.000Z',
      position: { lat: 33.987, lng: -118.4751 },
      notes: 'Windy',
    });
  });

  test('a lost response is retried with the same id and delivers one summary', async () => {
    const { faults, outbox, sender, onDelivered, records } = await createFixture();
    await queueEndedSession(outbox, 'a');
    faults.push('loseResponse');

    await sender.drain();
    await sender.drain();

    expect(records.sessions).toHaveLength(1);
    expect(onDelivered.mock.calls).toEqual([[expect.objectContaining(DEFAULT_OUTCOME)]]);
  });

  test('concurrent drains send a session once', async () => {
    const { outbox, sender, listWrites } = await createFixture();
    await queueEndedSession(outbox, 'a');

    await Promise.all([sender.drain(), sender.drain(), sender.drain()]);

    expect(listWrites()).toEqual(['put /sessions/a']);
  });

  test('a discard during the request of an end is still sent', async () => {
    const { outbox, sender, onDelivered, records } = await createFixture();
    await queueEndedSession(outbox, 'a');
    onDelivered.mockImplementationOnce(() => outbox.discardSession('a'));

    await sender.drain();

    expect(records.sessions).toEqual([]);
  });

  test('a discard removes a check-in whose response was lost', async () => {
    const { faults, outbox, sender, records } = await createFixture();
    await queueCheckIn(outbox, 'a');
    faults.push('loseResponse');
    await sender.drain();

    await outbox.discardSession('a');
    await sender.drain();

    expect(records.sessions).toEqual([]);
  });
});

describe('failures', () => {
  test('of three sessions, a refused one stays with its notes and the others sync', async () => {
    const { api, outbox, sender, onDelivered, readSessions } = await createFixture();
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
    const { api, outbox, sender, listWrites, readSessions } = await createFixture();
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
    const { faults, outbox, sender, records } = await createFixture();
    await queueEndedSession(outbox, 'a');
    faults.push('dropRequest', 'dropRequest');
    await sender.drain();

    await jest.advanceTimersByTimeAsync(2000 + 3999);
    expect(records.sessions).toHaveLength(0);
    await jest.advanceTimersByTimeAsync(1);
    expect(records.sessions).toHaveLength(1);
  });

  test('a retry waits as long as Retry-After asks', async () => {
    const { api, outbox, sender, listWrites } = await createFixture();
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
    const { api, outbox, sender, database, photoStore, records } = await createFixture();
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
});

describe('automatic close', () => {
  test('a session older than 6 hours is sent with its draft and no end', async () => {
    const { api, outbox, sender, records, readSessions } = await createFixture();
    await queueCheckIn(outbox, 'a', getTimeAgo(SEVEN_HOURS_IN_MINUTES));
    await outbox.saveDraft('a', { notes: 'Forgot to end' });

    await sender.drain();

    expect(api.requests.filter(({ body }) => body && 'endedAt' in Object(body))).toEqual([]);
    expect(records.sessions).toMatchObject([{ notes: 'Forgot to end' }]);
    expect(await readSessions()).toEqual([]);
  });

  test('a draft over the limit is cut to 500 code points', async () => {
    const { outbox, sender, records } = await createFixture();
    await queueCheckIn(outbox, 'a', getTimeAgo(SEVEN_HOURS_IN_MINUTES));
    await outbox.saveDraft('a', { notes: '🛹'.repeat(501) });

    await sender.drain();

    expect(records.sessions[0]?.notes).toBe('🛹'.repeat(500));
  });
});

describe('another device', () => {
  test('its active session is adopted', async () => {
    const { sender, records, readSessions } = await createFixture();
    records.sessions.push(createSession({ id: 'a', state: 'active', endedAt: null }));

    await sender.drain();

    expect(await readSessions()).toMatchObject([{ id: 'a', status: 'active', position: null }]);
  });

  test('its end closes the session here and keeps the notes written there', async () => {
    const { outbox, sender, records, readSessions } = await createFixture();
    await queueCheckIn(outbox, 'a');
    await sender.drain();
    records.sessions = [createSession({ id: 'a', notes: 'From the other phone' })];

    await sender.drain();
    await sender.drain();

    expect(await readSessions()).toEqual([]);
    expect(records.sessions).toMatchObject([{ notes: 'From the other phone' }]);
  });
});

describe('photos', () => {
  test('a photo waits for the end of its session', async () => {
    const { outbox, sender, listWrites } = await createFixture();
    await queueCheckIn(outbox, 'a');
    await queuePhoto(outbox, 'photo', 'a');

    await sender.drain();
    await outbox.endSession('a', getTimeAgo(0));
    await sender.drain();

    expect(listWrites()).toEqual(['put /sessions/a', 'post /sessions/a/end', 'post /photos']);
  });

  test('a failed upload is retried, and its file is deleted after it succeeds', async () => {
    const { api, outbox, sender, photoStore, records } = await createFixture();
    await queuePhoto(outbox, 'photo');
    api.isReachable = false;
    await sender.drain();

    api.isReachable = true;
    await jest.advanceTimersByTimeAsync(2000);

    expect(records.uploadedPhotoIds).toEqual(['photo']);
    expect(photoStore.files.size).toBe(0);
  });

  test('a stalled upload blocks neither photos nor sessions', async () => {
    const { outbox, sender, photoStore, records } = await createFixture();
    for (const id of ['stalled', 'second', 'third']) await queuePhoto(outbox, id);
    jest.spyOn(photoStore, 'createFormPart').mockReturnValueOnce(new Promise(() => {}));
    void sender.drain();
    await jest.advanceTimersByTimeAsync(0);

    await queueEndedSession(outbox, 'a');
    await sender.drain();

    expect(records).toMatchObject({
      sessions: [{ id: 'a' }],
      uploadedPhotoIds: ['second', 'third'],
    });
  });

  test('a photo discarded during its upload is deleted from the server', async () => {
    const { outbox, sender, onDelivered, photoStore, listWrites } = await createFixture();
    await queuePhoto(outbox, 'photo');
    onDelivered.mockImplementationOnce(async () => void (await outbox.discardPhoto('photo')));

    await sender.drain();

    expect(listWrites()).toEqual(['post /photos', 'delete /photos/photo']);
    expect(photoStore.files.size).toBe(0);
  });

  test('a discard removes an upload whose response was lost', async () => {
    const { faults, outbox, sender, records } = await createFixture();
    await queuePhoto(outbox, 'photo');
    // The first request of a drain asks for the active session.
    faults.push('loseResponse', 'loseResponse');
    await sender.drain();
    expect(records.uploadedPhotoIds).toEqual(['photo']);

    await outbox.discardPhoto('photo');
    await sender.drain();

    expect(records.uploadedPhotoIds).toEqual([]);
  });

  test('a photo whose file is missing is refused', async () => {
    const { outbox, sender, photoStore } = await createFixture();
    await queuePhoto(outbox, 'photo');
    photoStore.files.clear();

    await sender.drain();

    const { photos } = await outbox.readState();
    expect(photos).toMatchObject([{ refusal: { code: 'photo_damaged' } }]);
  });
});
