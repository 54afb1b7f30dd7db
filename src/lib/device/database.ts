export type SqlValue = string | number | boolean | null | Uint8Array;

/** The part of expo-sqlite's database that the app uses. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params?: SqlValue[]): Promise<{ changes: number; lastInsertRowId: number }>;
  getAllAsync<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  getFirstAsync<Row>(sql: string, params?: SqlValue[]): Promise<Row | null>;
  /** Runs `task` in a transaction, after any earlier one has ended. Transactions do not nest. */
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

export type OpenDatabase = (fileName: string) => Promise<Database>;

/** Queues calls of `runTransaction`, because a connection refuses a second BEGIN. */
export function serializeTransactions(
  runTransaction: Database['withTransactionAsync'],
): Database['withTransactionAsync'] {
  let previous: Promise<unknown> = Promise.resolve();
  return (task) => {
    const transaction = previous.then(() => runTransaction(task));
    previous = Promise.allSettled([transaction]);
    return transaction;
  };
}
