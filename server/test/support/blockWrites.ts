import pg from 'pg';
import {waitUntil} from './waitUntil';

/** Stalls every push in the middle of its transaction, by locking a table that it writes to. */
export async function blockWrites(databaseUrl: string) {
  const client = new pg.Client(databaseUrl);
  // A test that terminates all connections terminates this one too.
  client.on('error', () => {});
  await client.connect();
  await client.query('BEGIN; LOCK TABLE records IN SHARE MODE');
  return {
    /** Resolves once `count` transactions wait for a lock. */
    waitForBlockedTransactions: (count = 1) =>
      waitUntil(async () => {
        await client.query('SELECT pg_stat_clear_snapshot()');
        const {rowCount} = await client.query(
          "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
        );
        return rowCount === count;
      }),
    unblockWrites: () => client.end(),
  };
}
