/** In-memory platform services. A test passes the others that it needs as overrides. */
import {createEmitter} from '../../src/utils/emitter';
import {createImportServices} from './importServices';
import {createSqlJsProvider} from './sqlJsProvider';

/** Starts at 09:30 on 7 January 2027 in Riyadh, and moves only when a test assigns its fields. */
function createTestClock() {
  const clock = {
    time: Date.parse('2027-01-07T09:30:00+03:00'),
    timeZone: 'Asia/Riyadh',
    utcOffsetMinutes: 180,
    getTime: () => clock.time,
    getTimeZone: () => clock.timeZone,
    getUtcOffsetMinutes: () => clock.utcOffsetMinutes,
  };
  return clock;
}

function createTestNetwork() {
  const connectionChanges = createEmitter<boolean>();
  let isConnected = true;
  return {
    isConnected: () => isConnected,
    subscribe: connectionChanges.subscribe,
    setConnected(value: boolean) {
      isConnected = value;
      connectionChanges.emit(value);
    },
  };
}

function createTestFileStorage() {
  const files = new Map<string, Uint8Array>();
  const listFiles = async (directory: string) =>
    [...files.keys()].filter(path => path.startsWith(`${directory}/`));
  return {
    files,
    listFiles,
    async writeFile(path: string, bytes: Uint8Array) {
      files.set(path, bytes);
    },
    async readFile(path: string) {
      const bytes = files.get(path);
      if (!bytes) {
        throw new Error(`File ${path} does not exist`);
      }
      return bytes;
    },
    hasFile: async (path: string) => files.has(path),
    getFileUri: async (path: string) => `memory:${path}`,
    async deleteDirectory(directory: string) {
      (await listFiles(directory)).forEach(path => files.delete(path));
    },
  };
}

/** Both storages keep their values in `items`. */
export function createItemStorages(items: Record<string, string | undefined>) {
  const getItem = async (key: string) => items[key] ?? null;
  async function setItem(key: string, value?: string) {
    items[key] = value;
  }
  return {
    keyValueStorage: {getItem, setItem},
    secureStorage: {
      getSecret: (key: string) => getItem(`secret:${key}`),
      setSecret: (key: string, value: string) =>
        setItem(`secret:${key}`, value),
      deleteSecret: (key: string) => setItem(`secret:${key}`),
    },
  };
}

export function createTestPlatform(overrides = {}) {
  const fileStorage = createTestFileStorage();
  return {
    apiUrl: 'http://127.0.0.1:0',
    languageTag: 'en-US',
    clock: createTestClock(),
    network: createTestNetwork(),
    fileStorage,
    ...createImportServices(fileStorage),
    // test/jestEnvironment.js defines the global.
    sqlite: createSqlJsProvider(Reflect.get(globalThis, 'SqlJs')),
    ...createItemStorages({}),
    ...overrides,
  };
}
