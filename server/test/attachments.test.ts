import {createTombstone, LIMITS} from '@tallygoose/core';
import {
  createTestAttachment,
  createTestExpense,
} from '@tallygoose/core/testing';
import {beforeEach, describe, expect, it} from 'vitest';
import {shareTestServer} from './support/serverLifecycle';
import {
  addMember,
  createJpegBytes,
  createLedger,
  getAttachmentPath,
} from './support/testRecords';

const QUOTA_BYTES = LIMITS.attachmentBytes + 16;

const server = shareTestServer({
  environment: {ATTACHMENT_BYTES_PER_ACCOUNT: String(QUOTA_BYTES)},
});
let owner;

/** Pushes an attachment's record into a new ledger. */
async function pushAttachment(overrides = {}) {
  const {ledgerId} = await createLedger(owner);
  const attachment = createTestAttachment(
    createTestExpense({ledgerId, createdBy: owner.id}),
    overrides,
  );
  await owner.pushChanges(ledgerId, attachment);
  return attachment;
}

async function uploadFile(
  attachment,
  content = createJpegBytes(attachment.byteSize),
  {user = owner, headers = {}} = {},
) {
  const {body} = await user.sendRequest(
    'PUT',
    getAttachmentPath(attachment),
    content,
    headers,
  );
  return body.code ?? 'ok';
}

const downloadFile = attachment =>
  owner.sendRequest('GET', getAttachmentPath(attachment));

beforeEach(async () => {
  owner = await server.signIn();
});

it.each([
  [
    'image/jpeg',
    Buffer.concat([
      createJpegBytes(3),
      Uint8Array.from({length: 4096}, (_, index) => index),
    ]),
  ],
  ['application/pdf', Buffer.from('%PDF-1.7 发票')],
])(
  'returns the bytes of an %s unchanged, and uncacheable',
  async (mimeType, content) => {
    const attachment = await pushAttachment({
      mimeType,
      byteSize: content.length,
    });
    await uploadFile(attachment, content, {
      headers: {'content-type': mimeType},
    });
    const {body, headers} = await downloadFile(attachment);
    expect(body).toEqual(content);
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': mimeType,
      'content-disposition': 'attachment',
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    });
  },
);

it('delivers the record again once its bytes arrive', async () => {
  const attachment = await pushAttachment();
  const {cursor, uploadedAttachmentIds} = await owner.syncLedger(
    attachment.ledgerId,
  );
  expect(uploadedAttachmentIds).toEqual([]);
  expect((await downloadFile(attachment)).body.code).toBe('not_uploaded');

  await uploadFile(attachment);

  expect(await owner.syncLedger(attachment.ledgerId, {cursor})).toMatchObject({
    records: [attachment],
    uploadedAttachmentIds: [attachment.id],
  });
});

it('keeps the first bytes when an upload is repeated', async () => {
  const attachment = await pushAttachment();
  expect(
    await Promise.all([uploadFile(attachment), uploadFile(attachment)]),
  ).toEqual(['ok', 'ok']);
  expect(await uploadFile(attachment, createJpegBytes().fill(0, 3))).toBe('ok');
  expect((await downloadFile(attachment)).body).toEqual(createJpegBytes());
});

it.each([
  ['another size', createJpegBytes(15)],
  ['no bytes', Buffer.alloc(0)],
  ['HTML', Buffer.from('<script></script')],
  ['a PDF for a JPEG record', Buffer.from('%PDF-1.7'.padEnd(16))],
  ['JSON', {uri: 'file:///receipt.jpg'}],
])('rejects a body with %s', async (_name, content) => {
  expect(await uploadFile(await pushAttachment(), content)).toBe(
    'invalid_content',
  );
});

it('neither serves nor accepts the bytes of a deleted attachment', async () => {
  const attachment = await pushAttachment();
  await uploadFile(attachment);
  await owner.pushChanges(
    attachment.ledgerId,
    createTombstone('attachment', attachment),
  );
  expect((await downloadFile(attachment)).body.code).toBe('not_found');
  expect(await uploadFile(attachment)).toBe('not_found');
});

describe('with a file of the maximum size', () => {
  let largeAttachment;

  beforeEach(async () => {
    largeAttachment = await pushAttachment({byteSize: LIMITS.attachmentBytes});
    expect(await uploadFile(largeAttachment)).toBe('ok');
  });

  it('returns all of its bytes', async () => {
    const {body} = await downloadFile(largeAttachment);
    expect(body.equals(createJpegBytes(LIMITS.attachmentBytes))).toBe(true);
  });

  it("fills the quota across the owner's ledgers exactly, under concurrent uploads", async () => {
    const attachments = [await pushAttachment(), await pushAttachment()];
    const outcomes = await Promise.all(
      attachments.map(attachment => uploadFile(attachment)),
    );
    expect(outcomes.sort()).toEqual(['ok', 'storage_limit']);
  });

  it("rejects an editor's upload one byte past the owner's quota, until a deletion frees space", async () => {
    const attachment = await pushAttachment({byteSize: 17});
    const user = await server.signIn();
    await addMember(owner, attachment.ledgerId, user);
    expect(await uploadFile(attachment, undefined, {user})).toBe(
      'storage_limit',
    );
    await owner.pushChanges(
      largeAttachment.ledgerId,
      createTombstone('attachment', largeAttachment),
    );
    expect(await uploadFile(attachment, undefined, {user})).toBe('ok');
  });
});
