import {toInstant} from '@tallygoose/core';
import {
  admitParticipant,
  ApiError,
  assertAccessChangeable,
  assertInviteUsable,
  INVITE_LIFETIME_DAYS,
  inviteSchema,
} from '@tallygoose/core/protocol';
import {millisecondsInDay} from 'date-fns/constants';
import {
  authorizeLedger,
  commitRecords,
  type FakeRequest,
  findParticipant,
  updateParticipant,
} from './fakeState';

function getInvite({state}: FakeRequest, token: string) {
  const invite = state.invites.find(candidate => candidate.token === token);
  if (!invite || state.ledgers[invite.ledgerId].isDeleted) {
    throw new ApiError('not_found', 'invite not found');
  }
  return invite;
}

const isPending = ({isUsed, expiresAt}, serverTime: number) =>
  !isUsed && Date.parse(expiresAt) > serverTime;

function updateAccess(
  request: FakeRequest,
  permission,
  {ledgerId, userId},
  changes,
) {
  const ledger = authorizeLedger(request, ledgerId, permission);
  assertAccessChangeable(findParticipant(ledger, userId), changes);
  updateParticipant(ledger, userId, changes, request.serverTime);
}

export function previewInvite(request: FakeRequest, token: string) {
  const invite = getInvite(request, token);
  assertInviteUsable(invite, request.serverTime);
  const {ledgerId, role, expiresAt} = invite;
  const ledger = request.state.ledgers[ledgerId];
  const ledgerName = ledger.rows[`ledger:${ledgerId}`].record.name;
  const inviterName = findParticipant(ledger, ledger.ownerId).displayName;
  return {ledgerId, ledgerName, inviterName, role, expiresAt};
}

export const sharingHandlers = {
  createInvite(request: FakeRequest, ledgerId: string, role) {
    const ledger = authorizeLedger(request, ledgerId, 'manageLedger');
    const {state, serverTime} = request;
    const token = crypto.randomUUID().replaceAll('-', '');
    const invite = {
      id: crypto.randomUUID(),
      role,
      createdAt: toInstant(serverTime),
      expiresAt: toInstant(
        serverTime + INVITE_LIFETIME_DAYS * millisecondsInDay,
      ),
    };
    state.invites.push({
      ...invite,
      ledgerId,
      ledgerVersion: ledger.version,
      token,
      isUsed: false,
    });
    return {...invite, url: `https://tallygoose.test/invite/${token}`};
  },

  listInvites(request: FakeRequest, ledgerId: string) {
    authorizeLedger(request, ledgerId, 'manageLedger');
    const invites = request.state.invites
      .filter(
        invite =>
          invite.ledgerId === ledgerId && isPending(invite, request.serverTime),
      )
      .map(invite => inviteSchema.parse(invite));
    return {invites};
  },

  cancelInvite(request: FakeRequest, ledgerId: string, inviteId: string) {
    authorizeLedger(request, ledgerId, 'manageLedger');
    const {state} = request;
    state.invites = state.invites.filter(
      invite => invite.isUsed || invite.id !== inviteId,
    );
  },

  acceptInvite(request: FakeRequest, token: string) {
    const {state, userId, serverTime} = request;
    const invite = getInvite(request, token);
    const {ledgerId, role} = invite;
    const ledger = state.ledgers[ledgerId];
    if (!findParticipant(ledger, userId)?.isActive) {
      const removalVersion = ledger.rows[`participant:${userId}`]?.version;
      assertInviteUsable(invite, serverTime, removalVersion);
      const participants = Object.values(ledger.rows)
        .map(({record}) => record)
        .filter(({type}) => type === 'participant');
      const {id, displayName} = state.accounts[userId];
      const invitee = {ledgerId, id, displayName, role};
      commitRecords(ledger, [
        admitParticipant(participants, invitee, serverTime),
      ]);
      invite.isUsed = true;
    }
    return {ledgerId};
  },

  changeRole: (request: FakeRequest, participant, role) =>
    updateAccess(request, 'manageLedger', participant, {role}),

  removeParticipant(request: FakeRequest, participant) {
    const permission =
      participant.userId === request.userId ? 'leaveLedger' : 'manageLedger';
    updateAccess(request, permission, participant, {isActive: false});
  },
};
