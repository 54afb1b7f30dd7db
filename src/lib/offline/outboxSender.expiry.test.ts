import { createSession } from '@dev/memory-api/sessions';
import { getTimeAgo } from '@dev/memory-api/time';
import { createSenderFixture, queueCheckIn } from '@dev/testing/outboxFixtures';

const SEVEN_HOURS_IN_MINUTES = 7 * 60;

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2026-04-03T23:00:00Z') }));

describe('automatic close', () => {
  test('a session older than 6 hours is sent with its draft and no end', async () => {
    const { api, outbox, sender, records, readSessions } = await createSenderFixture();
    await queueCheckIn(outbox, 'a', getTimeAgo(SEVEN_HOURS_IN_MINUTES));
    await outbox.saveDraft('a', { notes: 'Forgot to end' });

    await sender.drain();

    expect(api.requests.filter(({ body }) => body && 'endedAt' in Object(body))).toEqual([]);
    expect(records.sessions).toMatchObject([{ notes: 'Forgot to end' }]);
    expect(await readSessions()).toEqual([]);
  });

  test('a draft over the limit is cut to 500 code points', async () => {
    const { outbox, sender, records } = await createSenderFixture();
    await queueCheckIn(outbox, 'a', getTimeAgo(SEVEN_HOURS_IN_MINUTES));
    await outbox.saveDraft('a', { notes: '🛹'.repeat(501) });

    await sender.drain();

    expect(records.sessions[0]?.notes).toBe('🛹'.repeat(500));
  });
});

describe('another device', () => {
  test('its active session is adopted', async () => {
    const { sender, records, readSessions } = await createSenderFixture();
    records.sessions.push(createSession({ id: 'a', state: 'active', endedAt: null }));

    await sender.drain();

    expect(await readSessions()).toMatchObject([{ id: 'a', status: 'active', position: null }]);
  });

  test('its end closes the session here and keeps the notes written there', async () => {
    const { outbox, sender, records, readSessions } = await createSenderFixture();
    await queueCheckIn(outbox, 'a');
    await sender.drain();
    records.sessions = [createSession({ id: 'a', notes: 'From the other phone' })];

    await sender.drain();
    await sender.drain();

    expect(await readSessions()).toEqual([]);
    expect(records.sessions).toMatchObject([{ notes: 'From the other phone' }]);
  });
});
