import {expoSqliteProvider} from '../../src/platform/expoSqlite';
import {
  DatabaseInUseError,
  type SqliteProvider,
} from '../../src/platform/sqlite';

/** Long enough for the previous page of a reloaded tab to release its lock. */
const LOCK_TIMEOUT_MS = 2_000;

let startup: Promise<boolean> | undefined;

/** Only one tab of an origin can open SQLite's files. The lock is held until the page closes. */
function acquireLock(): Promise<boolean> {
  return new Promise(resolve => {
    navigator.locks
      .request('sqlite', {signal: AbortSignal.timeout(LOCK_TIMEOUT_MS)}, () => {
        resolve(true);
        return new Promise(() => {});
      })
      .catch(() => resolve(false));
  });
}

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
