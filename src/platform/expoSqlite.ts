import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';
import type {SqlDriver, SqliteProvider, SqlValue} from './sqlite';

/** The app has about this many statements, and each search can add one. */
export const MAX_STATEMENT_COUNT = 150;

/** Keeps the recently used statements prepared, which saves each query its compilation and two asynchronous calls. */
function createDriver(database: SQLiteDatabase): SqlDriver {
  /** Least recently used first. */
  const statementsBySql = new Map<string, SQLiteStatement>();

  async function releaseStatements(keptCount: number) {
    for (const [sql, statement] of statementsBySql) {
      if (statementsBySql.size <= keptCount) {
        break;
      }
      statementsBySql.delete(sql);
      await statement.finalizeAsync();
    }
  }

  return {
    executeScript: sql => database.execAsync(sql),
    async queryRows<Row>(sql: string, parameters: SqlValue[]) {
      const statement =
        statementsBySql.get(sql) ?? (await database.prepareAsync(sql));
      statementsBySql.delete(sql);
      let rows: Row[];
      try {
        const result = await statement.executeAsync<Row>(parameters);
        rows = await result.getAllAsync();
      } catch (error) {
        // Finalizing a failed statement repeats its error.
        await Promise.allSettled([statement.finalizeAsync()]);
        throw error;
      }
      statementsBySql.set(sql, statement);
      await releaseStatements(MAX_STATEMENT_COUNT);
      return rows;
    },
    async close() {
      await releaseStatements(0);
      await database.closeAsync();
    },
  };
}

export const expoSqliteProvider: SqliteProvider = {
  openDatabase: async fileName =>
    createDriver(await openDatabaseAsync(fileName)),
  deleteDatabase: fileName => deleteDatabaseAsync(fileName),
};
