/** Devices with the app's own scheduling, against the real server. */
import {sumAmounts} from '@tallygoose/core';
import {expect, it, onTestFinished, vi} from 'vitest';
import {createLedger} from '../../src/services/ledgers';
import {
  leaveLedger,
  listInvites,
  previewInvite,
} from '../../src/services/sharing';
import {syncRecords} from '../../src/services/sync/syncRecords';
import {
  addComment,
  addExpense,
  addReceipt,
  EMPTY_BACKLOG,
  getBacklog,
  getReceiptBytes,
  listRecords,
} from '../support/deviceRecords';
import {saveTestExpenses} from '../support/testContext';
import {createSharedLedger, createSignedInDevice} from '../support/testDevice';
import {CrashError} from '../support/testProcess';
import {shareRealServer} from './support/realServer';

const server = shareRealServer();

/** The timeout is shorter than a long poll, so only a live update passes. */
const waitUntil = assertion =>
  vi.waitFor(assertion, {timeout: 20_000, interval: 10});

async function startLiveDevices() {
  const fixture = await createSharedLedger(server, 'editor', {
    isAutomatic: true,
  });
  onTestFinished(() =>
    Promise.all([fixture.owner.stopApp(), fixture.member.stopApp()]),
  );
  return fixture;
}

it('delivers an offline expense with its receipt after reconnecting, and the reply to it', async () => {
  const {owner, member, ledgerId} = await startLiveDevices();
  owner.platform.network.setConnected(false);
  const expense = await addExpense(owner, ledgerId);
  const receipt = await addReceipt(owner, expense);
  await owner.restartApp();
  owner.platform.network.setConnected(true);
  await waitUntil(async () =>
    expect(await getBacklog(owner)).toEqual(EMPTY_BACKLOG),
  );
  await waitUntil(async () =>
    expect(await listRecords(member, 'expense')).toEqual([expense]),
  );
  expect(await member.context.api.downloadAttachment(receipt)).toEqual(
    getReceiptBytes(receipt),
  );

  const comment = await addComment(member, expense, '一路平安');
  await member.context.syncClient.checkOutbox();
  await waitUntil(async () =>
    expect(await listRecords(owner, 'comment')).toEqual([comment]),
  );
});

it("sends a member's last changes before they leave", async () => {
  const {owner, member, ledgerId} = await startLiveDevices();
  const expense = await addExpense(member, ledgerId);
  await leaveLedger(member.context, ledgerId);
  expect([await member.listLedgers(), await getBacklog(member)]).toEqual([
    [],
    EMPTY_BACKLOG,
  ]);
  await waitUntil(async () =>
    expect(await owner.listLedgers()).toMatchObject([{memberCount: 1}]),
  );
  expect(await listRecords(owner, 'expense')).toEqual([expense]);
});

it('rejects a malformed or unknown invite, and lists none for a ledger that has not synced yet', async () => {
  const {context} = await createSignedInDevice(server, 'Lin');
  await expect(previewInvite(context, 'hello')).rejects.toThrow(
    'sync.errors.inviteLinkInvalid',
  );
  await expect(previewInvite(context, 'a'.repeat(32))).rejects.toThrow(
    'sync.errors.inviteNotFound',
  );
  expect(
    await listInvites(context, await createLedger(context, 'Family')),
  ).toEqual([]);
});

it('resumes a first sync of 11,000 expenses that a crash interrupted, in both directions', async () => {
  const phone = await createSignedInDevice(server, 'Lin');
  const tablet = await createSignedInDevice(server, 'Lin');
  const ledgerId = await createLedger(phone.context, 'Family');
  const amounts = Array.from({length: 11_000}, (_, index) => ({
    amount: `${index + 1}.25`,
  }));
  const expenses = await saveTestExpenses(phone.context, ledgerId, amounts);
  const getCountAndTotal = records => [
    records.length,
    sumAmounts(records.map(({cnyAmount}) => cnyAmount)),
  ];

  for (const device of [phone, tablet]) {
    const scheduleCrash = ({completedCount}) =>
      completedCount >= 5_000 && device.process.scheduleCrash(14);
    await expect(
      syncRecords(device.context, {reportProgress: scheduleCrash}),
    ).rejects.toThrow(CrashError);
    await device.restartApp();
    const reportProgress = vi.fn();
    await syncRecords(device.context, {reportProgress});
    expect(reportProgress.mock.lastCall[0].totalCount).toBeLessThan(7_000);
    expect(getCountAndTotal(await listRecords(device, 'expense'))).toEqual(
      getCountAndTotal(expenses),
    );
  }
});

it("continues to sync after the server's database connections are terminated", async () => {
  const {owner, member, ledgerId} = await startLiveDevices();
  const expense = await addExpense(owner, ledgerId);
  await Promise.all([
    server.terminateConnections(),
    owner.context.syncClient.checkOutbox(),
  ]);
  await waitUntil(async () =>
    expect(await listRecords(member, 'expense')).toEqual([expense]),
  );
});
