import initSqlJs, { type SqlValue as SqlJsValue } from 'sql.js';
import type { Database, SqlValue } from '@/lib/device/database';
import { createTaskQueue } from '@/lib/device/taskQueue';
import { migrateDatabase } from '@/lib/offline/migrateDatabase';

let sqlJs: ReturnType<typeof initSqlJs> | undefined;

/** A real SQLite database in memory, through sql.js; expo-sqlite does not run in Jest. */
export async function openTestDatabase(migrations: readonly string[] = []): Promise<Database> {
  sqlJs ??= initSqlJs();
  const connection = new (await sqlJs).Database();

  function selectRows<Row>(sql: string, params: SqlValue[] = []): Row[] {
    const statement = connection.prepare(sql, params as SqlJsValue[]);
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    statement.free();
    return rows;
  }

  async function runTransaction(task: () => Promise<void>): Promise<void> {
    connection.exec('BEGIN');
    try {
      await task();
      connection.exec('COMMIT');
    } catch (error) {
      connection.exec('ROLLBACK');
      throw error;
    }
  }

  const queueTransaction = createTaskQueue();
  const database: Database = {
    execAsync: async (sql) => void connection.exec(sql),
    runAsync: async (sql, params) => {
      selectRows(sql, params);
      return { changes: connection.getRowsModified() };
    },
    getAllAsync: async <Row>(sql: string, params?: SqlValue[]) => selectRows<Row>(sql, params),
    getFirstAsync: async <Row>(sql: string, params?: SqlValue[]) =>
      selectRows<Row>(sql, params)[0] ?? null,
    withTransactionAsync: (task) => queueTransaction(() => runTransaction(task)),
  };
  await migrateDatabase(database, migrations);
  return database;
}
