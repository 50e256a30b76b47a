import {createFakeServer} from '../../../test/fakeApi/fakeServer';
import {
  addExpense,
  listRecords,
  listUnsentChanges,
} from '../../../test/support/deviceRecords';
import {
  createSharedLedger,
  syncDevices,
} from '../../../test/support/testDevice';
import {readThreadPage} from '../../database/threadRepository';
import {createLedger, deleteLedger} from '../ledgers';
import {saveCommentDraft} from '../reactions';
import {leaveLedger, revokeAccess} from '../sharing';
import {saveUnsentChanges} from '../unsentChanges';

const COMMENT_TEXT = 'Was the tip 20 SAR?';

let owner, member, ledgerId, memberKey, expense;

const typeComment = ({id}, body) =>
  saveCommentDraft(member.context, {ledgerId, id, parentId: null, body});

const revokeMember = () => revokeAccess(owner.context, memberKey);

beforeEach(async () => {
  ({owner, member, ledgerId, memberKey} = await createSharedLedger(
    createFakeServer(),
    'editor',
  ));
  expense = await addExpense(owner, ledgerId, {
    merchant: 'Careem',
    category: 'transport',
  });
  await syncDevices(owner, member);
});

it.each([
  ['access is revoked', 'revoked', revokeMember],
  ['the member leaves', 'revoked', () => leaveLedger(member.context, ledgerId)],
  [
    'the ledger is deleted',
    'ledger_deleted',
    () => deleteLedger(owner.context, ledgerId),
  ],
])('lists a comment draft when %s', async (_event, reason, endAccess) => {
  await typeComment(expense, COMMENT_TEXT);
  await endAccess();
  await syncDevices(owner, member);
  expect(await listRecords(member, 'expense')).toEqual([]);
  expect(await listUnsentChanges(member)).toMatchObject([
    {
      reason,
      ledgerName: 'Family',
      expense: {
        text: COMMENT_TEXT,
        commentedExpense: {merchant: 'Careem', category: 'transport'},
      },
    },
  ]);
});

it('does not list a blank comment draft', async () => {
  await typeComment(expense, ' \n');
  await revokeMember();
  await syncDevices(member);
  expect(await listUnsentChanges(member)).toEqual([]);
});

it('lists both an unsent expense and its comment draft', async () => {
  await typeComment(await addExpense(member, ledgerId), COMMENT_TEXT);
  await revokeMember();
  await syncDevices(member);
  const changes = await listUnsentChanges(member);
  expect(changes.map(change => change.expense.type).sort()).toEqual([
    'expense',
    'text',
  ]);
});

it('saves a comment draft as a message, without parsing its amount or posting it', async () => {
  await typeComment(expense, COMMENT_TEXT);
  await revokeMember();
  await syncDevices(member);
  const {context} = member;
  const targetLedgerId = await createLedger(context, 'Mine');

  expect(
    await saveUnsentChanges(context, {selection: 'all', targetLedgerId}),
  ).toEqual({hasDrafts: false, hasComments: true});
  const {items} = await readThreadPage(context.database, targetLedgerId, null);
  expect(items).toMatchObject([{text: COMMENT_TEXT}]);
  expect(await listRecords(member, 'comment')).toEqual([]);
  expect(await listUnsentChanges(member)).toEqual([]);
});
