import { openDatabaseAsync } from 'expo-sqlite';
import type { OpenDatabase } from './database';
import { createTaskQueue } from './taskQueue';

export const openNativeDatabase: OpenDatabase = async (fileName) => {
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
};
