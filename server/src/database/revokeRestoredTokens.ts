import type {Logger} from 'pino';
import type {Queryable} from './database';

/**
 * Deletes all sessions and pending invites if the database was loaded from a dump since the last start. Any of them may
 * have been ended, used or cancelled after the dump was made.
 */
export async function revokeRestoredTokens(
  queryable: Queryable,
  logger: Logger,
): Promise<void> {
  const rows = await queryable.queryRows(
    `WITH restore AS (
       UPDATE restore_marker SET origin = tableoid || '.' || pg_current_xact_id()::xid
       WHERE origin <> tableoid || '.' || xmin RETURNING 1
     ), deleted_sessions AS (DELETE FROM sessions USING restore),
       deleted_invites AS (DELETE FROM invites USING restore WHERE NOT is_used)
     SELECT 1 FROM restore`,
  );
  if (rows.length > 0) {
    logger.warn('restore detected: sessions and pending invites revoked');
  }
}
