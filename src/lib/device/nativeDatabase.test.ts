import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { openNativeDatabase } from './nativeDatabase';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const connection = {
  runAsync: jest.fn(),
  withTransactionAsync: (task: () => Promise<void>) => task(),
};

beforeEach(() => {
  jest.mocked(openDatabaseAsync).mockResolvedValue(connection as unknown as SQLiteDatabase);
});

test('a statement without parameters binds an empty list, not undefined', async () => {
  const database = await openNativeDatabase('outbox.db');

  await database.runAsync('DELETE FROM notes');

  expect(connection.runAsync).toHaveBeenCalledWith('DELETE FROM notes', []);
});

test('a statement starts after the previous one has ended', async () => {
  const database = await openNativeDatabase('outbox.db');
  const events: string[] = [];
  connection.runAsync
    .mockImplementationOnce(async () => {
      await new Promise((resolve) => setTimeout(resolve));
      events.push('first ends');
    })
    .mockImplementationOnce(async () => events.push('second starts'));

  await Promise.all([database.runAsync('UPDATE notes'), database.runAsync('DELETE FROM notes')]);

  expect(events).toEqual(['first ends', 'second starts']);
});

test('a transaction starts after the previous one has ended, even in failure', async () => {
  const database = await openNativeDatabase('outbox.db');
  const events: string[] = [];

  await Promise.allSettled([
    database.withTransactionAsync(async () => {
      await new Promise((resolve) => setTimeout(resolve));
      events.push('first ends');
      throw new Error('constraint failed');
    }),
    database.withTransactionAsync(async () => void events.push('second starts')),
  ]);

  expect(events).toEqual(['first ends', 'second starts']);
});

test('opening a file again returns the same database', async () => {
  const database = await openNativeDatabase('parks.db');

  expect(await openNativeDatabase('parks.db')).toBe(database);
});
