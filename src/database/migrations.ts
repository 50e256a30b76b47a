import sql from 'sql-template-tag';
import {UserError} from '../utils/userError';
import {type Database, querySingleRow} from './database';
import {CHAT_SCHEMA} from './schema/chat';
import {RECORDS_SCHEMA} from './schema/records';
import {SYNC_SCHEMA} from './schema/sync';

/** Entry `n` upgrades format `n` to `n + 1`. A released entry never changes; see docs/data.md. */
const MIGRATIONS = [[RECORDS_SCHEMA, SYNC_SCHEMA, CHAT_SCHEMA].join('')];

export const FORMAT_VERSION = MIGRATIONS.length;

/** Upgrades in one transaction, so an interrupted upgrade leaves the previous format intact. */
export function migrateDatabase(database: Database): Promise<void> {
  return database.runTransaction(async transaction => {
    const {user_version: storedVersion} = await querySingleRow<{
      user_version: number;
    }>(transaction, sql`PRAGMA user_version`);
    if (storedVersion > FORMAT_VERSION) {
      throw new UserError('errors.newerFormat');
    }
    if (storedVersion < FORMAT_VERSION) {
      await transaction.executeScript(
        `${MIGRATIONS.slice(storedVersion).join('')} PRAGMA user_version = ${FORMAT_VERSION};`,
      );
    }
  });
}
