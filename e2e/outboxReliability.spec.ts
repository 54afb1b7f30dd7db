import { randomUUID } from 'node:crypto';
import axios from 'axios';
import { openTestDatabase } from '../dev/testing/database';
import { createFaultyAdapter, createSeededRandom } from '../dev/testing/faultyAdapter';
import { createMemoryPhotoStore } from '../dev/testing/memoryPhotoStore';
import { createMemoryTokenStore } from '../dev/testing/tokens';
import { configureTransport } from '../src/lib/api/transport';
import type { Schemas } from '../src/lib/api/types';
import { restoreAuthSession } from '../src/lib/auth/authSession';
import { createOutbox } from '../src/lib/offline/outbox';
import { outboxMigrations } from '../src/lib/offline/outboxMigrations';
import { OutboxSender } from '../src/lib/offline/outboxSender';
import { expect, test } from './support/fixtures';
import type { TestServer } from './support/TestServer';

const SEED = 4;
const SESSION_COUNT = 200;
const DISCARD_INTERVAL = 10;
const SESSION_INTERVAL_MS = 80 * 1000;
const FAULT_RATE = 0.2;
const RESTART_RATE = 0.15;

async function listNotes(server: TestServer): Promise<(string | null)[]> {
  const notes = [];
  let cursor: string | null = null;
  do {
    const path: string = `/sessions?limit=50${cursor ? `&cursor=${cursor}` : ''}`;
    const page = await server.sendAs<Schemas['LogPage']>('rider', 'GET', path);
    notes.push(...page.items.map((session) => session.notes));
    cursor = page.nextCursor;
  } while (cursor);
  return notes.reverse();
}

// The app's own outbox, sender and API client run in Node here, against the real server.
test('200 sessions arrive exactly once despite faults and restarts', async ({ server }) => {
  test.slow();
  // The sender reads this process's clock, so the server must agree with it.
  await server.setClock(new Date().toISOString());
  const firstStartMs = Date.now() - 5 * 60 * 60 * 1000;
  const { id: userId, token } = await server.getOrCreateRider('rider');
  const { lat, lng, ...park } = (await server.findPark('venice')) as Schemas['ParkSummary'];
  const random = createSeededRandom(SEED);
  const counts = { dropRequest: 0, loseResponse: 0, restart: 0 };
  const adapter = createFaultyAdapter(axios.getAdapter('http'), () => {
    const value = random();
    if (value >= 2 * FAULT_RATE) return undefined;
    const fault = value < FAULT_RATE ? 'dropRequest' : 'loseResponse';
    counts[fault] += 1;
    return fault;
  });
  configureTransport({ baseUrl: server.url, adapter });
  await restoreAuthSession(createMemoryTokenStore(token));
  const database = await openTestDatabase(outboxMigrations);
  const outbox = createOutbox({ database, userId, photoStore: createMemoryPhotoStore() });

  // A restart may also come after a response and before its result is stored.
  const createSender = (): OutboxSender =>
    new OutboxSender(outbox, async () => {
      if (random() >= RESTART_RATE) return;
      restart();
      throw new Error('The process was killed.');
    });
  let sender = createSender();
  function restart() {
    sender.stop();
    sender = createSender();
    counts.restart += 1;
  }
  async function runRandomStep() {
    if (random() < RESTART_RATE) restart();
    if (random() < 0.7) await sender.drain();
  }

  const expectedNotes: string[] = [];
  for (let index = 0; expectedNotes.length < SESSION_COUNT; index += 1) {
    const id = randomUUID();
    const startMs = firstStartMs + index * SESSION_INTERVAL_MS;
    const position = { lat, lng, accuracyMeters: 10 };
    await outbox.startSession({ id, park, position, startedAt: new Date(startMs).toISOString() });
    await runRandomStep();
    if (index % DISCARD_INTERVAL === 0) {
      await outbox.discardSession(id);
    } else {
      const notes = `Session ${index}`;
      await outbox.endSession(id, new Date(startMs + 60_000).toISOString(), { notes });
      expectedNotes.push(notes);
    }
    await runRandomStep();
  }
  while ((await outbox.readState()).sessions.some(({ refusal }) => !refusal)) await sender.drain();
  sender.stop();

  expect((await outbox.readState()).sessions).toEqual([]);
  expect(await listNotes(server)).toEqual(expectedNotes);
  expect(await server.sendAs('rider', 'GET', '/me')).toMatchObject({
    totalSessions: SESSION_COUNT,
  });
  expect(Math.min(...Object.values(counts))).toBeGreaterThan(50);
});
