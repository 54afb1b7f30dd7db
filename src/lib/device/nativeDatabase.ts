import { openDatabaseAsync } from 'expo-sqlite';
import type { Database, OpenDatabase } from './database';
import { createTaskQueue } from './taskQueue';

const databasesByFileName = new Map<string, Database>();

/**
 * A recreated Android activity asks again. expo-sqlite would give it a second handle of the same
 * connection, and close that connection when the first handle is garbage-collected.
 */
export const openNativeDatabase: OpenDatabase = async (fileName) => {
  const database = databasesByFileName.get(fileName) ?? (await openQueuedDatabase(fileName));
  databasesByFileName.set(fileName, database);
  return database;
};

async function openQueuedDatabase(fileName: string): Promise<Database> {
  const database = await openDatabaseAsync(fileName);
  // expo-sqlite runs calls on a thread pool, where they reorder and read each other's `changes`.
  const queueStatement = createTaskQueue();
  // A connection refuses a second BEGIN.
  const queueTransaction = createTaskQueue();
  return {
    execAsync: (sql) => queueStatement(() => database.execAsync(sql)),
    runAsync: (sql, params = []) => queueStatement(() => database.runAsync(sql, params)),
    getAllAsync: (sql, params = []) => queueStatement(() => database.getAllAsync(sql, params)),
    getFirstAsync: (sql, params = []) => queueStatement(() => database.getFirstAsync(sql, params)),
    withTransactionAsync: (task) => queueTransaction(() => database.withTransactionAsync(task)),
  };
}
