import { configureTransport } from '@/lib/api/transport';
import { restoreAuthSession } from '@/lib/auth/authSession';
import { createOutbox, type Outbox } from '@/lib/offline/outbox';
import { outboxMigrations } from '@/lib/offline/outboxMigrations';
import { OutboxSender } from '@/lib/offline/outboxSender';
import { createUser } from '../memory-api/account';
import { createMemoryApi } from '../memory-api/core';
import { createSession, mountSessions } from '../memory-api/sessions';
import { getTimeAgo } from '../memory-api/time';
import { VENICE_BEACH } from '../simulatedDevice';
import { openTestDatabase } from './database';
import { createFaultyAdapter, type Fault } from './faultyAdapter';
import { createMemoryPhotoStore } from './memoryPhotoStore';
import { createMemoryTokenStore, createToken } from './tokens';

export const { park: SESSION_PARK } = createSession();

export function queueCheckIn(outbox: Outbox, id: string, startedAt = getTimeAgo(60)) {
  return outbox.startSession({ id, park: SESSION_PARK, startedAt, position: VENICE_BEACH });
}

export async function queueEndedSession(outbox: Outbox, id: string, notes = ''): Promise<void> {
  await queueCheckIn(outbox, id);
  await outbox.endSession(id, getTimeAgo(15), { notes });
}

export function queuePhoto(outbox: Outbox, id: string, sessionId?: string): Promise<void> {
  return outbox.addPhoto(
    { id, uri: `file:///cache/${id}.jpg` },
    { parkId: SESSION_PARK.id, sessionId },
  );
}

export function signInAs(userId: string): Promise<void> {
  return restoreAuthSession(createMemoryTokenStore(createToken(userId)));
}

/** A signed-in rider's outbox on the in-memory API. Each request consumes one of `faults`. */
export async function createOutboxFixture() {
  const api = createMemoryApi();
  const records = mountSessions(api);
  const faults: Fault[] = [];
  const adapter = createFaultyAdapter(api.adapter, () => faults.shift());
  configureTransport({ baseUrl: 'https://api.rollcall.test', adapter });
  const userId = createUser().id;
  await signInAs(userId);
  const database = await openTestDatabase(outboxMigrations);
  const photoStore = createMemoryPhotoStore();
  const outbox = createOutbox({ database, photoStore, userId });
  const listWrites = () =>
    api.requests
      .filter(({ method }) => method !== 'get')
      .map(({ method, url }) => `${method} ${url}`);
  return { api, records, faults, database, photoStore, outbox, listWrites };
}

/** `createOutboxFixture` with a sender. Use fake timers, which its retries do not outlive. */
export async function createSenderFixture() {
  const fixture = await createOutboxFixture();
  const onDelivered = jest.fn(async () => {});
  const sender = new OutboxSender(fixture.outbox, onDelivered);
  const readSessions = async () => (await fixture.outbox.readState()).sessions;
  return { ...fixture, sender, onDelivered, readSessions };
}
