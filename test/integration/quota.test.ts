import {expect, it} from 'vitest';
import {createLedger} from '../../src/services/ledgers';
import {
  addComment,
  addExpense,
  addReceipt,
  getBacklog,
  listUnsentChanges,
} from '../support/deviceRecords';
import {createSignedInDevice} from '../support/testDevice';
import {shareRealServer} from './support/realServer';

const server = shareRealServer({
  environment: {ATTACHMENT_BYTES_PER_ACCOUNT: '50'},
});

it("tells the device the operator's quota, and keeps the receipt that exceeds it", async () => {
  const device = await createSignedInDevice(server, 'Lin');
  const ledgerId = await createLedger(device.context, 'Family');
  const expense = await addExpense(device, ledgerId);
  await addReceipt(device, expense);
  await addReceipt(device, expense);
  await device.syncAll();
  expect(await getBacklog(device)).toMatchObject({
    uploadCount: 1,
    ledgerProblems: [{ledgerId, problem: 'storage_limit', quotaBytes: 50}],
  });
});

it('lists the work that exceeds the quota of pushed bytes in Unsent changes', async () => {
  const device = await createSignedInDevice(server, 'Dad');
  const ledgerId = await createLedger(device.context, 'Family');
  await device.syncAll();
  await server.database.queryRows(
    'UPDATE memberships SET pushed_bytes = $2 WHERE ledger_id = $1',
    [ledgerId, 5 * 1024 ** 3],
  );
  const expense = await addExpense(device, ledgerId);
  const receipt = await addReceipt(device, expense);
  await addComment(device, expense, 'Taxi');
  await device.syncAll();
  expect(await listUnsentChanges(device)).toMatchObject([
    {reason: 'push_quota', expense, attachments: [receipt], comments: ['Taxi']},
  ]);
});
