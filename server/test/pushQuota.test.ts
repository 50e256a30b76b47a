import {createTombstone, updateRecord} from '@tallygoose/core';
import {createTestExpense} from '@tallygoose/core/testing';
import {beforeEach, expect, it} from 'vitest';
import {shareTestServer} from './support/serverLifecycle';
import {addMember, createLedger} from './support/testRecords';

const QUOTA_BYTES = 5 * 1024 ** 3;

const server = shareTestServer();
let owner, fullLedger, ledgerId, expense;

const createExpense = (user = owner) =>
  createTestExpense({ledgerId, createdBy: user.id, merchant: '海底捞'});

const listRejections = async (change, user = owner) =>
  (await user.pushChanges(ledgerId, change)).rejections;

/** Pushes `expense`, after which `remainingByteCount` bytes of the owner's quota remain. */
async function consumeQuota({remainingByteCount}) {
  const pushedByteCount = Buffer.byteLength(JSON.stringify([expense]));
  await server.database.queryRows(
    'UPDATE memberships SET pushed_bytes = $2 WHERE ledger_id = $1',
    [fullLedger.id, QUOTA_BYTES - pushedByteCount - remainingByteCount],
  );
  expect(await listRejections(expense)).toEqual([]);
}

beforeEach(async () => {
  owner = await server.signIn();
  fullLedger = await createLedger(owner);
  ledgerId = (await createLedger(owner)).id;
  expense = createExpense();
});

it('accepts a push while one byte is left, and does not count a retry', async () => {
  await consumeQuota({remainingByteCount: 1});
  await owner.pushChanges(ledgerId, expense);
  expect(await listRejections(createExpense())).toEqual([]);
});

it.each([
  ['a new record', () => createExpense()],
  ['an edit', () => updateRecord(expense, {note: 'Late'}, 0)],
  [
    'a tombstone without a record',
    () => createTombstone('expense', createExpense()),
  ],
])(
  'rejects %s at the quota, with the limit in the message',
  async (_name, createChange) => {
    await consumeQuota({remainingByteCount: 0});
    expect(await listRejections(createChange())).toMatchObject([
      {
        code: 'invalid',
        isOverQuota: true,
        message: expect.stringContaining(String(QUOTA_BYTES)),
      },
    ]);
  },
);

it("accepts a retry, a deletion and another member's record at the quota", async () => {
  const editor = await server.signIn();
  await addMember(owner, ledgerId, editor, 'editor');
  await consumeQuota({remainingByteCount: 0});
  expect([
    await listRejections(expense),
    await listRejections(createTombstone('expense', expense)),
    await listRejections(createExpense(editor), editor),
  ]).toEqual([[], [], []]);
});

it('frees the quota that a deleted ledger used', async () => {
  await consumeQuota({remainingByteCount: 0});
  await owner.pushChanges(fullLedger.id, createTombstone('ledger', fullLedger));
  expect(await listRejections(createExpense())).toEqual([]);
});
