import type {Logger} from 'pino';
import type {Database, Queryable} from './database';

/** Deletes all sessions and pending invites. Any in a backup may have been ended, used or cancelled since. */
export async function revokeAllTokens(queryable: Queryable): Promise<void> {
  await queryable.queryRows('DELETE FROM sessions');
  await queryable.queryRows('DELETE FROM invites WHERE NOT is_used');
}

/** Revokes all tokens if the database was loaded from a dump since the last start. */
export function revokeRestoredTokens(
  database: Database,
  logger: Logger,
): Promise<void> {
  return database.runInTransaction(async transaction => {
    const rows = await transaction.queryRows(
      `UPDATE restore_marker SET origin = tableoid || '.' || pg_current_xact_id()::xid
       WHERE origin <> tableoid || '.' || xmin RETURNING 1`,
    );
    if (rows.length > 0) {
      await revokeAllTokens(transaction);
      logger.warn('restore detected: sessions and pending invites revoked');
    }
  });
}
