import {ApiError, LONG_POLL_TIMEOUT_MS} from '@tallygoose/core/protocol';
import {createFakeServer} from '../../../test/fakeApi/fakeServer';
import {
  addExpense,
  addReceipt,
  EMPTY_BACKLOG,
  getBacklog,
  listRecords,
} from '../../../test/support/deviceRecords';
import {createSharedLedger} from '../../../test/support/testDevice';
import {signIn} from '../account/accounts';
import {TransportError} from '../api/errors';

const MINUTE_MS = 60_000;

let server, owner, member, ledgerId;

const advanceTime = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs);

const countRequests = name =>
  server.requests.filter(({method}) => method === name).length;

async function writeExpense() {
  const expense = await addExpense(owner, ledgerId);
  await owner.context.syncClient.checkOutbox();
  await advanceTime();
  return expense;
}

beforeEach(async () => {
  jest.useFakeTimers();
  server = createFakeServer();
  ({owner, member, ledgerId} = await createSharedLedger(server, 'editor', {
    isAutomatic: true,
  }));
  await advanceTime(1_000);
  server.requests.length = 0;
});

afterEach(async () => {
  await Promise.all([owner.stopApp(), member.stopApp()]);
  expect(jest.getTimerCount()).toBe(0);
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('delivers consecutive writes to the other device without waiting for a timer', async () => {
  await writeExpense();
  await writeExpense();
  expect(await listRecords(member, 'expense')).toHaveLength(2);
  expect(owner.status).toEqual({
    isSyncing: false,
    progress: null,
    problem: null,
    lastSyncedAt: '2027-01-07T06:30:00.000Z',
  });
});

it('sends an offline expense and its receipt after a restart, as soon as the device reconnects', async () => {
  owner.platform.network.setConnected(false);
  await addReceipt(owner, await writeExpense());
  await owner.restartApp();
  await advanceTime(10 * MINUTE_MS);
  expect(owner.status).toMatchObject({isSyncing: false, problem: 'offline'});

  owner.platform.network.setConnected(true);
  await advanceTime();
  expect(await listRecords(member, 'attachment')).toHaveLength(1);
  expect(await getBacklog(owner)).toEqual(EMPTY_BACKLOG);
});

it('keeps one sync in flight, and sends the writes made meanwhile together', async () => {
  await member.stopApp();
  server.setFault({method: 'syncLedgers', delayMs: 5_000});
  for (let count = 0; count < 3; count++) {
    await writeExpense();
  }
  expect(countRequests('syncLedgers')).toBe(1);
  await advanceTime(10_000);
  expect(await getBacklog(owner)).toEqual(EMPTY_BACKLOG);
});

it('sends records while a file is uploading', async () => {
  server.setFault({method: 'uploadAttachment', delayMs: MINUTE_MS});
  await addReceipt(owner, await addExpense(owner, ledgerId));
  await writeExpense();
  await writeExpense();
  expect(countRequests('uploadAttachment')).toBe(1);
  expect(await listRecords(member, 'expense')).toHaveLength(3);
});

it.each([
  ['unreachable', new ApiError('rate_limited', 'too many requests')],
  ['unreachable', new TransportError('unreachable', 'timeout')],
  [
    'needs_update',
    new ApiError('upgrade_required', 'protocolVersion is too old'),
  ],
])('reports %s, backs off, and recovers after %s', async (problem, error) => {
  await member.stopApp();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  server.setFault({error});
  await writeExpense();
  await advanceTime((1 + 2 + 4 + 8 + 16 + 32 + 60) * 1_000);
  expect(countRequests('syncLedgers')).toBe(8);
  expect(owner.status.problem).toBe(problem);

  server.setFault();
  await advanceTime(MINUTE_MS);
  expect(owner.status.problem).toBeNull();
  expect(await getBacklog(owner)).toEqual(EMPTY_BACKLOG);
});

it('ends the long backoff of an upload when an outage ends', async () => {
  const error = new TransportError('unreachable', 'timeout');
  server.setFault({method: 'uploadAttachment', error});
  await addReceipt(owner, await addExpense(owner, ledgerId));
  await writeExpense();
  server.setFault({error});
  await advanceTime(MINUTE_MS);
  expect(await getBacklog(owner)).toMatchObject({uploadCount: 1});
  server.setFault();
  await advanceTime(MINUTE_MS);
  expect(await getBacklog(owner)).toEqual(EMPTY_BACKLOG);
});

it('retries an upload over the quota on syncNow, but not on an automatic sync', async () => {
  const error = new ApiError('storage_limit', 'quota exceeded');
  server.setFault({method: 'uploadAttachment', error});
  await addReceipt(owner, await addExpense(owner, ledgerId));
  await writeExpense();
  server.setFault();
  await writeExpense();
  expect(await getBacklog(owner)).toMatchObject({uploadCount: 1});

  await Promise.all([owner.context.syncClient.syncNow(), advanceTime()]);
  expect(await getBacklog(owner)).toEqual(EMPTY_BACKLOG);
});

it('only renews the long poll while idle, and makes no request in the background', async () => {
  await owner.stopApp();
  await advanceTime(2 * LONG_POLL_TIMEOUT_MS);
  expect(server.requests.map(({method}) => method)).toEqual([
    'waitForChanges',
    'waitForChanges',
  ]);

  member.context.syncClient.setForeground(false);
  await advanceTime();
  server.requests.length = 0;
  await advanceTime(10 * MINUTE_MS);
  expect(server.requests).toEqual([]);

  await owner.startApp();
  await writeExpense();
  member.context.syncClient.setForeground(true);
  await advanceTime();
  expect(await listRecords(member, 'expense')).toHaveLength(1);
});

it('syncs periodically, and reports no problem, when long polls fail with status 504', async () => {
  server.setFault({
    method: 'waitForChanges',
    error: new TransportError('unreachable', 'status 504'),
  });
  await advanceTime(10 * MINUTE_MS);
  await writeExpense();
  await advanceTime(MINUTE_MS);
  expect(await listRecords(member, 'expense')).toHaveLength(1);
  expect(member.status.problem).toBeNull();
});

it.each([true, false])(
  'limits its request rate when long polls return hasChanges %s immediately without a change',
  async hasChanges => {
    const waitForChanges = jest
      .spyOn(member.context.api, 'waitForChanges')
      .mockImplementation(
        () =>
          new Promise(resolve =>
            setTimeout(resolve, 10, {
              hasChanges,
              serverTime: member.context.getTimestamp(),
            }),
          ),
      );
    member.context.syncClient.requestSync();
    await advanceTime(10_000);
    expect(waitForChanges).toHaveBeenCalled();
    expect(waitForChanges.mock.calls.length).toBeLessThanOrEqual(12);
    waitForChanges.mockRestore();
    await advanceTime(1_000);
  },
);

it('renews an expired session silently', async () => {
  server.expireSessions();
  await writeExpense();
  await advanceTime(LONG_POLL_TIMEOUT_MS);
  expect(await listRecords(member, 'expense')).toHaveLength(1);
  expect(countRequests('createSession')).toBe(2);
});

it.each([
  ['gives no token silently', {isSilent: false}],
  ['now has another account', {subject: 'Mum'}],
])(
  'keeps all data and sends no request until the next sign-in when the provider %s',
  async (_, changes) => {
    await member.stopApp();
    Object.assign(owner.platform.identity, changes);
    server.expireSessions();
    await writeExpense();
    server.requests.length = 0;
    await advanceTime(10 * MINUTE_MS);
    expect(server.requests).toEqual([]);
    expect(owner.status.problem).toBe('needs_sign_in');
    expect(owner.context.accountManager.getState()).toMatchObject({
      needsSignIn: true,
      isSyncEnabled: true,
    });

    owner.platform.identity.subject = 'Lin';
    await signIn(owner.context, 'sync');
    await advanceTime();
    expect(await getBacklog(owner)).toEqual(EMPTY_BACKLOG);
    expect(owner.context.accountManager.getState()).toMatchObject({
      needsSignIn: false,
      profileGeneration: 0,
    });
  },
);

it('reports a failed write to storage, and receives the page again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const setReadOnly = isReadOnly =>
    member.context.database.runTransaction(transaction =>
      transaction.executeScript(`PRAGMA query_only = ${isReadOnly}`),
    );
  await setReadOnly(true);
  await writeExpense();
  expect(member.status.problem).toBe('storage_failed');
  await setReadOnly(false);
  await advanceTime(1_000);
  expect(await listRecords(member, 'expense')).toHaveLength(1);
});
