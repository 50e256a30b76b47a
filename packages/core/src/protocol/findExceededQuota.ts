import {LIMITS} from '../limits';
import {isTombstone, type LiveRecord, type SyncRecord} from '../records';
import type {PushContext} from './authorizeChange';
import type {RejectionReason} from './sync';

/** An account without quota can still delete stored records, manage its ledgers and leave others. */
export function findExceededQuota(
  {pushedByteCount = 0}: PushContext,
  current: LiveRecord | undefined,
  merged: SyncRecord,
): RejectionReason | undefined {
  const isAllowed =
    pushedByteCount < LIMITS.pushedBytesPerAccount ||
    merged.type === 'ledger' ||
    merged.type === 'participant' ||
    (current && isTombstone(merged));
  return isAllowed
    ? undefined
    : {
        code: 'invalid',
        isOverQuota: true,
        message: `an account may push at most ${LIMITS.pushedBytesPerAccount} bytes of records`,
      };
}
