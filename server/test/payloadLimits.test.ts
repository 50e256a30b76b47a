import {once} from 'node:events';
import {request} from 'node:http';
import {json} from 'node:stream/consumers';
import {
  createTestAttachment,
  createTestExpense,
} from '@tallygoose/core/testing';
import {beforeEach, describe, expect, it} from 'vitest';
import {createList} from './support/createList';
import {shareTestServer} from './support/serverLifecycle';
import {createLedger, getAttachmentPath} from './support/testRecords';

const MEBIBYTE = 1024 * 1024;

const server = shareTestServer();
let owner, ledgerId;

const createExpense = () => createTestExpense({ledgerId, createdBy: owner.id});

beforeEach(async () => {
  owner = await server.signIn();
  ledgerId = (await createLedger(owner)).id;
});

describe('requests', () => {
  /** Resolves with the body of a response that needs none of the request's body. */
  async function sendHeaders(method, path, headers) {
    const pendingRequest = request(server.url + path, {method, headers});
    pendingRequest.flushHeaders();
    const [response] = await once(pendingRequest, 'response');
    return json(response).finally(() => pendingRequest.destroy());
  }

  it('require a session before a large body is read', async () => {
    const headers = {
      'content-type': 'application/json',
      'content-length': 10 * MEBIBYTE,
    };
    expect((await sendHeaders('POST', '/ai/extract', headers)).code).toBe(
      'unauthorized',
    );
  });

  it('are limited to 500 changes', async () => {
    const pushExpenses = count =>
      owner.pushChanges(ledgerId, ...createList(count, createExpense));
    expect((await pushExpenses(500)).rejections).toEqual([]);
    await expect(pushExpenses(501)).rejects.toThrow(/400.*at most 500 changes/);
  });

  it('are limited to 1,000 ledgers', async () => {
    const syncLedgers = count =>
      owner.syncLedgers(
        ...createList(count, () => ({ledgerId: crypto.randomUUID()})),
      );
    expect((await syncLedgers(1000)).ledgers).toHaveLength(1000);
    await expect(syncLedgers(1001)).rejects.toThrow(/400.*1000/);
  });

  it('are accepted with 1 MiB of JSON', async () => {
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

describe('response pages', () => {
  it('are limited to 1,000 records across ledgers', async () => {
    const otherLedger = await createLedger(owner);
    await owner.pushChanges(ledgerId, ...createList(500, createExpense));
    const fullPage = await owner.pushChanges(
      ledgerId,
      ...createList(498, createExpense),
    );
    expect(fullPage).toMatchObject({records: {length: 1000}, hasMore: false});

    const first = await owner.syncLedgers(
      {ledgerId, changes: [createExpense()]},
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

  it('are limited to about 2 MiB', async () => {
    const createAttachment = () =>
      createTestAttachment(createExpense(), {ocrText: '𠮷'.repeat(20_000)});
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
