import initSqlJs from 'sql.js';

import type { Database } from '@/services/device/sqlite/Database';

export type SqlJsDatabase = Database & {
  /** Returns the database file. sql.js reopens the connection to do so, which resets its pragmas. */
  exportBytes(): Uint8Array;
};

/** An in-memory SQLite database, empty or loaded from `fileBytes`, that runs the production SQL under Node. */
export async function createSqlJsDatabase(fileBytes?: Uint8Array): Promise<SqlJsDatabase> {
  const sqlJs = await initSqlJs();
  const connection = new sqlJs.Database(fileBytes?.slice());

  return {
    exportBytes: () => connection.export(),
    async execAsync(sql) {
      connection.exec(sql);
    },
    async runAsync(sql, parameters) {
      connection.run(sql, parameters);
    },
    async getAllAsync(sql, parameters) {
      return connection
        .exec(sql, parameters)
        .flatMap(({ columns, values }) =>
          values.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]]))),
        );
    },
    // As in expo-sqlite, a failed BEGIN also rolls back, so an overlapping call aborts the open transaction.
    async withTransactionAsync(task) {
      try {
        connection.exec('BEGIN');
        await task();
        connection.exec('COMMIT');
      } catch (error) {
        connection.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
