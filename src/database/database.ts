import {Mutex} from 'async-mutex';
import type {Sql} from 'sql-template-tag';
import type {SqlDriver, SqlValue} from '../platform/sqlite';

export interface Queryable {
  queryRows<Row>(statement: Sql): Promise<Row[]>;
}

/** Only a transaction can write. */
export interface Transaction extends Queryable {
  executeStatement(statement: Sql): Promise<void>;
  executeScript(script: string): Promise<void>;
}

export interface Database extends Queryable {
  /** Commits when `operation` resolves and rolls back when it rejects. Using the database itself inside deadlocks. */
  runTransaction<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result>;
  /** Runs queries with no write between them. Using the database itself inside deadlocks. */
  readSnapshot<Result>(
    operation: (snapshot: Queryable) => Promise<Result>,
  ): Promise<Result>;
  close(): Promise<void>;
}

/** Serializes all access to the one connection, so that no query sees or joins another caller's transaction. */
export function createDatabase(driver: SqlDriver): Database {
  const mutex = new Mutex();
  const transaction: Transaction = {
    queryRows: ({sql, values}) => driver.queryRows(sql, values as SqlValue[]),
    async executeStatement(statement) {
      await transaction.queryRows(statement);
    },
    executeScript: script => driver.executeScript(script),
  };
  return {
    queryRows: statement =>
      mutex.runExclusive(() => transaction.queryRows(statement)),
    runTransaction: operation =>
      mutex.runExclusive(async () => {
        await driver.executeScript('BEGIN');
        try {
          const result = await operation(transaction);
          await driver.executeScript('COMMIT');
          return result;
        } catch (error) {
          // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and ROLLBACK fails.
          await Promise.allSettled([driver.executeScript('ROLLBACK')]);
          throw error;
        }
      }),
    readSnapshot: operation => mutex.runExclusive(() => operation(transaction)),
    close: () => mutex.runExclusive(() => driver.close()),
  };
}

/** For a statement that always returns one row, such as an aggregate without `GROUP BY`. */
export async function querySingleRow<Row>(
  queryable: Queryable,
  statement: Sql,
): Promise<Row> {
  const [row] = await queryable.queryRows<Row>(statement);
  if (!row) {
    throw new Error(`statement returned no row: ${statement.sql}`);
  }
  return row;
}

export async function hasRows(
  queryable: Queryable,
  statement: Sql,
): Promise<boolean> {
  return (await queryable.queryRows(statement)).length > 0;
}
