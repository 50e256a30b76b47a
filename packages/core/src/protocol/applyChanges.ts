/** Decides the outcome of a push to one ledger. The server and the in-memory fake only load and store the records. */
import {mergeRecords} from '../merge';
import {isTombstone, RECORD_TYPES, type SyncRecord} from '../records';
import {
  isChangeAuthorized,
  isRestoringOwner,
  type PushContext,
} from './authorizeChange';
import {findExceededLimit} from './findExceededLimit';
import {findExceededQuota} from './findExceededQuota';
import type {ParsedChange} from './parseChanges';
import {RecordIndex} from './recordIndex';
import type {Rejection, RejectionReason} from './sync';

interface PushOutcome {
  /** What to store, each record once. Storing a tombstone also erases the children of its ledger or expense. */
  changedRecords: SyncRecord[];
  rejections: Rejection[];
}

/**
 * Authorizes and merges `changes`. A change that alters nothing is accepted from any participant, so a retry is harmless
 * even after a demotion.
 *
 * `storedRecords` may be the whole ledger. It must hold the stored version of each change, the tombstones of their
 * expenses, the other attachments of those expenses, and the participants when one is pushed or the owner is restoring.
 */
export function applyChanges(
  context: PushContext,
  storedRecords: Iterable<SyncRecord>,
  changes: readonly ParsedChange[],
): PushOutcome {
  const records = new RecordIndex(storedRecords);
  const changedRecords = new RecordIndex([]);
  const reasons = new Map<ParsedChange, RejectionReason>();

  for (const change of [...changes].sort(compareChanges)) {
    const result: SyncRecord | RejectionReason = change.record
      ? resolveChange(context, records, change.record)
      : {code: 'invalid', message: change.error};
    if ('code' in result) {
      reasons.set(change, result);
    } else if (result !== records.get(result)) {
      records.set(result);
      changedRecords.set(result);
    }
  }

  const rejections = Array.from(reasons, ([{index, reference}, reason]) => ({
    index,
    ...reason,
    record: (reference && records.get(reference)) ?? null,
  })).sort((left, right) => left.index - right.index);
  return {changedRecords: changedRecords.listRecords(), rejections};
}

/** Parents come first, and deletions precede additions so that they free capacity under a limit. */
function compareChanges(left: ParsedChange, right: ParsedChange): number {
  const getRank = ({record}: ParsedChange) =>
    record
      ? 2 * RECORD_TYPES.indexOf(record.type) + (isTombstone(record) ? 0 : 1)
      : 0;
  return getRank(left) - getRank(right);
}

function resolveChange(
  context: PushContext,
  records: RecordIndex,
  incoming: SyncRecord,
): SyncRecord | RejectionReason {
  const current = records.get(incoming);
  if (current && isTombstone(current)) {
    return isTombstone(incoming)
      ? current
      : {code: 'record_deleted', message: `${current.type} was deleted`};
  }
  if ('expenseId' in incoming) {
    const expense = records.get({type: 'expense', id: incoming.expenseId});
    if (expense && isTombstone(expense)) {
      return {code: 'record_deleted', message: 'expense was deleted'};
    }
  }
  const merged = mergeRecords(
    current,
    assignAuthor(context, records, incoming),
  );
  if (merged === current) {
    return merged;
  }
  if (!isChangeAuthorized(context, current, merged)) {
    return {
      code: 'forbidden',
      message: `role ${context.role} may not make this ${merged.type} change`,
    };
  }
  if (!current && !hasPermittedAuthor(context, records, merged)) {
    return {code: 'forbidden', message: 'createdBy must be a participant'};
  }
  return (
    findExceededLimit(records, current, merged) ??
    findExceededQuota(context, current, merged) ??
    merged
  );
}

function hasPermittedAuthor(
  context: PushContext,
  records: RecordIndex,
  record: SyncRecord,
): boolean {
  return (
    !('createdBy' in record) ||
    record.createdBy === context.userId ||
    (isRestoringOwner(context) &&
      records.get({type: 'participant', id: record.createdBy}) !== undefined)
  );
}

/** An expense or attachment takes its author from the session. A comment or like is never attributed to someone else. */
function assignAuthor(
  context: PushContext,
  records: RecordIndex,
  record: SyncRecord,
): SyncRecord {
  return !isTombstone(record) &&
    (record.type === 'expense' || record.type === 'attachment') &&
    !hasPermittedAuthor(context, records, record)
    ? {...record, createdBy: context.userId}
    : record;
}
