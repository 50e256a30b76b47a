import initializeSqlJs from 'sql.js';
import {afterAll, beforeAll, beforeEach} from 'vitest';
import {startTestServer} from '../../../server/test/support/testServer';
import {createHttpApi} from '../../../src/services/api/httpApi';

/** Returns the real server, with the interface of the fake one. Its database is empty at the start of each test. */
export function shareRealServer(options?) {
  const server = {
    createApi: platform => createHttpApi({...platform, apiUrl: server.url}),
    clearDatabase: () => server.restoreBackup(emptyBackup),
  };
  let emptyBackup;
  beforeAll(async () => {
    // createTestPlatform reads the global, which the environment defines in Jest.
    globalThis.SqlJs = await initializeSqlJs();
    Object.assign(server, await startTestServer(options));
    emptyBackup = await server.createBackup();
  });
  beforeEach(server.clearDatabase);
  afterAll(() => server.stopServer?.());
  return server;
}
