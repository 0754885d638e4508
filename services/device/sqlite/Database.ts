export type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the project store uses. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync(sql: string, parameters: SqlValue[]): Promise<unknown[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}
