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
import {deleteExpense, updateExpense} from './expenses';
import {createLedger, deleteLedger} from './ledgers';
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

describe('listing', () => {
  it('reverts the edit of a demoted member, lists it, and still sends their comment', async () => {
    await updateExpense(member.context, {
      ...expense,
      changes: {amount: '99.00'},
    });
    await addComment(member, expense, 'It was 99');
    await demoteMember();
    await syncDevices(member, owner);
    expect(await listRecords(member, 'expense')).toEqual([expense]);
    expect(await listUnsentChanges(member)).toMatchObject([
      {
        reason: 'forbidden',
        ledgerName: 'Family',
        expense: {amount: '99.00'},
        comments: ['It was 99'],
      },
    ]);
    expect(await listRecords(owner, 'comment')).toHaveLength(1);
  });

  it('restores an expense with its children when its deletion is rejected, and shows a notice', async () => {
    const children = [
      await addReceipt(owner, expense),
      await addComment(owner, expense, 'Taxi'),
    ];
    await syncDevices(owner, member);
    await deleteExpense(member.context, expense);
    await demoteMember();
    await member.syncAll();
    expect(await listRecords(member, 'expense')).toEqual([expense]);
    expect([
      ...(await listRecords(member, 'attachment')),
      ...(await listRecords(member, 'comment')),
    ]).toEqual(children);
    expect(await getBacklog(member)).toEqual(EMPTY_BACKLOG);
    expect(member.notices).toEqual([
      {key: 'sync.deletionReverted', values: {name: 'Family'}},
    ]);
  });

  it('shows no notice for a rejected deletion of an expense that the server never had', async () => {
    await deleteExpense(member.context, await addExpense(member, ledgerId));
    await demoteMember();
    await member.syncAll();
    expect(await listRecords(member, 'expense')).toEqual([expense]);
    expect(member.notices).toEqual([]);
  });

  it('lists a receipt whose record was accepted before the demotion', async () => {
    const receipt = await addReceipt(member, expense);
    await member.syncRecords();
    await demoteMember();
    await member.syncAll();
    expect(await listUnsentChanges(member)).toMatchObject([
      {reason: 'forbidden', attachments: [receipt]},
    ]);
  });

  it.each([
    ['revoked', 'revoked', () => revokeAccess(owner.context, memberKey)],
    ['ledger_deleted', 'deleted', () => deleteLedger(owner.context, ledgerId)],
  ])(
    'removes the ledger and keeps only unsent work, with reason %s',
    async (reason, cause, endAccess) => {
      const unsentExpense = await addExpense(member, ledgerId);
      const receipt = await addReceipt(member, unsentExpense);
      await endAccess();
      await syncDevices(owner, member);
      expect([
        await member.listLedgers(),
        await listRecords(member, 'expense'),
      ]).toEqual([[], []]);
      expect(await listUnsentChanges(member)).toMatchObject([
        {reason, expense: unsentExpense, attachments: [receipt]},
      ]);
      expect(member.notices).toEqual([
        {key: `sync.ledgerRemoved.${cause}`, values: {name: 'Family'}},
      ]);
    },
  );

  it('lists the unsent comment of a revoked member', async () => {
    await addComment(member, expense, 'Safe trip');
    await revokeAccess(owner.context, memberKey);
    await member.syncAll();
    expect(await listUnsentChanges(member)).toMatchObject([
      {comments: ['Safe trip']},
    ]);
  });

  it.each([
    [
      'an edit',
      () =>
        updateExpense(member.context, {...expense, changes: {note: 'Late'}}),
      {expense: {note: 'Late'}},
    ],
    ['a receipt', () => addReceipt(member, expense), {attachments: [{}]}],
    [
      'a receipt that only awaits its upload',
      () => addReceipt(member, expense).then(member.syncRecords),
      {attachments: [{}]},
    ],
  ])(
    'lists %s of an expense that another member deleted',
    async (_, writeChange, expectedChange) => {
      await writeChange();
      await deleteExpense(owner.context, expense);
      await syncDevices(owner, member);
      expect(await listRecords(member, 'expense')).toEqual([]);
      expect(await listUnsentChanges(member)).toMatchObject([
        {reason: 'expense_deleted', ...expectedChange},
      ]);
    },
  );

  it('lists an invalid expense and sends the others', async () => {
    await addExpense(member, ledgerId, {cnyAmount: '1.00'});
    await addExpense(member, ledgerId);
    await syncDevices(member, owner);
    expect(await listRecords(owner, 'expense')).toHaveLength(2);
    expect(await listUnsentChanges(member)).toMatchObject([
      {reason: 'invalid'},
    ]);
  });

  it('lists a receipt beyond the limit that another member reached first', async () => {
    for (let count = 0; count < LIMITS.attachmentsPerExpense; count++) {
      await addReceipt(owner, expense);
    }
    const receipt = await addReceipt(member, expense);
    await owner.syncRecords();
    await member.syncAll();
    expect(await listUnsentChanges(member)).toMatchObject([
      {reason: 'attachment_limit', attachments: [receipt]},
    ]);
  });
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
