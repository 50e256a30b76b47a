/** Backs up and restores the rows of a small database while its server keeps running. */
import type {Database} from '../../src/database/database';

/** In creation order, so that a table follows those that it references. */
export type DatabaseBackup = {table: string; rowsJson: string}[];

export function createBackup(database: Database): Promise<DatabaseBackup> {
  return database.runInTransaction(async transaction => {
    await transaction.queryRows(
      'SET TRANSACTION ISOLATION LEVEL REPEATABLE READ',
    );
    const tables = await transaction.queryRows<{table: string}>(
      `SELECT relname AS table FROM pg_class
       WHERE relnamespace = 'public'::regnamespace AND relkind = 'r' AND relname <> 'migrations' ORDER BY oid`,
    );
    const backup: DatabaseBackup = [];
    for (const {table} of tables) {
      backup.push(
        ...(await transaction.queryRows<DatabaseBackup[number]>(
          `SELECT '${table}' AS table, coalesce(json_agg(${table} ORDER BY ${table}), '[]')::text AS "rowsJson" FROM ${table}`,
        )),
      );
    }
    return backup;
  });
}

export function restoreBackup(
  database: Database,
  backup: DatabaseBackup,
): Promise<void> {
  return database.runInTransaction(async transaction => {
    for (const {table} of backup.toReversed()) {
      await transaction.queryRows(`DELETE FROM ${table}`);
    }
    for (const {table, rowsJson} of backup) {
      await transaction.queryRows(
        `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1)`,
        [rowsJson],
      );
    }
  });
}
