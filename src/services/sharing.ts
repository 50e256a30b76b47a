/** Invites and membership. The server decides each of these, and the sync that follows changes the device. */
import {
  type CreatedInvite,
  findInviteToken,
  type Invite,
  type InvitePreview,
  type MemberRole,
} from '@tallygoose/core/protocol';
import {DATA_TAGS} from '../types/dataTags';
import {UserError} from '../utils/userError';
import type {ParticipantKey} from './api/api';
import {callApi} from './api/callApi';
import {hasErrorCode, type MessagesByCode} from './api/errors';
import type {ServiceContext} from './serviceContext';
import {removeLedger} from './sync/ledgerRemoval';

const INVITE_MESSAGES: MessagesByCode = {
  not_found: {key: 'sync.errors.inviteNotFound'},
};

const PARTICIPANT_MESSAGES: MessagesByCode = {
  not_found: {key: 'sync.errors.participantNotFound'},
};

/** The request has succeeded, so a failure of this sync only delays its result on the screen. */
async function pullResult({syncClient}: ServiceContext) {
  await Promise.allSettled([syncClient.syncNow()]);
}

export function createInvite(
  context: ServiceContext,
  {ledgerId, role}: {ledgerId: string; role: MemberRole},
): Promise<CreatedInvite> {
  return callApi(context, api =>
    api.createInvite(ledgerId, role).catch(async error => {
      if (!hasErrorCode(error, 'not_found')) {
        throw error;
      }
      // Right after sync was turned on, the server does not have the ledger yet.
      await context.syncClient.syncNow();
      return api.createInvite(ledgerId, role);
    }),
  );
}

/** A ledger that the server does not have yet has no invites. */
export function listInvites(
  context: ServiceContext,
  ledgerId: string,
): Promise<Invite[]> {
  return callApi(context, api =>
    api.listInvites(ledgerId).then(
      ({invites}) => invites,
      error => (hasErrorCode(error, 'not_found') ? [] : Promise.reject(error)),
    ),
  );
}

export function cancelInvite(
  context: ServiceContext,
  {ledgerId, inviteId}: {ledgerId: string; inviteId: string},
): Promise<void> {
  return callApi(context, api => api.cancelInvite(ledgerId, inviteId));
}

/** `link` is a bare token, or any text that contains an invite link. */
function parseInviteToken(link: string): string {
  const token =
    findInviteToken(link) ?? findInviteToken(`/invite/${link.trim()}`);
  if (!token) {
    throw new UserError('sync.errors.inviteLinkInvalid');
  }
  return token;
}

/** Needs no account, and redeems nothing. */
export function previewInvite(
  context: ServiceContext,
  link: string,
): Promise<InvitePreview> {
  return callApi(
    context,
    api => api.previewInvite(parseInviteToken(link)),
    INVITE_MESSAGES,
  );
}

/** Returns the ledger's id once the ledger is on the device. Sync must be turned on. Idempotent. */
export function acceptInvite(
  context: ServiceContext,
  link: string,
): Promise<string> {
  return callApi(
    context,
    async api => {
      const {ledgerId} = await api.acceptInvite(parseInviteToken(link));
      await context.syncClient.syncNow();
      return ledgerId;
    },
    INVITE_MESSAGES,
  );
}

export async function changeRole(
  context: ServiceContext,
  {role, ...participant}: ParticipantKey & {role: MemberRole},
): Promise<void> {
  await callApi(
    context,
    api => api.changeRole(participant, role),
    PARTICIPANT_MESSAGES,
  );
  await pullResult(context);
}

export async function revokeAccess(
  context: ServiceContext,
  participant: ParticipantKey,
): Promise<void> {
  await callApi(
    context,
    api => api.removeParticipant(participant),
    PARTICIPANT_MESSAGES,
  );
  await pullResult(context);
}

/** Pushes the user's last changes first. Receipts that are still uploading move to Unsent changes. */
export async function leaveLedger(
  context: ServiceContext,
  ledgerId: string,
): Promise<void> {
  const {database, syncClient, userId, getTimestamp} = context;
  await callApi(context, async api => {
    await syncClient.syncNow();
    try {
      await api.removeParticipant({ledgerId, userId});
    } catch (error) {
      if (!hasErrorCode(error, 'not_found', 'revoked', 'deleted')) {
        throw error;
      }
      // When a restored backup lacks the membership, no sync would ever remove the ledger.
      await database.runTransaction(transaction =>
        removeLedger({transaction, ledgerId, userId, getTimestamp}, 'revoked'),
      );
      context.invalidateQueries([...DATA_TAGS]);
    }
  });
  await pullResult(context);
}
