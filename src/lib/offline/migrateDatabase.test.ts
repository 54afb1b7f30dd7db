import { openTestDatabase } from '@dev/testing/database';
import { migrateDatabase } from './migrateDatabase';

const CREATE_TABLE = 'CREATE TABLE notes (text TEXT)';

test('only the new migrations are applied, and rows stay', async () => {
  const database = await openTestDatabase([CREATE_TABLE]);
  await database.runAsync('INSERT INTO notes VALUES (?)', ['kept']);

  await migrateDatabase(database, [CREATE_TABLE, 'ALTER TABLE notes ADD stars INTEGER']);

  expect(await database.getAllAsync('SELECT * FROM notes')).toEqual([
    { text: 'kept', stars: null },
  ]);
});

test('a failed migration leaves nothing behind', async () => {
  const database = await openTestDatabase();

  await expect(migrateDatabase(database, [`${CREATE_TABLE}; NOT SQL`])).rejects.toThrow();

  expect(await database.getAllAsync('SELECT name FROM sqlite_master')).toEqual([]);
});
