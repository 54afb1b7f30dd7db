export type SqlValue = string | number | boolean | null | Uint8Array;

/** The part of expo-sqlite's database that the app uses. Statements run in the order of the calls. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params?: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  getFirstAsync<Row>(sql: string, params?: SqlValue[]): Promise<Row | null>;
  /** Runs `task` in a transaction, after any earlier one has ended. Transactions do not nest. */
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

export type OpenDatabase = (fileName: string) => Promise<Database>;
