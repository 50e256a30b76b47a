import {randomBytes} from 'node:crypto';
import {
  executeMaintenanceSql,
  formatConnectionHelp,
  getDevDatabaseUrl,
  replaceDatabaseName,
} from './postgres';

interface TemporaryDatabase {
  url: string;
  /** Also ends the connections that are still open. */
  dropDatabase(): Promise<void>;
}

/** Creates an empty database on the server that `DATABASE_URL` names, or on the local one. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `tallygoose_test_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(getDevDatabaseUrl(), name);
  try {
    await executeMaintenanceSql(url, `CREATE DATABASE ${name}`);
  } catch (error) {
    throw new Error(formatConnectionHelp(error), {cause: error});
  }
  return {
    url,
    async dropDatabase() {
      await executeMaintenanceSql(
        url,
        `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`,
      );
    },
  };
}
