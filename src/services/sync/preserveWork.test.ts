import {LIMITS} from '@tallygoose/core';
import {createFakeServer} from '../../../test/fakeApi/fakeServer';
import {
  addComment,
  addExpense,
  addReceipt,
  EMPTY_BACKLOG,
  getBacklog,
  listRecords,
  listUnsentChanges,
} from '../../../test/support/deviceRecords';
import {
  createSharedLedger,
  syncDevices,
} from '../../../test/support/testDevice';
import {deleteExpense, updateExpense} from '../expenses';
import {deleteLedger} from '../ledgers';
import {changeRole, revokeAccess} from '../sharing';

let owner, member, ledgerId, memberKey, expense;

const demoteMember = () =>
  changeRole(owner.context, {...memberKey, role: 'viewer'});

beforeEach(async () => {
  ({owner, member, ledgerId, memberKey} =
    await createSharedLedger(createFakeServer()));
  expense = await addExpense(owner, ledgerId);
  await syncDevices(owner, member);
});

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
    () => updateExpense(member.context, {...expense, changes: {note: 'Late'}}),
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
  expect(await listUnsentChanges(member)).toMatchObject([{reason: 'invalid'}]);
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
