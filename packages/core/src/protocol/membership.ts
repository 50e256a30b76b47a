/** Decides who may join a ledger, and whose access may be changed. */
import {type Instant, toInstant} from '../dates';
import {LIMITS} from '../limits';
import {createRecord, updateRecord} from '../merge';
import type {Participant} from '../records';
import {ApiError} from './errors';

export type AccessChange = Partial<Pick<Participant, 'role' | 'isActive'>>;

export interface InviteState {
  isUsed: boolean;
  expiresAt: Instant;
  /** The ledger's version when the invite was created. */
  ledgerVersion: number;
}

/** `removalVersion` is the ledger's version when the caller was removed from it, if that happened. */
export function assertInviteUsable(
  {isUsed, expiresAt, ledgerVersion}: InviteState,
  serverTime: number,
  removalVersion?: number | null,
): void {
  if (isUsed) {
    throw new ApiError('invite_used', 'invite was already used');
  }
  if (Date.parse(expiresAt) <= serverTime) {
    throw new ApiError('invite_expired', `invite expired at ${expiresAt}`);
  }
  if (ledgerVersion < (removalVersion ?? 0)) {
    throw new ApiError(
      'invite_expired',
      "invite predates the caller's removal",
    );
  }
}

/** Returns the record of a user who joins. `participants` includes the former ones. */
export function admitParticipant(
  participants: readonly Participant[],
  invitee: Pick<Participant, 'ledgerId' | 'id' | 'displayName' | 'role'>,
  serverTime: number,
): Participant {
  const activeCount = participants.filter(({isActive}) => isActive).length;
  if (activeCount >= LIMITS.participantsPerLedger) {
    throw new ApiError(
      'participant_limit',
      `a ledger has at most ${LIMITS.participantsPerLedger} participants`,
    );
  }
  const fields = {...invitee, isActive: true, joinedAt: toInstant(serverTime)};
  const formerRecord = participants.find(({id}) => id === invitee.id);
  return formerRecord
    ? updateRecord(formerRecord, fields, serverTime)
    : createRecord('participant', fields, serverTime);
}

export function assertAccessChangeable(
  participant: Participant | undefined,
  change: AccessChange,
): void {
  // Repeating a removal succeeds, but a former participant has no role to change.
  if (!participant || (change.role && !participant.isActive)) {
    throw new ApiError('not_found', 'participant not found');
  }
  if (participant.role === 'owner') {
    throw new ApiError('forbidden', "the owner's access cannot be changed");
  }
}
