import { openDatabaseAsync } from 'expo-sqlite';
import { type OpenDatabase, serializeTransactions } from './database';

export const openNativeDatabase: OpenDatabase = async (fileName) => {
  const database = await openDatabaseAsync(fileName);
  return {
    execAsync: (sql) => database.execAsync(sql),
    runAsync: (sql, params = []) => database.runAsync(sql, params),
    getAllAsync: (sql, params = []) => database.getAllAsync(sql, params),
    getFirstAsync: (sql, params = []) => database.getFirstAsync(sql, params),
    withTransactionAsync: serializeTransactions((task) => database.withTransactionAsync(task)),
  };
};
