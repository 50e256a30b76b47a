import {createFakeServer} from '../../../test/fakeApi/fakeServer';
import {
  addExpense,
  addReceipt,
  EMPTY_BACKLOG,
  getBacklog,
  getReceiptBytes,
  listRecords,
  listUnsentChanges,
} from '../../../test/support/deviceRecords';
import {
  createSharedLedger,
  createSignedInDevice,
  shareLedger,
  syncDevices,
} from '../../../test/support/testDevice';
import {deleteExpense, updateExpense} from '../expenses';
import {createLedger, deleteLedger} from '../ledgers';
import {changeRole, leaveLedger, revokeAccess} from '../sharing';
import {uploadNextFile} from './uploads';

let server, owner, member, ledgerId, memberKey, expense, backup;

/** Returns the expenses that a new device of the owner receives. */
async function listServerExpenses() {
  const tablet = await createSignedInDevice(server, 'Lin');
  await tablet.syncRecords();
  return listRecords(tablet, 'expense');
}

beforeEach(async () => {
  server = createFakeServer();
  ({owner, member, ledgerId, memberKey} = await createSharedLedger(server));
  expense = await addExpense(owner, ledgerId);
  await syncDevices(owner, member);
  backup = await server.createBackup();
});

it("restores a member's expense with its author, and a deletion, from the owner's device", async () => {
  const memberExpense = await addExpense(member, ledgerId);
  await deleteExpense(member.context, expense);
  await syncDevices(member, owner);
  await server.restoreBackup(backup);
  await owner.syncAll();
  expect(await listServerExpenses()).toEqual([memberExpense]);
});

it('uploads again only the files that the backup lacks, even if no sync followed their upload', async () => {
  await addReceipt(owner, expense);
  await owner.syncAll();
  const lostReceipt = await addReceipt(owner, expense);
  await owner.syncRecords();
  backup = await server.createBackup();
  await uploadNextFile(owner.context);
  await server.restoreBackup(backup);

  server.requests.length = 0;
  owner.platform.clock.time += 10 * 60_000;
  await owner.syncAll();
  await server.restoreBackup(backup);
  await owner.syncAll();
  const uploads = server.requests.filter(
    ({method}) => method === 'uploadAttachment',
  );
  expect(uploads.map(({args}) => args[0].id)).toEqual([
    lostReceipt.id,
    lostReceipt.id,
  ]);
  expect(await owner.context.api.downloadAttachment(lostReceipt)).toEqual(
    getReceiptBytes(lostReceipt),
  );
});

it.each([
  ['a revocation', () => revokeAccess(owner.context, memberKey)],
  ['the deletion of the ledger', () => deleteLedger(owner.context, ledgerId)],
])('repeats %s', async (_, endAccess) => {
  await endAccess();
  await owner.syncAll();
  await server.restoreBackup(backup);
  await syncDevices(owner, member);
  expect(await member.listLedgers()).toEqual([]);
});

it("lists what only a viewer's device has, until the owner's device restores it", async () => {
  await changeRole(owner.context, {...memberKey, role: 'viewer'});
  backup = await server.createBackup();
  const lostExpense = await addExpense(owner, ledgerId);
  await addReceipt(owner, lostExpense);
  await syncDevices(owner, member);
  await server.restoreBackup(backup);

  await member.syncAll();
  expect(await listUnsentChanges(member)).toMatchObject([
    {reason: 'restored', expense: lostExpense},
  ]);
  await syncDevices(owner, member);
  expect(await listRecords(member, 'expense')).toHaveLength(2);
  expect(await getBacklog(member)).toEqual(EMPTY_BACKLOG);
});

it("leaves a revoked member their own lost edit, and none of the others' expenses", async () => {
  await addExpense(owner, ledgerId);
  await updateExpense(member.context, {...expense, changes: {note: 'Late'}});
  await syncDevices(owner, member);
  await server.restoreBackup(backup);
  await revokeAccess(owner.context, memberKey);
  await member.syncAll();
  expect(await listUnsentChanges(member)).toMatchObject([
    {reason: 'revoked', expense: {note: 'Late'}},
  ]);
});

describe('a ledger that the backup lacks', () => {
  let newLedgerId, memberExpense;

  beforeEach(async () => {
    newLedgerId = await createLedger(owner.context, 'Trip');
    await shareLedger(owner, member, newLedgerId, 'editor');
    memberExpense = await addExpense(member, newLedgerId);
    await member.syncAll();
    await server.restoreBackup(backup);
    await member.syncAll();
  });

  it("stays on the member's device, and syncs again after the owner's has re-created it", async () => {
    expect(await member.listLedgers()).toHaveLength(2);
    expect(await getBacklog(member)).toMatchObject({
      ledgerProblems: [{ledgerId: newLedgerId, problem: 'unavailable'}],
    });
    await syncDevices(owner, member);
    expect(await listServerExpenses()).toContainEqual(memberExpense);
    expect(await getBacklog(member)).toEqual(EMPTY_BACKLOG);
  });

  it('can be left', async () => {
    await leaveLedger(member.context, newLedgerId);
    expect(await member.listLedgers()).toHaveLength(1);
    expect(await listUnsentChanges(member)).toMatchObject([
      {expense: memberExpense},
    ]);
  });
});
