import initializeSqlJs from 'sql.js';
import {beforeAll, beforeEach} from 'vitest';
import {shareTestServer} from '../../../server/test/support/serverLifecycle';
import {createTestClock} from '../../../server/test/support/testClock';
import {createHttpApi} from '../../../src/services/api/httpApi';

/** Returns the real server, with the interface of the fake one. Its database is empty at the start of each test. */
export function shareRealServer(options?) {
  const server = Object.assign(
    shareTestServer({clock: createTestClock(), ...options}),
    {
      createApi: platform => createHttpApi({...platform, apiUrl: server.url}),
      clearDatabase: () => server.restoreBackup(emptyBackup),
    },
  );
  let emptyBackup;
  beforeAll(async () => {
    // createTestPlatform reads the global, which the environment defines in Jest.
    globalThis.SqlJs = await initializeSqlJs();
    emptyBackup = await server.createBackup();
  });
  beforeEach(server.clearDatabase);
  return server;
}
