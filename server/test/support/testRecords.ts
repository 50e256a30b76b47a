import type {RecordKey} from '@tallygoose/core';
import {
  type CreatedInvite,
  findInviteToken,
  type MemberRole,
} from '@tallygoose/core/protocol';
import {createTestLedger} from '@tallygoose/core/testing';
import type {TestUser} from './testServer';

/** Bytes with the signature of a JPEG. The default size is that of `createTestAttachment`. */
export function createJpegBytes(byteCount = 16): Buffer {
  return Buffer.alloc(byteCount, Buffer.from([0xff, 0xd8, 0xff]));
}

export function getAttachmentPath({ledgerId, id}: RecordKey): string {
  return `/attachments/${id}?ledgerId=${ledgerId}`;
}

export function getParticipantPath(ledgerId: string, userId: string): string {
  return `/ledgers/${ledgerId}/participants/${userId}`;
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

export async function changeRole(
  owner: TestUser,
  ledgerId: string,
  member: TestUser,
  role: MemberRole,
): Promise<void> {
  await owner.requestBody('PATCH', getParticipantPath(ledgerId, member.id), {
    role,
  });
}

export async function removeMember(
  owner: TestUser,
  ledgerId: string,
  member: TestUser,
): Promise<void> {
  await owner.requestBody('DELETE', getParticipantPath(ledgerId, member.id));
}
