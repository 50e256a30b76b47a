import {afterAll, beforeAll, onTestFinished} from 'vitest';
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from './testServer';

/** Shares one server among the tests of a file. The returned object is filled in before the first test. */
export function shareTestServer(options?: TestServerOptions): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterAll(() => server.stopServer?.());
  return server;
}

/** Starts a server that stops when the current test ends. */
export async function startScopedServer(
  options?: TestServerOptions,
): Promise<TestServer> {
  const server = await startTestServer(options);
  onTestFinished(server.stopServer);
  return server;
}
