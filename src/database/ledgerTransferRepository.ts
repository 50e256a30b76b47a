/** Copies whole ledgers between databases: the rows of every table that has a `ledger_id`. */
import sql, {raw} from 'sql-template-tag';
import type {SqlValue} from '../platform/sqlite';
import type {Queryable, Transaction} from './database';

interface TableRows {
  tableName: string;
  columns: string[];
  rows: Record<string, SqlValue>[];
}

export async function exportLedgerRows(
  queryable: Queryable,
): Promise<TableRows[]> {
  // Integer primary keys are left out, so that the target assigns its own.
  const tables = await queryable.queryRows<{name: string; columns: string}>(sql`
    SELECT tables.name, group_concat(columns.name) AS columns
    FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
    WHERE tables.type = 'table' AND NOT (columns.pk = 1 AND columns.type = 'INTEGER')
    GROUP BY tables.rowid HAVING MAX(columns.name = 'ledger_id') ORDER BY tables.rowid`);
  const exportedTables: TableRows[] = [];
  for (const {name, columns} of tables) {
    exportedTables.push({
      tableName: name,
      columns: columns.split(','),
      rows: await queryable.queryRows(raw(`SELECT ${columns} FROM ${name}`)),
    });
  }
  return exportedTables;
}

/** Skips existing rows: those that triggers derived from an earlier table, and all of them when the import repeats. */
export async function importLedgerRows(
  transaction: Transaction,
  tables: readonly TableRows[],
): Promise<void> {
  for (const {tableName, columns, rows} of tables) {
    const values = columns.map(column => `value ->> '${column}'`);
    await transaction.executeStatement(sql`
      ${raw(`INSERT OR IGNORE INTO ${tableName} (${columns}) SELECT ${values}`)}
      FROM json_each(${JSON.stringify(rows)})`);
  }
}
