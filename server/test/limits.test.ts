import {once} from 'node:events';
import {request} from 'node:http';
import {json} from 'node:stream/consumers';
import {createTombstone, fromMinorUnits, updateRecord} from '@tallygoose/core';
import {
  createTestAttachment,
  createTestComment,
  createTestExpense,
  createTestLedger,
} from '@tallygoose/core/testing';
import {beforeEach, describe, expect, it} from 'vitest';
import {shareTestServer} from './support/serverLifecycle';
import {
  addMember,
  createInvite,
  createLedger,
  getAttachmentPath,
} from './support/testRecords';

const MEBIBYTE = 1024 * 1024;

const server = shareTestServer();
let owner, ledger, ledgerId, expense;

const createList = (length, createItem) =>
  Array.from({length}, () => createItem());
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

describe('fields', () => {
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

describe('requests', () => {
  /** Resolves with the body of a response that needs none of the request's body. */
  async function sendHeaders(method, path, headers) {
    const pendingRequest = request(server.url + path, {method, headers});
    pendingRequest.flushHeaders();
    const [response] = await once(pendingRequest, 'response');
    return json(response).finally(() => pendingRequest.destroy());
  }

  it('need a session before a large body is read', async () => {
    const headers = {
      'content-type': 'application/json',
      'content-length': 10 * MEBIBYTE,
    };
    expect((await sendHeaders('POST', '/ai/extract', headers)).code).toBe(
      'unauthorized',
    );
  });

  it('take 500 changes', async () => {
    expect(await listRejectionCodes(...createList(500, createExpense))).toEqual(
      [],
    );
    await expect(
      listRejectionCodes(...createList(501, createExpense)),
    ).rejects.toThrow(/400.*at most 500 changes/);
  });

  it('take 1,000 ledgers', async () => {
    const syncLedgers = count =>
      owner.syncLedgers(
        ...createList(count, () => ({ledgerId: crypto.randomUUID()})),
      );
    expect((await syncLedgers(1000)).ledgers).toHaveLength(1000);
    await expect(syncLedgers(1001)).rejects.toThrow(/400.*1000/);
  });

  it('take 1 MiB of JSON', async () => {
    const body = Buffer.from(
      '{"protocolVersion": 1, "ledgers": []}'.padEnd(MEBIBYTE),
    );
    const {status} = await owner.sendRequest('POST', '/sync', body, {
      'content-type': 'application/json',
    });
    expect(status).toBe(200);
  });

  it.each([
    ['POST', '/sync', 'application/json', MEBIBYTE],
    ['POST', '/sync', 'image/jpeg', MEBIBYTE],
    [
      'PUT',
      getAttachmentPath({ledgerId: 'a', id: 'b'}),
      'image/jpeg',
      10 * MEBIBYTE,
    ],
  ])(
    '%s %s rejects an oversized %s body before reading it',
    async (method, path, type, limit) => {
      const headers = {
        'content-type': type,
        'content-length': limit + 1,
        authorization: `Bearer ${owner.sessionToken}`,
      };
      expect(await sendHeaders(method, path, headers)).toEqual({
        code: 'payload_too_large',
        message: `body must have at most ${limit} bytes`,
      });
    },
  );
});

describe('pages', () => {
  it('hold 1,000 records across ledgers', async () => {
    const otherLedger = await createLedger(owner);
    await owner.pushChanges(ledgerId, ...createList(500, createExpense));
    const fullPage = await owner.pushChanges(
      ledgerId,
      ...createList(498, createExpense),
    );
    expect(fullPage).toMatchObject({records: {length: 1000}, hasMore: false});

    const first = await owner.syncLedgers(
      {ledgerId, changes: [expense]},
      {ledgerId: otherLedger.id},
    );
    const second = await owner.syncLedgers(
      ...first.ledgers.map(page => ({
        ledgerId: page.ledgerId,
        cursor: page.cursor,
      })),
    );

    expect(
      [...first.ledgers, ...second.ledgers].map(page => [
        page.records.length,
        page.hasMore,
        page.remainingCount,
      ]),
    ).toEqual([
      [1000, true, 1],
      [0, true, 2],
      [1, false, 0],
      [2, false, 0],
    ]);
  });

  it('hold about 2 MiB', async () => {
    const createAttachment = () =>
      createTestAttachment(createExpense(), {ocrText: createText(20_000)});
    for (let batch = 0; batch < 3; batch++) {
      await owner.pushChanges(ledgerId, ...createList(12, createAttachment));
    }
    const {records} = await owner.syncLedger(ledgerId);
    expect(Buffer.byteLength(JSON.stringify(records)) / MEBIBYTE).toBeCloseTo(
      2,
      0,
    );
    expect(await owner.pullRecords(ledgerId)).toHaveLength(2 + 36);
  });
});

describe('counts', () => {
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
