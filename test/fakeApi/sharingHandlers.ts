import {createRecord, LIMITS, toInstant} from '@tallygoose/core';
import {
  ApiError,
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

function assertPending(invite, serverTime: number) {
  if (!isPending(invite, serverTime)) {
    throw new ApiError(
      invite.isUsed ? 'invite_used' : 'invite_expired',
      'invite is not pending',
    );
  }
}

function updateAccess(
  request: FakeRequest,
  permission,
  {ledgerId, userId},
  changes,
) {
  const ledger = authorizeLedger(request, ledgerId, permission);
  const participant = findParticipant(ledger, userId);
  if (!participant || (changes.role && !participant.isActive)) {
    throw new ApiError('not_found', 'participant not found');
  }
  if (participant.role === 'owner') {
    throw new ApiError('forbidden', "the owner's access cannot be changed");
  }
  updateParticipant(ledger, userId, changes, request.serverTime);
}

export function previewInvite(request: FakeRequest, token: string) {
  const invite = getInvite(request, token);
  assertPending(invite, request.serverTime);
  const {ledgerId, role, expiresAt} = invite;
  const ledger = request.state.ledgers[ledgerId];
  const ledgerName = ledger.rows[`ledger:${ledgerId}`].record.name;
  const inviterName = findParticipant(ledger, ledger.ownerId).displayName;
  return {ledgerId, ledgerName, inviterName, role, expiresAt};
}

export const sharingHandlers = {
  createInvite(request: FakeRequest, ledgerId: string, role) {
    authorizeLedger(request, ledgerId, 'manageLedger');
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
    state.invites.push({...invite, ledgerId, token, isUsed: false});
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
    const participant = findParticipant(ledger, userId);
    if (!participant?.isActive) {
      assertPending(invite, serverTime);
      const activeRows = Object.values(ledger.rows).filter(
        ({record}) => 'isActive' in record && record.isActive,
      );
      if (activeRows.length >= LIMITS.participantsPerLedger) {
        throw new ApiError('participant_limit', 'ledger is full');
      }
      invite.isUsed = true;
      const {displayName} = state.accounts[userId];
      const fields = {
        ledgerId,
        id: userId,
        displayName,
        role,
        isActive: true,
        joinedAt: toInstant(serverTime),
      };
      if (participant) {
        updateParticipant(ledger, userId, fields, serverTime);
      } else {
        commitRecords(ledger, [
          createRecord('participant', fields, serverTime),
        ]);
      }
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
