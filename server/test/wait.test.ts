import {createTombstone} from '@tallygoose/core';
import {LONG_POLL_TIMEOUT_MS} from '@tallygoose/core/protocol';
import {createTestExpense} from '@tallygoose/core/testing';
import {afterEach, beforeEach, expect, it, vi} from 'vitest';
import {SyncService} from '../src/sync/sync.service';
import {WaitService} from '../src/sync/wait.service';
import {shareTestServer, startScopedServer} from './support/serverLifecycle';
import {createTestClient} from './support/testClient';
import {
  addMember,
  changeRole,
  createLedger,
  removeMember,
} from './support/testRecords';
import {startTestServer} from './support/testServer';
import {waitUntil} from './support/waitUntil';

const server = shareTestServer();
let owner, member, ledgerId, position, changeChecks;

const pushExpense = () =>
  owner.pushChanges(ledgerId, createTestExpense({ledgerId}));
const waitForIdleCheck = () =>
  waitUntil(() =>
    changeChecks.mock.settledResults.some(({value}) => value === false),
  );

/** Resolves once the server has found no changes and holds the request. */
async function startWaiting(client = member) {
  const result = client.waitForChanges(position);
  await waitForIdleCheck();
  return {result};
}

beforeEach(async () => {
  owner = await server.signIn();
  member = await server.signIn();
  ledgerId = (await createLedger(owner)).id;
  await addMember(owner, ledgerId, member);
  position = await member.syncLedger(ledgerId);
  changeChecks = vi.spyOn(SyncService.prototype, 'hasChanges');
});

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

const EVENTS = [
  ['a push', pushExpense],
  ['a role change', () => changeRole(owner, ledgerId, member, 'viewer')],
  ['a revocation', () => removeMember(owner, ledgerId, member)],
  [
    "the ledger's deletion",
    () =>
      owner.pushChanges(
        ledgerId,
        createTombstone('ledger', {ledgerId, id: ledgerId}),
      ),
  ],
  ['a ledger created on another device', () => createLedger(member)],
  [
    'a ledger joined on another device',
    async () => addMember(owner, (await createLedger(owner)).id, member),
  ],
];

it.each(EVENTS)(
  'reports %s during and before the wait',
  async (_name, causeEvent) => {
    const {result} = await startWaiting();
    await causeEvent();
    expect(await result).toBe(true);
    expect(await member.waitForChanges(position)).toBe(true);
  },
);

it('reports a push to another instance', async () => {
  const instance = await startScopedServer({
    environment: {DATABASE_URL: server.databaseUrl},
  });
  const {result} = await startWaiting(
    createTestClient(instance.url, member.sessionToken),
  );
  await pushExpense();
  expect(await result).toBe(true);
});

it("times out without disclosing a ledger's activity to a non-member", async () => {
  const nonMember = await server.signIn();
  position.cursor = null;
  vi.useFakeTimers({toFake: ['setInterval', 'clearInterval']});
  const {result} = await startWaiting(nonMember);
  changeChecks.mockClear();
  await pushExpense();
  await waitForIdleCheck();
  vi.advanceTimersByTime(LONG_POLL_TIMEOUT_MS);
  expect(await result).toBe(false);
});

it('ends pending long polls on shutdown', async () => {
  const instance = await startTestServer({
    environment: {DATABASE_URL: server.databaseUrl},
  });
  vi.useFakeTimers({toFake: ['setInterval']});
  const {result} = await startWaiting(
    createTestClient(instance.url, member.sessionToken),
  );
  await instance.stopServer();
  expect(await result).toBe(false);
});

it('ends the wait of a client that disconnects', async () => {
  const waits = vi.spyOn(WaitService.prototype, 'waitForChanges');
  vi.useFakeTimers({toFake: ['setInterval', 'clearInterval']});
  const controller = new AbortController();
  const response = fetch(`${server.url}/sync/wait`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${member.sessionToken}`,
      'content-type': 'application/json',
    },
    body: JSON.stringify({protocolVersion: 1, ledgers: [position]}),
    signal: controller.signal,
  });
  await waitForIdleCheck();
  controller.abort();
  await expect(response).rejects.toThrow('aborted');
  expect(await waits.mock.results[0].value).toMatchObject({hasChanges: false});
});

it('reports a change whose notification was lost, once the listener reconnects', async () => {
  const {result} = await startWaiting();
  await server.database.queryRows(
    'UPDATE ledgers SET version = version + 1 WHERE id = $1',
    [ledgerId],
  );
  await server.terminateConnections();
  expect(await result).toBe(true);
});
