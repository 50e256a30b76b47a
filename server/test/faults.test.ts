import {createTestExpense} from '@tallygoose/core/testing';
import {beforeEach, expect, it} from 'vitest';
import {
  executeMaintenanceSql,
  getDatabaseName,
} from '../../dev/server/postgres';
import {blockWrites} from './support/blockWrites';
import {shareTestServer} from './support/serverLifecycle';
import {addMember, changeRole, createLedger} from './support/testRecords';
import {waitUntil} from './support/waitUntil';

const server = shareTestServer();
let owner, ledgerId, expense;

const getHealthStatus = async () =>
  (await server.anonymous.sendRequest('GET', '/health')).status;
const waitForRecovery = () =>
  waitUntil(async () => (await getHealthStatus()) === 200);

beforeEach(async () => {
  owner = await server.signIn();
  ledgerId = (await createLedger(owner)).id;
  expense = createTestExpense({ledgerId, createdBy: owner.id});
});

it('returns 503 when connections are terminated during a push, and stores the retry once', async () => {
  const {waitForBlockedTransactions} = await blockWrites(server.databaseUrl);
  const failure = owner
    .pushChanges(ledgerId, expense)
    .catch(error => error.message);
  await waitForBlockedTransactions();
  await server.terminateConnections();
  expect(await failure).toMatch(/503.*service_unavailable/);

  await waitForRecovery();
  const page = await owner.pushChanges(ledgerId, expense);
  expect(page.records.slice(2)).toEqual([expense]);
});

it('returns 503, never 401, while the database refuses connections', async () => {
  const name = getDatabaseName(server.databaseUrl);
  const allowConnections = isAllowed =>
    executeMaintenanceSql(
      server.databaseUrl,
      `ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAllowed}`,
    );
  await allowConnections(false);
  await server.terminateConnections();
  const statuses = [
    await getHealthStatus(),
    (await owner.sendRequest('GET', '/account')).status,
  ];
  await allowConnections(true);

  expect(statuses).toEqual([503, 503]);
  await waitForRecovery();
  expect(await owner.pullRecords(ledgerId)).toHaveLength(2);
});

it('applies a demotion that commits while a push waits for the ledger lock', async () => {
  const editor = await server.signIn();
  await addMember(owner, ledgerId, editor);
  const {waitForBlockedTransactions, unblockWrites} = await blockWrites(
    server.databaseUrl,
  );
  const demotion = changeRole(owner, ledgerId, editor, 'viewer');
  await waitForBlockedTransactions(1);
  const push = editor.pushChanges(ledgerId, expense);
  await waitForBlockedTransactions(2);
  await unblockWrites();
  await demotion;
  expect(await push).toMatchObject({
    role: 'viewer',
    rejections: [{code: 'forbidden'}],
  });
});

it("rolls back after an unexpected SQL error, without disclosing or logging the row's content", async () => {
  const {cursor} = await owner.syncLedger(ledgerId);
  await server.database.queryRows(
    `ALTER TABLE records ADD CONSTRAINT injected_fault CHECK (id <> '${expense.id}')`,
  );

  await expect(owner.pushChanges(ledgerId, expense)).rejects.toThrow(
    '500 {"code":"internal_error","message":"internal error"}',
  );

  expect((await owner.syncLedger(ledgerId)).cursor).toBe(cursor);
  expect(server.logLines.join()).toContain('injected_fault');
  expect(server.logLines.join()).not.toContain(expense.id);
});
