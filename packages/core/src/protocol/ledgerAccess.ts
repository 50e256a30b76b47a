/** Decides what a caller may do with a ledger as a whole. */
import {hasPermission, type Permission, type Role} from '../permissions';
import type {Participant} from '../records';
import {ApiError} from './errors';
import type {LedgerFailure, LedgerPosition} from './sync';

/** What the server knows of a ledger and of the caller's part in it. */
export interface LedgerAccess {
  ownerId: string;
  isDeleted: boolean;
  participant: Pick<Participant, 'role' | 'isActive'> | null;
}

type SyncAccess =
  {status: 'ok'; role: Role} | {status: LedgerFailure['status']};

/** `access` is undefined for an unknown ledger. `isCursorKnown` tells whether the cursor's commit is in its history. */
export function getSyncAccess(
  {cursor, ownerId}: LedgerPosition,
  access: (LedgerAccess & {isCursorKnown: boolean}) | undefined,
): SyncAccess {
  if (access && ownerId && access.ownerId !== ownerId) {
    return {status: 'unavailable'};
  }
  if (access?.isDeleted) {
    return {status: 'deleted'};
  }
  // `reset` precedes `revoked`, so that writes which a restored backup lost count as unsent when the ledger is removed.
  if (cursor !== null && !(access?.participant && access.isCursorKnown)) {
    return {status: 'reset'};
  }
  if (!access?.participant) {
    return {status: 'unavailable'};
  }
  const {role, isActive} = access.participant;
  return isActive ? {status: 'ok', role} : {status: 'revoked'};
}

/** Tells whether a sync of the ledger would return anything new, which ends a long poll. */
export function isLedgerOutdated(
  {status}: SyncAccess,
  isAtHead: boolean,
): boolean {
  return status === 'ok' ? !isAtHead : status !== 'unavailable';
}

/** Authorizes a request other than `/sync`. A caller who never took part cannot tell whether the ledger exists. */
export function assertLedgerPermission(
  access: LedgerAccess | undefined,
  permission: Permission,
): asserts access is LedgerAccess {
  if (!access?.participant) {
    throw new ApiError('not_found', 'ledger not found');
  }
  if (access.isDeleted) {
    throw new ApiError('deleted', 'ledger was deleted');
  }
  const {role, isActive} = access.participant;
  if (!isActive) {
    throw new ApiError('revoked', 'access to the ledger was revoked');
  }
  if (!hasPermission(role, permission)) {
    throw new ApiError(
      'forbidden',
      `role ${role} lacks permission ${permission}`,
    );
  }
}
