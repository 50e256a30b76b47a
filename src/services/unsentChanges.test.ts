import {LIMITS} from '@tallygoose/core';
import {createFakeServer} from '../../test/fakeApi/fakeServer';
import {
  addComment,
  addExpense,
  addReceipt,
  EMPTY_BACKLOG,
  getBacklog,
  getReceiptBytes,
  listRecords,
  listUnsentChanges,
} from '../../test/support/deviceRecords';
import {saveTestExpenses} from '../../test/support/testContext';
import {createSharedLedger, syncDevices} from '../../test/support/testDevice';
import {deleteUnusedFiles} from './attachments/attachmentFiles';
import {updateExpense} from './expenses';
import {createLedger} from './ledgers';
import {changeRole, revokeAccess} from './sharing';
import {
  discardUnsentChanges,
  readUnsentChanges,
  saveUnsentChanges,
} from './unsentChanges';

let owner, member, ledgerId, memberKey, expense;

const demoteMember = () =>
  changeRole(owner.context, {...memberKey, role: 'viewer'});

beforeEach(async () => {
  ({owner, member, ledgerId, memberKey} =
    await createSharedLedger(createFakeServer()));
  expense = await addExpense(owner, ledgerId);
  await syncDevices(owner, member);
});

describe('resolving', () => {
  let targetLedgerId, receipt, selection;

  beforeEach(async () => {
    targetLedgerId = await createLedger(member.context, 'Mine');
    selection = await addExpense(member, ledgerId, {
      amount: '10.00',
      rateToCny: '1.5',
    });
    receipt = await addReceipt(member, selection);
    await revokeAccess(owner.context, memberKey);
  });

  it('saves one copy after a double tap, with its saved rate and its receipt', async () => {
    await member.syncAll();
    await Promise.all(
      [1, 2].map(() =>
        saveUnsentChanges(member.context, {selection, targetLedgerId}),
      ),
    );
    await member.syncAll();
    expect(await listRecords(member, 'expense')).toMatchObject([
      {ledgerId: targetLedgerId, cnyAmount: '15.00'},
    ]);
    const [copiedReceipt] = await listRecords(member, 'attachment');
    expect(await member.context.api.downloadAttachment(copiedReceipt)).toEqual(
      getReceiptBytes(receipt),
    );
    expect(await getBacklog(member)).toEqual(EMPTY_BACKLOG);
  });

  it('keeps the change, and no copied file, when saving fails', async () => {
    await member.syncAll();
    await expect(
      saveUnsentChanges(member.context, {selection, targetLedgerId: ledgerId}),
    ).rejects.toThrow('errors.forbidden');
    expect(await listUnsentChanges(member)).toMatchObject([
      {attachments: [receipt]},
    ]);
    await deleteUnusedFiles(member.context);
    expect(member.platform.fileStorage.files.size).toBe(1);
  });

  it('ends with one copy and one file after a crash before any storage operation of the save', async () => {
    await member.syncAll();
    for (let count = 0; (await listUnsentChanges(member)).length > 0; count++) {
      member.process.scheduleCrash(count);
      await Promise.allSettled([
        saveUnsentChanges(member.context, {selection, targetLedgerId}),
      ]);
      await member.restartApp();
    }
    await deleteUnusedFiles(member.context);
    expect(await listRecords(member, 'expense')).toHaveLength(1);
    expect([...member.platform.fileStorage.files.values()]).toEqual([
      getReceiptBytes(receipt),
    ]);
  });

  it('reads by pages, discards one, and saves all the others', async () => {
    await saveTestExpenses(member.context, ledgerId, Array(60).fill({}));
    await member.syncAll();
    const firstPage = await readUnsentChanges(member.context, null);
    const secondPage = await readUnsentChanges(
      member.context,
      firstPage.nextCursor,
    );
    expect([
      firstPage.items.length,
      secondPage.items.length,
      secondPage.nextCursor,
    ]).toEqual([50, 11, null]);

    await discardUnsentChanges(member.context, selection);
    await saveUnsentChanges(member.context, {selection: 'all', targetLedgerId});
    expect(await listRecords(member, 'expense')).toHaveLength(60);
    expect(await listUnsentChanges(member)).toEqual([]);
  });
});

describe('saving to the ledger that still has the expense', () => {
  const saveToSameLedger = () =>
    saveUnsentChanges(member.context, {
      selection: 'all',
      targetLedgerId: ledgerId,
    });

  it("applies the edit and its receipts to that expense, and keeps another member's edit", async () => {
    const receipts = [await addReceipt(member, expense)];
    await addComment(member, expense, 'It was 99');
    await member.syncAll();
    receipts.push(await addReceipt(member, expense));
    await member.syncRecords();
    receipts.push(await addReceipt(member, expense));
    await updateExpense(member.context, {
      ...expense,
      changes: {amount: '99.00'},
    });
    await updateExpense(owner.context, {...expense, changes: {note: 'Late'}});
    await demoteMember();
    await member.syncAll();
    await changeRole(owner.context, {...memberKey, role: 'editor'});
    await member.syncAll();

    await saveToSameLedger();
    await syncDevices(member, owner);
    expect(await listRecords(owner, 'expense')).toMatchObject([
      {id: expense.id, amount: '99.00', note: 'Late'},
    ]);
    expect(await listRecords(owner, 'comment')).toHaveLength(1);
    const files = await Promise.all(
      (await listRecords(owner, 'attachment')).map(attachment =>
        owner.context.api.downloadAttachment(attachment),
      ),
    );
    expect(files.sort()).toEqual(receipts.map(getReceiptBytes).sort());
    expect(await getBacklog(member)).toEqual(EMPTY_BACKLOG);
  });

  it('keeps a receipt listed while the expense is at its attachment limit', async () => {
    for (let count = 0; count <= LIMITS.attachmentsPerExpense; count++) {
      await addReceipt(member, expense);
    }
    await member.syncAll();
    await expect(saveToSameLedger()).rejects.toThrow('attachment_limit');
    expect(await listRecords(member, 'expense')).toEqual([expense]);
    expect(await listUnsentChanges(member)).toMatchObject([
      {attachments: [{}]},
    ]);
  });
});
