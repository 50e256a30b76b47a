import {createTombstone, updateRecord} from '@tallygoose/core';
import {
  createTestAttachment,
  createTestComment,
  createTestExpense,
  createTestLedger,
  createTestLike,
} from '@tallygoose/core/testing';
import {beforeEach, describe, expect, it} from 'vitest';
import {createList} from './support/createList';
import {shareTestServer} from './support/serverLifecycle';
import {
  addMember,
  createJpegBytes,
  createLedger,
  getAttachmentPath,
} from './support/testRecords';

const server = shareTestServer();
let owner, ledger, ledgerId, expense;

const createExpense = (overrides = {}) =>
  createTestExpense({ledgerId, createdBy: owner.id, ...overrides});
const listCodes = ({rejections}) =>
  rejections.map(({index, code}) => [index, code]);

beforeEach(async () => {
  owner = await server.signIn('Wei');
  ledger = await createLedger(owner);
  ledgerId = ledger.id;
  expense = createExpense();
});

describe('ledger creation', () => {
  it("adds the owner's participant record", async () => {
    expect(await owner.pullRecords(ledgerId)).toMatchObject([
      ledger,
      {type: 'participant', id: owner.id, displayName: 'Wei', role: 'owner'},
    ]);
  });

  it("lists the ledger on the owner's other device only", async () => {
    const tablet = await server.signIn('Wei', owner.subject);
    const otherUser = await server.signIn();
    expect((await tablet.syncLedgers()).unlistedLedgerIds).toEqual([ledgerId]);
    expect((await tablet.syncLedgers({ledgerId})).unlistedLedgerIds).toEqual(
      [],
    );
    expect((await otherUser.syncLedgers()).unlistedLedgerIds).toEqual([]);
  });

  it('creates one ledger from concurrent identical pushes', async () => {
    const newLedger = createTestLedger({ownerId: owner.id});
    const pages = await Promise.all(
      [1, 2, 3, 4].map(() => owner.pushChanges(newLedger.id, newLedger)),
    );
    expect(pages.map(({records}) => records.length)).toEqual([2, 2, 2, 2]);
  });

  it('does not create a ledger for another owner', async () => {
    const foreignLedger = createTestLedger();
    const result = await owner.pushChanges(foreignLedger.id, foreignLedger);
    expect(result.status).toBe('unavailable');
  });

  it('keeps a ledger deleted when its creation arrives after its tombstone', async () => {
    const newLedger = createTestLedger({ownerId: owner.id});
    await owner.pushChanges(newLedger.id, createTombstone('ledger', newLedger));
    expect((await owner.pushChanges(newLedger.id, newLedger)).status).toBe(
      'deleted',
    );
  });
});

describe('push', () => {
  it('returns every record type unchanged', async () => {
    const records = [
      createExpense({
        id: expense.id,
        merchant: 'البيك "海底捞" \\ \u{1f9fe}\n',
        amount: '-999999999.99',
      }),
      createTestAttachment(expense),
      createTestComment(expense, {
        body: "'); DROP TABLE records; -- $1 \\u0000",
      }),
      createTestLike(expense, owner.id),
    ];
    const page = await owner.pushChanges(ledgerId, ...records);
    expect(page.records.slice(2)).toEqual(records);
  });

  it('writes nothing for a repeated push', async () => {
    const {cursor} = await owner.pushChanges(ledgerId, expense);
    const page = await owner.syncLedger(ledgerId, {cursor, changes: [expense]});
    expect(page).toMatchObject({cursor, records: [], rejections: []});
  });

  it('keeps concurrent edits of different field groups', async () => {
    await owner.pushChanges(ledgerId, expense);
    const edits = [{status: 'submitted'}, {category: 'hotels'}, {note: 'Late'}];
    await Promise.all(
      edits.map(edit =>
        owner.pushChanges(ledgerId, updateRecord(expense, edit, 0)),
      ),
    );
    expect((await owner.pullRecords(ledgerId)).at(-1)).toMatchObject(
      Object.assign({}, ...edits),
    );
  });

  it('merges changes that repeat an id', async () => {
    const edited = updateRecord(expense, {merchant: 'Careem'}, 0);
    const page = await owner.pushChanges(ledgerId, edited, expense);
    expect(page.records.slice(2)).toEqual([edited]);
  });

  it("keeps an attachment's text when its kind is edited", async () => {
    const attachment = createTestAttachment(expense);
    const recognized = updateRecord(attachment, {ocrText: 'TOTAL 99'}, 5);
    await owner.pushChanges(ledgerId, expense, recognized);
    const page = await owner.pushChanges(
      ledgerId,
      updateRecord(attachment, {kind: 'invoice'}, 6),
    );
    expect(page.records.at(-1)).toMatchObject({
      kind: 'invoice',
      ocrText: 'TOTAL 99',
    });
  });

  it("takes an expense's author from the session", async () => {
    const editor = await server.signIn();
    await addMember(owner, ledgerId, editor);
    const page = await editor.pushChanges(ledgerId, expense);
    expect(page.records.at(-1).createdBy).toBe(editor.id);
  });

  it.each([
    ['U+0000', {merchant: 'a\0b'}],
    ['a lone surrogate', {note: '\ud83d'}],
    ['year 0000', {occurredAt: '0000-01-01T00:00:00.000Z'}],
    ['NaN', {amount: 'NaN'}],
    ['three decimals', {amount: '1.005'}],
    ['a wrong cnyAmount', {cnyAmount: '108.97'}],
    ['an id that is not a UUID', {id: '\0'}],
    ['an unknown type', {type: 'budget'}],
    ['missing timestamps', {timestamps: {}}],
  ])('rejects only the change with %s', async (_name, overrides) => {
    const page = await owner.pushChanges(
      ledgerId,
      {...createExpense(), ...overrides},
      expense,
    );
    expect(listCodes(page)).toEqual([[0, 'invalid']]);
    expect(page.records.slice(2)).toEqual([expense]);
  });

  it("returns the server's record with a rejection", async () => {
    await owner.pushChanges(ledgerId, expense);
    const page = await owner.pushChanges(
      ledgerId,
      updateRecord(expense, {note: 'Late'}, Date.UTC(2999, 0)),
    );
    expect(page.rejections).toMatchObject([{code: 'invalid', record: expense}]);
  });

  it('syncs the other ledgers of a request when one fails', async () => {
    const unknownExpense = createTestExpense();
    const {ledgers} = await owner.syncLedgers(
      {ledgerId: unknownExpense.ledgerId, changes: [unknownExpense]},
      {ledgerId, changes: [expense]},
    );
    expect(ledgers.map(({status}) => status)).toEqual(['unavailable', 'ok']);
    expect(ledgers[1].records).toContainEqual(expense);
  });

  it.each([
    [0, 'upgrade_required'],
    [2, 'invalid_request'],
  ])('rejects protocolVersion %i with %s', async (protocolVersion, code) => {
    const {body} = await owner.sendRequest('POST', '/sync', {protocolVersion});
    expect(body.code).toBe(code);
  });
});

