/** Starts the real server in this process, on a temporary database, with the stand-ins of dev/server. */
import {randomUUID} from 'node:crypto';
import type {
  NonceResponse,
  SessionRequest,
  SessionResponse,
} from '@tallygoose/core/protocol';
import {createCertificateChain} from '../../../dev/server/certificateChain';
import {createFakeIntegrations} from '../../../dev/server/fakeIntegrations';
import {createTemporaryDatabase} from '../../../dev/server/temporaryDatabase';
import {type Clock, systemClock} from '../../src/clock';
import {parseConfig} from '../../src/config';
import {createApp} from '../../src/createApp';
import {Database} from '../../src/database/database';
import type {Integrations} from '../../src/integrations';
import {createLogger} from '../../src/logger';
import {
  createBackup,
  type DatabaseBackup,
  restoreBackup,
} from './databaseBackup';
import {terminateConnections} from './terminateConnections';
import {createTestClient} from './testClient';

export interface TestServerOptions {
  clock?: Clock;
  /** Configuration variables. With `DATABASE_URL`, the server uses that database and does not drop it. */
  environment?: Record<string, string>;
  /** Replaces stand-ins. */
  integrations?: Partial<Integrations>;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['signIn']>>;

function disableSynchronousCommit(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  url.searchParams.set('options', '-c synchronous_commit=off');
  return url.href;
}

export async function startTestServer({
  clock = systemClock,
  environment = {},
  integrations,
}: TestServerOptions = {}) {
  const temporaryDatabase = environment.DATABASE_URL
    ? undefined
    : await createTemporaryDatabase();
  const config = parseConfig({
    DATABASE_URL:
      temporaryDatabase && disableSynchronousCommit(temporaryDatabase.url),
    DATABASE_POOL_SIZE: '4',
    PUBLIC_URL: 'https://tallygoose.test',
    REQUESTS_PER_MINUTE: '1000000',
    ...environment,
  });
  const fakes = await createFakeIntegrations(
    clock,
    await createCertificateChain(),
  );
  const logLines: string[] = [];
  const app = await createApp({
    config,
    integrations: {...fakes, ...integrations},
    clock,
    logger: createLogger(config.LOG_LEVEL, {
      write: line => logLines.push(line),
    }),
  });
  await app.listen(0, '127.0.0.1');
  const url = await app.getUrl();
  const database = app.get(Database);
  const anonymous = createTestClient(url);
  const {signIdentityToken} = fakes.identityProviders.google;
  const createNonce = async () =>
    (await anonymous.requestBody<NonceResponse>('POST', '/auth/nonce')).nonce;

  return {
    url,
    databaseUrl: config.DATABASE_URL,
    database,
    fakes,
    logLines,
    anonymous,
    createNonce,
    /** Signs a token that this server accepts from either provider. `claims` needs `sub` and `nonce`. */
    signIdentityToken,

    /** Signs in a new user, or another device of the user with the same `subject`. */
    async signIn(
      name = 'Wei',
      subject: string = randomUUID(),
      overrides?: Partial<SessionRequest>,
    ) {
      const identityToken = await signIdentityToken({
        sub: subject,
        name,
        nonce: await createNonce(),
      });
      const session = await anonymous.requestBody<SessionResponse>(
        'POST',
        '/auth/session',
        {provider: 'google', identityToken, ...overrides},
      );
      return {
        ...createTestClient(url, session.sessionToken),
        ...session,
        id: session.account.id,
        subject,
      };
    },

    createBackup: () => createBackup(database),
    restoreBackup: (backup: DatabaseBackup) => restoreBackup(database, backup),
    terminateConnections: () => terminateConnections(config.DATABASE_URL),

    async stopServer() {
      await app.close();
      await temporaryDatabase?.dropDatabase();
    },
  };
}
