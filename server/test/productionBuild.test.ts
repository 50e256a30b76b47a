import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {createTestExpense} from '@tallygoose/core/testing';
import {build} from 'rolldown';
import {beforeAll, expect, it, onTestFinished} from 'vitest';
import buildConfig from '../rolldown.config';
import {blockWrites} from './support/blockWrites';
import {shareTestServer} from './support/serverLifecycle';
import {createSharedLedger} from './support/sharedLedger';
import {startStubServer} from './support/stubServer';
import {createTestClient} from './support/testClient';
import {createValidRequests} from './support/validRequests';
import {waitUntil} from './support/waitUntil';

// Shares its database with the production processes, which cannot sign a test user in.
const server = shareTestServer();
let outputFiles, ledger, requests;

beforeAll(async () => {
  outputFiles = (await build(buildConfig)).output;
  ledger = await createSharedLedger(server);
  requests = await createValidRequests(server, ledger);
});

function spawnServer(env) {
  const child = spawn(
    process.execPath,
    [path.join(buildConfig.cwd, 'dist/main.js')],
    {env},
  );
  const serverProcess = {
    child,
    output: '',
    exitCode: once(child, 'close').then(([code]) => code),
  };
  child.stdout.on('data', chunk => (serverProcess.output += chunk));
  onTestFinished(() => child.kill('SIGKILL'));
  return serverProcess;
}

async function startProductionServer(environment = {}) {
  const serverProcess = spawnServer({
    DATABASE_URL: server.databaseUrl,
    PGPASSWORD: process.env.PGPASSWORD,
    PUBLIC_URL: 'https://tallygoose.test',
    HOST: '127.0.0.1',
    PORT: '0',
    ...environment,
  });
  const findUrl = () =>
    serverProcess.output.match(/listening at (http:[^"]+)"/)?.[1];
  await waitUntil(findUrl);
  return {
    ...serverProcess,
    client: createTestClient(findUrl(), ledger.owner.sessionToken),
  };
}

async function getErrorCode(client, endpoint) {
  const request = requests.get(endpoint);
  return (await client.sendRequest(request.method, request.path, request.body))
    .body.code;
}

/** Sends `signal` to a server in the middle of a push. */
async function interruptPush(signal) {
  const {child, client, exitCode} = await startProductionServer();
  const expense = createTestExpense({
    ledgerId: ledger.ledgerId,
    createdBy: ledger.owner.id,
  });
  const {waitForBlockedTransactions, unblockWrites} = await blockWrites(
    server.databaseUrl,
  );
  const result = client.pushChanges(ledger.ledgerId, expense).catch(() => null);
  await waitForBlockedTransactions();
  child.kill(signal);
  await waitUntil(() =>
    client.requestBody('GET', '/health').then(
      () => false,
      () => true,
    ),
  );
  await unblockWrites();
  return {expense, result: await result, exitCode: await exitCode};
}

it('bundles nothing from dev/ or test/', () => {
  const sourcePaths = outputFiles
    .flatMap(({moduleIds = []}) => moduleIds)
    .map(id => path.relative(buildConfig.cwd, id));
  expect(sourcePaths).toContain(path.join('src', 'main.ts'));
  expect(sourcePaths).toContain(path.join('src', 'cli.ts'));
  expect(
    sourcePaths.filter(sourcePath => /\b(dev|test|testing)\b/.test(sourcePath)),
  ).toEqual([]);
});

it('exits with the names of the missing variables', async () => {
  const serverProcess = spawnServer({});
  expect(await serverProcess.exitCode).toBe(1);
  expect(serverProcess.output).toMatch(/DATABASE_URL.*PUBLIC_URL/);
});

it('disables every integration that is not configured', async () => {
  const {client} = await startProductionServer();
  expect(await client.requestBody('GET', '/health')).toEqual({status: 'ok'});
  for (const endpoint of [
    'POST /auth/session',
    'POST /purchases',
    'POST /app-store/notifications',
    'POST /ai/extract',
    'GET /.well-known/apple-app-site-association',
    'GET /.well-known/assetlinks.json',
  ]) {
    expect(await getErrorCode(client, endpoint)).toBe('not_configured');
  }
});

it('rejects the tokens and receipts of the stand-ins, and has no dev routes', async () => {
  const keyServer = await startStubServer(() => ({body: {keys: []}}));
  const {client} = await startProductionServer({
    APPLE_BUNDLE_ID: server.fakes.appStore.bundleId,
    APPLE_JWKS_URL: keyServer.url,
  });
  expect(await getErrorCode(client, 'POST /auth/session')).toBe(
    'invalid_identity_token',
  );
  expect(await getErrorCode(client, 'POST /purchases')).toBe('invalid_receipt');
  expect(
    (await client.sendRequest('POST', '/dev/identity-tokens', {})).status,
  ).toBe(404);
});

it('finishes a push on SIGTERM, then exits', async () => {
  const {expense, result, exitCode} = await interruptPush('SIGTERM');
  expect(result.records).toContainEqual(expense);
  expect(exitCode).toBe(0);
});

it('stores a push once when the server is killed during it and the device retries', async () => {
  const {cursor} = await ledger.owner.syncLedger(ledger.ledgerId);
  const {expense, result} = await interruptPush('SIGKILL');
  expect(result).toBeNull();
  const {records} = await ledger.owner.syncLedger(ledger.ledgerId, {
    cursor,
    changes: [expense],
  });
  expect(records).toEqual([expense]);
});