describe('deletion', () => {
  async function countStoredRows() {
    const [counts] = await server.database.queryRows(
      `SELECT (SELECT count(*) FROM records WHERE ledger_id = $1) AS records,
         (SELECT count(*) FROM attachment_files WHERE ledger_id = $1) AS files, attachment_bytes AS bytes
       FROM ledgers WHERE id = $1`,
      [ledgerId],
    );
    return counts;
  }

  beforeEach(async () => {
    const attachment = createTestAttachment(expense);
    await owner.pushChanges(
      ledgerId,
      attachment,
      createTestComment(expense),
      createTestLike(expense, owner.id),
    );
    await owner.pushChanges(ledgerId, expense);
    await owner.requestBody(
      'PUT',
      getAttachmentPath(attachment),
      createJpegBytes(),
    );
  });

  it('erases the content and the children of an expense', async () => {
    expect(await countStoredRows()).toEqual({records: 6, files: 1, bytes: 16});
    const tombstone = createTombstone('expense', expense);
    const page = await owner.pushChanges(ledgerId, tombstone);
    expect(page.records.slice(2)).toEqual([tombstone]);
    expect(await countStoredRows()).toEqual({records: 3, files: 0, bytes: 0});
  });

  it('rejects later edits and children of a deleted expense', async () => {
    await owner.pushChanges(ledgerId, createTombstone('expense', expense));
    const page = await owner.pushChanges(
      ledgerId,
      updateRecord(expense, {note: 'Late'}, 0),
      createTestComment(expense),
    );
    expect(listCodes(page)).toEqual([
      [0, 'record_deleted'],
      [1, 'record_deleted'],
    ]);
  });

  it('erases everything in a ledger', async () => {
    const result = await owner.pushChanges(
      ledgerId,
      createExpense(),
      createTombstone('ledger', ledger),
    );
    expect(result.status).toBe('deleted');
    expect(await countStoredRows()).toEqual({records: 0, files: 0, bytes: 0});
    expect((await owner.syncLedgers()).unlistedLedgerIds).toEqual([]);
  });
});

describe('pull', () => {
  it('misses no record of concurrent pushes', async () => {
    const expenses = createList(60, createExpense);
    let isPushing = true;
    const pushes = Promise.all(
      expenses.map(record => owner.pushChanges(ledgerId, record)),
    ).finally(() => (isPushing = false));

    const pulledIds = [];
    let cursor = null;
    let isLastPull;
    do {
      isLastPull = !isPushing;
      const page = await owner.syncLedger(ledgerId, {cursor});
      pulledIds.push(...page.records.map(({id}) => id));
      cursor = page.cursor;
    } while (!isLastPull);

    await pushes;
    expect(pulledIds.slice(2).sort()).toEqual(
      expenses.map(({id}) => id).sort(),
    );
  });

  it.each([
    ['is malformed', () => 'abc\0'],
    ['is ahead of its commit', cursor => `9${cursor}`],
    ['has an unknown nonce', () => `1.${crypto.randomUUID()}`],
  ])('returns reset when the cursor %s', async (_name, alterCursor) => {
    const {cursor} = await owner.syncLedger(ledgerId);
    const result = await owner.syncLedger(ledgerId, {
      cursor: alterCursor(cursor),
      changes: [expense],
    });
    expect(result.status).toBe('reset');
    expect(await owner.pullRecords(ledgerId)).toHaveLength(2);
  });
});
