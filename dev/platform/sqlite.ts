import {expoSqliteProvider} from '../../src/platform/expoSqlite';
import {
  DatabaseInUseError,
  type SqliteProvider,
} from '../../src/platform/sqlite';

/** Long enough for the previous page of a reloaded tab to release its lock. */
const LOCK_TIMEOUT_MS = 2_000;

let startup: Promise<boolean> | undefined;

/** A granted lock is held until the page closes. */
function requestLock(options: LockOptions): Promise<boolean> {
  return new Promise(resolve => {
    navigator.locks
      .request('sqlite', options, lock => {
        resolve(lock !== null);
        return lock && new Promise(() => {});
      })
      .catch(() => resolve(false));
  });
}

/** Only one tab of an origin can open SQLite's files. The first request has no timeout, which a slow start could exceed. */
const acquireLock = async () =>
  (await requestLock({ifAvailable: true})) ||
  requestLock({signal: AbortSignal.timeout(LOCK_TIMEOUT_MS)});

/** Starts SQLite's worker, which a phone does not need. Resolves with false if another tab has the lock. */
export function startSqlite(): Promise<boolean> {
  startup ??= acquireLock().then(async hasLock => {
    if (hasLock) {
      await (await expoSqliteProvider.openDatabase(':memory:')).close();
    }
    return hasLock;
  });
  return startup;
}

export const sqlite: SqliteProvider = {
  ...expoSqliteProvider,
  async openDatabase(fileName) {
    if (!(await startSqlite())) {
      startup = undefined;
      throw new DatabaseInUseError(fileName);
    }
    return expoSqliteProvider.openDatabase(fileName);
  },
};
