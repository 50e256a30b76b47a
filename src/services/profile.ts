import {v4 as createUuid} from 'uuid';
import {createDatabase, type Database} from '../database/database';
import {migrateDatabase} from '../database/migrations';
import {findUserId, insertProfile} from '../database/profileRepository';
import type {PlatformServices} from '../platform';

/** One user's data on this device. */
export interface Profile {
  database: Database;
  /** Names the database file and the attachment directory. */
  storageId: string;
  /** Generated on the device until the user signs in. */
  userId: string;
  /** The time to stamp on a write, in milliseconds since the Unix epoch. */
  getTimestamp(): number;
}

/** Exclusive locking lets the write-ahead log work without shared memory. FULL makes a commit survive a power loss. */
const CONNECTION_PRAGMAS = `
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA temp_store = MEMORY;`;

export async function openProfile(
  {sqlite, clock}: Pick<PlatformServices, 'sqlite' | 'clock'>,
  storageId: string,
): Promise<Profile> {
  const driver = await sqlite.openDatabase(`${storageId}.db`);
  await driver.executeScript(CONNECTION_PRAGMAS);
  const database = createDatabase(driver);
  await migrateDatabase(database);
  const userId = await database.runTransaction(async transaction => {
    const storedUserId = await findUserId(transaction);
    if (storedUserId) {
      return storedUserId;
    }
    const localUserId = createUuid();
    await insertProfile(transaction, localUserId);
    return localUserId;
  });
  return {database, storageId, userId, getTimestamp: () => clock.getTime()};
}
