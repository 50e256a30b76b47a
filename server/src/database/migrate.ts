import {runner} from 'node-pg-migrate';
import type {Logger} from 'pino';
import {MIGRATIONS_DIRECTORY} from '../paths';
import {CONNECTION_TIMEOUT_MS} from './database';

/** Applies the pending migrations in one transaction. Instances that start together wait on an advisory lock. */
export async function runMigrations(
  databaseUrl: string,
  logger: Logger,
): Promise<void> {
  const migrations = await runner({
    databaseUrl: {
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    },
    dir: MIGRATIONS_DIRECTORY,
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: message => logger.debug(message),
  });
  for (const {name} of migrations) {
    logger.info({migration: name}, 'migration applied');
  }
}
