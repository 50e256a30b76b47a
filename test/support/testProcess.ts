/** One run of the app over a device's storage. After a crash, every operation of the run fails and changes nothing. */
const STORAGE_SERVICES = ['fileStorage', 'keyValueStorage', 'secureStorage'];

export class CrashError extends Error {}

export function startTestProcess(devicePlatform) {
  const openDrivers = new Set();
  let remainingOperationCount = Infinity;

  const guardMethods = service =>
    Object.fromEntries(
      Object.keys(service).map(name => [
        name,
        async (...args) => {
          if (remainingOperationCount-- <= 0) {
            throw new CrashError(`process ended before ${name}`);
          }
          return service[name](...args);
        },
      ]),
    );

  const sqlite = guardMethods({
    ...devicePlatform.sqlite,
    async openDatabase(fileName) {
      const driver = await devicePlatform.sqlite.openDatabase(fileName);
      openDrivers.add(driver);
      return guardMethods({
        ...driver,
        close: () => openDrivers.delete(driver) && driver.close(),
      });
    },
  });

  return {
    platform: {
      ...devicePlatform,
      ...Object.fromEntries(
        STORAGE_SERVICES.map(name => [
          name,
          guardMethods(devicePlatform[name]),
        ]),
      ),
      sqlite,
    },
    /** Lets `operationCount` more storage operations succeed. */
    scheduleCrash(operationCount: number) {
      remainingOperationCount = operationCount;
    },
    hasCrashed: () => remainingOperationCount < 0,
    /** Rolls back an open transaction, as SQLite's recovery after a crash does. */
    async killProcess() {
      remainingOperationCount = -1;
      for (const driver of openDrivers) {
        await Promise.allSettled([driver.executeScript('ROLLBACK')]);
        await driver.close();
      }
      openDrivers.clear();
    },
  };
}
