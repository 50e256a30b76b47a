import {hasPermission, type Role} from '../permissions';
import {
  isTombstone,
  type LiveRecord,
  type Participant,
  type SyncRecord,
} from '../records';

export interface PushContext {
  userId: string;
  role: Role;
  isRestoring?: boolean;
  /** The caller's usage of `LIMITS.pushedBytesPerAccount` before this push. */
  pushedByteCount?: number;
}

/** Only the owner's device restores participants and the records of other authors. */
export function isRestoringOwner({role, isRestoring}: PushContext): boolean {
  return isRestoring === true && role === 'owner';
}

/** Tells whether the caller may replace the stored record `current` with `merged`. */
export function isChangeAuthorized(
  context: PushContext,
  current: LiveRecord | undefined,
  merged: SyncRecord,
): boolean {
  const {userId, role} = context;
  switch (merged.type) {
    case 'ledger':
      return hasPermission(role, 'manageLedger');
    case 'participant':
      return isParticipantChangeAuthorized(
        context,
        current?.type === 'participant' ? current : undefined,
        merged,
      );
    case 'expense':
    case 'attachment':
      return hasPermission(role, 'editExpenses');
    case 'comment':
    case 'like':
      if (!isTombstone(merged)) {
        return merged.createdBy === userId || isRestoringOwner(context);
      }
      // A comment that was deleted before it was ever pushed has no stored author.
      return (
        current?.type !== 'comment' ||
        current.createdBy === userId ||
        hasPermission(role, 'manageLedger')
      );
  }
}

function isParticipantChangeAuthorized(
  context: PushContext,
  current: Participant | undefined,
  merged: Participant,
): boolean {
  const preservesOwnership =
    current?.role === 'owner'
      ? merged.role === 'owner' && merged.isActive
      : merged.role !== 'owner';
  if (!preservesOwnership) {
    return false;
  }
  if (isRestoringOwner(context)) {
    return true;
  }
  // Outside a restore, only an accepted invite grants access.
  if (!current || (merged.isActive && !current.isActive)) {
    return false;
  }
  const isCaller = merged.id === context.userId;
  if (hasPermission(context.role, 'manageLedger')) {
    return isCaller || merged.displayName === current.displayName;
  }
  // A member who advanced the access timestamp would override the owner's pending revocation.
  const preservesAccess =
    merged.role === current.role &&
    merged.timestamps.access === current.timestamps.access;
  return isCaller && (preservesAccess || !merged.isActive);
}
