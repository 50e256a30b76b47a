import sql from 'sql-template-tag';
import {hasRows, type Queryable, type Transaction} from './database';

export function isShareImported(
  queryable: Queryable,
  shareId: string,
): Promise<boolean> {
  return hasRows(
    queryable,
    sql`SELECT 1 FROM imported_shares WHERE id = ${shareId}`,
  );
}

/** Returns false if the share was marked before. */
export async function markShareImported(
  transaction: Transaction,
  shareId: string,
): Promise<boolean> {
  const rows = await transaction.queryRows(
    sql`INSERT OR IGNORE INTO imported_shares VALUES (${shareId}) RETURNING id`,
  );
  return rows.length > 0;
}
