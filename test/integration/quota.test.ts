import {expect, it} from 'vitest';
import {createLedger} from '../../src/services/ledgers';
import {addExpense, addReceipt, getBacklog} from '../support/deviceRecords';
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
