import {randomUUID} from 'node:crypto';
import {
  type Attachment,
  type Comment,
  createRecord,
  type Expense,
  getLikeId,
  type RecordKey,
} from '@tallygoose/core';
import {
  type CreatedInvite,
  findInviteToken,
  type MemberRole,
} from '@tallygoose/core/protocol';
import {createTestLedger} from '@tallygoose/core/testing';
import type {TestUser} from './testServer';

/** Bytes with the signature of a JPEG. */
export function createJpegBytes(byteCount = 16): Buffer {
  return Buffer.alloc(byteCount, Buffer.from([0xff, 0xd8, 0xff]));
}

function getChildFields({ledgerId, id, createdBy, createdAt}: Expense) {
  return {
    ledgerId,
    id: randomUUID() as string,
    expenseId: id,
    createdBy,
    createdAt,
  };
}

/** Matches `createJpegBytes()` by default. */
export function createTestAttachment(
  expense: Expense,
  overrides?: Partial<Attachment>,
) {
  const fields = {
    kind: 'receipt',
    mimeType: 'image/jpeg',
    byteSize: 16,
    pageCount: 1,
    ocrText: 'TOTAL 56.75',
  } as const;
  return createRecord(
    'attachment',
    {...getChildFields(expense), ...fields, ...overrides},
    1,
  );
}

export function createTestComment(
  expense: Expense,
  overrides?: Partial<Comment>,
) {
  return createRecord(
    'comment',
    {
      ...getChildFields(expense),
      parentId: null,
      body: '一路平安',
      ...overrides,
    },
    1,
  );
}

export function createTestLike(expense: Expense, createdBy: string) {
  const id = getLikeId(expense.id, createdBy);
  return createRecord(
    'like',
    {...getChildFields(expense), id, createdBy, isLiked: true},
    1,
  );
}

export function getAttachmentPath({ledgerId, id}: RecordKey): string {
  return `/attachments/${id}?ledgerId=${ledgerId}`;
}

/** Creates a ledger on the server, and returns its record. */
export async function createLedger(owner: TestUser, name = 'Family') {
  const ledger = createTestLedger({ownerId: owner.id, name});
  await owner.pushChanges(ledger.id, ledger);
  return ledger;
}

export async function createInvite(
  owner: TestUser,
  ledgerId: string,
  role: MemberRole = 'editor',
) {
  const invite = await owner.requestBody<CreatedInvite>(
    'POST',
    `/ledgers/${ledgerId}/invites`,
    {role},
  );
  return {...invite, token: findInviteToken(invite.url)};
}

export async function addMember(
  owner: TestUser,
  ledgerId: string,
  member: TestUser,
  role?: MemberRole,
): Promise<void> {
  const {token} = await createInvite(owner, ledgerId, role);
  await member.requestBody('POST', '/invites/accept', {token});
}
