import {
  executeMaintenanceSql,
  getDatabaseName,
} from '../../../dev/server/postgres';
import {waitUntil} from './waitUntil';

/** Ends every connection to the database, as a restart of PostgreSQL does. */
export async function terminateConnections(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const {rows} = await executeMaintenanceSql(
    databaseUrl,
    // Waiting transactions end first, before the end of another connection releases their lock.
    `SELECT pid, pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = '${name}' AND backend_type = 'client backend' ORDER BY wait_event_type <> 'Lock'`,
  );
  const processIds = rows.map(({pid}) => pid).join();
  await waitUntil(async () => {
    const {rowCount} = await executeMaintenanceSql(
      databaseUrl,
      `SELECT FROM pg_stat_activity WHERE pid = ANY ('{${processIds}}')`,
    );
    return rowCount === 0;
  });
}
