import {v4 as createUuid} from 'uuid';
import {createDatabase, type Database} from '../database/database';
import {migrateDatabase} from '../database/migrations';
import {
  capTimestamps,
  findProfile,
  insertProfile,
  replaceUserId,
} from '../database/profileRepository';
import {discardAllTombstones} from '../database/tombstoneRepository';
import type {PlatformServices} from '../platform';
import {createServerClock, type ServerClock} from './sync/serverClock';

/** One user's data on this device. */
export interface Profile extends ServerClock {
  database: Database;
  /** Names the database file and the attachment directory. */
  storageId: string;
  /** Generated on the device until the user turns on sync, and the account's id from then on. */
  userId: string;
}

/**
 * Exclusive locking lets the write-ahead log work without shared memory, and must precede any pragma that reads the file.
 * FULL makes a commit survive a power loss. Large pages and a cache of 24 MB halve a first sync's writing time.
 */
const CONNECTION_PRAGMAS = `
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA page_size = 16384;
  PRAGMA cache_size = -24000;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA temp_store = MEMORY;`;

const getFileName = (storageId: string) => `${storageId}.db`;

export async function openProfile(
  {sqlite, clock}: Pick<PlatformServices, 'sqlite' | 'clock'>,
  storageId: string,
): Promise<Profile> {
  const driver = await sqlite.openDatabase(getFileName(storageId));
  const database = createDatabase(driver);
  try {
    await driver.executeScript(CONNECTION_PRAGMAS);
    await migrateDatabase(database);
    const {userId, serverOffsetMs} = await database.runTransaction(
      async transaction =>
        (await findProfile(transaction)) ??
        insertProfile(transaction, createUuid()),
    );
    return {
      database,
      storageId,
      userId,
      ...createServerClock(clock, database, serverOffsetMs),
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** Makes `accountId` the author and owner of everything in a profile that has never synced. */
export async function assignProfile(
  profile: Profile,
  accountId: string,
): Promise<Profile> {
  if (profile.userId !== accountId) {
    await profile.database.runTransaction(async transaction => {
      await discardAllTombstones(transaction);
      await replaceUserId(transaction, profile.userId, accountId);
      // Until now the clock was uncorrected, and a timestamp in the future would override other members' edits.
      await capTimestamps(transaction, profile.getTimestamp());
    });
  }
  return {...profile, userId: accountId};
}

/** The profile must be closed. Idempotent. */
export async function deleteProfile(
  {sqlite, fileStorage}: Pick<PlatformServices, 'sqlite' | 'fileStorage'>,
  storageId: string,
): Promise<void> {
  await fileStorage.deleteDirectory(storageId);
  // deleteDatabase rejects for a missing file, and leaves the write-ahead log of a crash, which closing removes.
  const driver = await sqlite.openDatabase(getFileName(storageId));
  await driver.executeScript(CONNECTION_PRAGMAS).finally(() => driver.close());
  await sqlite.deleteDatabase(getFileName(storageId));
}
