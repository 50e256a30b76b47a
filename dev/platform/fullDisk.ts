/** While the dev panel's Full disk is on, every write to storage fails. Reading and deleting files still work. */
import type {PlatformServices} from '../../src/platform';
import type {SqlDriver} from '../../src/platform/sqlite';
import {getDevState} from '../devState';

function guardWrite<Arguments extends unknown[], Result>(
  write: (...args: Arguments) => Promise<Result>,
) {
  return (...args: Arguments) =>
    getDevState().isDiskFull
      ? Promise.reject(new Error('ENOSPC: no space left on device'))
      : write(...args);
}

/** SQLite itself rejects the writes. Each transaction begins with `executeScript`, which updates `query_only`. */
function guardDriver(driver: SqlDriver): SqlDriver {
  let isReadOnly = false;
  return {
    ...driver,
    async executeScript(script) {
      if (isReadOnly !== getDevState().isDiskFull) {
        isReadOnly = !isReadOnly;
        await driver.executeScript(`PRAGMA query_only = ${isReadOnly}`);
      }
      return driver.executeScript(script);
    },
  };
}

export function addFullDiskSwitch(
  services: PlatformServices,
): PlatformServices {
  const {fileStorage, keyValueStorage, secureStorage, shareSheet, sqlite} =
    services;
  return {
    ...services,
    fileStorage: {...fileStorage, writeFile: guardWrite(fileStorage.writeFile)},
    keyValueStorage: {
      ...keyValueStorage,
      setItem: guardWrite(keyValueStorage.setItem),
    },
    secureStorage: {
      ...secureStorage,
      setSecret: guardWrite(secureStorage.setSecret),
    },
    shareSheet: {...shareSheet, createFile: guardWrite(shareSheet.createFile)},
    sqlite: {
      ...sqlite,
      openDatabase: fileName => sqlite.openDatabase(fileName).then(guardDriver),
    },
  };
}
