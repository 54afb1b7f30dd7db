import { DEFAULT_OUTCOME } from '@dev/memory-api/sessions';
import { getTimeAgo } from '@dev/memory-api/time';
import { createSenderFixture, queueCheckIn, queueEndedSession } from '@dev/testing/outboxFixtures';

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2026-04-03T23:00:00Z') }));

test('an online session is sent as a check-in and then an end', async () => {
  const { outbox, sender, listWrites, readSessions } = await createSenderFixture();

  await queueCheckIn(outbox, 'a');
  await sender.drain();
  await outbox.endSession('a', getTimeAgo(0));
  await sender.drain();

  expect(listWrites()).toEqual(['put /sessions/a', 'post /sessions/a/end']);
  expect(await readSessions()).toEqual([]);
});

test('the position leaves the device once the check-in is accepted', async () => {
  const { outbox, sender, readSessions } = await createSenderFixture();
  await queueCheckIn(outbox, 'a');

  await sender.drain();

  expect(await readSessions()).toMatchObject([{ status: 'active', position: null }]);
});

test('a session that ended offline is sent once, with its captured start and end', async () => {
  const { api, outbox, sender, listWrites } = await createSenderFixture();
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
  const { faults, outbox, sender, onDelivered, records } = await createSenderFixture();
  await queueEndedSession(outbox, 'a');
  faults.push('loseResponse');

  await sender.drain();
  await sender.drain();

  expect(records.sessions).toHaveLength(1);
  expect(onDelivered.mock.calls).toEqual([[expect.objectContaining(DEFAULT_OUTCOME)]]);
});

test('concurrent drains send a session once', async () => {
  const { outbox, sender, listWrites } = await createSenderFixture();
  await queueEndedSession(outbox, 'a');

  await Promise.all([sender.drain(), sender.drain(), sender.drain()]);

  expect(listWrites()).toEqual(['put /sessions/a']);
});

test('a discard during the request of an end is still sent', async () => {
  const { outbox, sender, onDelivered, records } = await createSenderFixture();
  await queueEndedSession(outbox, 'a');
  onDelivered.mockImplementationOnce(() => outbox.discardSession('a'));

  await sender.drain();

  expect(records.sessions).toEqual([]);
});

test('a discard removes a check-in whose response was lost', async () => {
  const { faults, outbox, sender, records } = await createSenderFixture();
  await queueCheckIn(outbox, 'a');
  faults.push('loseResponse');
  await sender.drain();

  await outbox.discardSession('a');
  await sender.drain();

  expect(records.sessions).toEqual([]);
});
