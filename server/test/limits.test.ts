import {createTombstone, fromMinorUnits, updateRecord} from '@tallygoose/core';
import {
  createTestAttachment,
  createTestComment,
  createTestExpense,
  createTestLedger,
} from '@tallygoose/core/testing';
import {beforeEach, describe, expect, it} from 'vitest';
import {createList} from './support/createList';
import {shareTestServer} from './support/serverLifecycle';
import {addMember, createInvite, createLedger} from './support/testRecords';

const MEBIBYTE = 1024 * 1024;

const server = shareTestServer();
let owner, ledger, ledgerId, expense;

/** Each character takes two UTF-16 code units. */
const createText = length => '𠮷'.repeat(length);
const createExpense = (overrides = {}) =>
  createTestExpense({ledgerId, createdBy: owner.id, ...overrides});

async function listRejectionCodes(...changes) {
  const {rejections} = await owner.pushChanges(ledgerId, ...changes);
  return rejections.map(({code}) => code);
}

beforeEach(async () => {
  owner = await server.signIn();
  ledger = await createLedger(owner);
  ledgerId = ledger.id;
  expense = createExpense();
});

describe('field validation', () => {
  it.each([
    [
      'ledger name',
      60,
      length => updateRecord(ledger, {name: createText(length)}, 0),
    ],
    ['merchant', 120, length => createExpense({merchant: createText(length)})],
    ['note', 500, length => createExpense({note: createText(length)})],
    ['tag', 60, length => createExpense({tags: [createText(length)]})],
    [
      'tag count',
      20,
      count =>
        createExpense({tags: createList(count, () => crypto.randomUUID())}),
    ],
    [
      'comment',
      500,
      length => createTestComment(expense, {body: createText(length)}),
    ],
    [
      'recognized text',
      20_000,
      length => createTestAttachment(expense, {ocrText: createText(length)}),
    ],
    [
      'PDF page count',
      20,
      pageCount => createTestAttachment(expense, {pageCount}),
    ],
    [
      'attachment size',
      10 * MEBIBYTE,
      byteSize => createTestAttachment(expense, {byteSize}),
    ],
  ])('limits the %s to %i', async (_name, limit, createChange) => {
    const page = await owner.pushChanges(
      ledgerId,
      createChange(limit),
      createChange(limit + 1),
    );
    expect(page.rejections).toMatchObject([
      {
        index: 1,
        code: 'invalid',
        message: expect.stringContaining(String(limit)),
      },
    ]);
  });

  it.each([
    ['amount', '0.5', 1e14],
    ['cnyAmount', '2', 5e13],
  ])('keeps %s below 10^12', async (field, rateToCny, minorUnits) => {
    const changes = [minorUnits - 1, minorUnits].map(value =>
      createExpense({amount: fromMinorUnits(value), rateToCny}),
    );
    const {rejections} = await owner.pushChanges(ledgerId, ...changes);
    expect(rejections).toMatchObject([
      {index: 1, message: expect.stringMatching(`^${field}: .*10\\^12`)},
    ]);
  });

  it('limits the display name to 60', async () => {
    const renameAccount = length =>
      owner.sendRequest('PATCH', '/account', {displayName: createText(length)});
    expect((await renameAccount(60)).status).toBe(200);
    expect((await renameAccount(61)).body.message).toBe(
      'displayName: must have at most 60 characters',
    );
  });
});

describe('count limits', () => {
  it('allow 20 attachments on an expense, and replacing one', async () => {
    const attachments = createList(21, () => createTestAttachment(expense));
    const [first, last] = [attachments[0], attachments[20]];
    expect(await listRejectionCodes(...attachments)).toEqual([
      'attachment_limit',
    ]);
    expect(await listRejectionCodes(last)).toEqual(['attachment_limit']);
    expect(
      await listRejectionCodes(last, createTombstone('attachment', first)),
    ).toEqual([]);
  });

  it('allow 200 ledgers in an account, under concurrent pushes', async () => {
    const ledgers = createList(200, () =>
      createTestLedger({ownerId: owner.id}),
    );
    const results = await Promise.all(
      ledgers.map(record => owner.pushChanges(record.id, record)),
    );
    expect(results.filter(({status}) => status !== 'ok')).toMatchObject([
      {status: 'ledger_limit'},
    ]);

    const inviter = await server.signIn();
    const sharedLedger = await createLedger(inviter);
    await expect(addMember(inviter, sharedLedger.id, owner)).rejects.toThrow(
      /ledger_limit.*200/,
    );

    await owner.pushChanges(ledgerId, createTombstone('ledger', ledger));
    await addMember(inviter, sharedLedger.id, owner);
    expect((await owner.syncLedgers()).unlistedLedgerIds).toHaveLength(200);
  });

  it('allow 50 participants in a ledger, by invite or by restore', async () => {
    const results = await Promise.allSettled(
      createList(50, async () =>
        addMember(owner, ledgerId, await server.signIn()),
      ),
    );
    expect(results.flatMap(({reason}) => reason?.message ?? [])).toEqual([
      expect.stringMatching(/participant_limit.*50/),
    ]);

    const participant = {
      ...(await owner.pullRecords(ledgerId)).at(-1),
      id: crypto.randomUUID(),
    };
    const {rejections} = await owner.syncLedger(ledgerId, {
      changes: [participant],
      isRestoring: true,
    });
    expect(rejections).toMatchObject([{code: 'participant_limit'}]);
  });

  it('allow a restore of 1,000 active and former participants', async () => {
    const [, ownerRecord] = await owner.pullRecords(ledgerId);
    const createFormerParticipant = () => ({
      ...ownerRecord,
      id: crypto.randomUUID(),
      role: 'viewer',
      isActive: false,
    });
    const restoreBatch = () =>
      owner.syncLedger(ledgerId, {
        changes: createList(500, createFormerParticipant),
        isRestoring: true,
      });
    expect((await restoreBatch()).rejections).toEqual([]);
    expect((await restoreBatch()).rejections).toMatchObject([
      {index: 499, code: 'participant_limit'},
    ]);
  });

  it('allow 50 pending invites to a ledger', async () => {
    await Promise.all(createList(50, () => createInvite(owner, ledgerId)));
    await expect(createInvite(owner, ledgerId)).rejects.toThrow(
      /invite_limit.*50/,
    );
  });
});
