import {isTombstone} from '@tallygoose/core';
import type {Rejection} from '@tallygoose/core/protocol';
import {findLedger} from '../../database/ledgerRepository';
import {findEntries} from '../../database/outboxRepository';
import {deleteRecordRows} from '../../database/recordRepository';
import {deleteTombstones} from '../../database/tombstoneRepository';
import type {UnsentReason} from '../../types/sync';
import type {LocalizedMessage} from '../../utils/userError';
import type {QueuedChange} from './batch';
import {
  type LedgerScope,
  preserveExpenses,
  storeServerRecords,
} from './preserveWork';

interface RejectedChange extends Rejection {
  change: QueuedChange;
}

const REASON_BY_CODE: Record<Rejection['code'], UnsentReason> = {
  invalid: 'invalid',
  forbidden: 'forbidden',
  record_deleted: 'expense_deleted',
  attachment_limit: 'attachment_limit',
  participant_limit: 'invalid',
};

/** Returns the expense to list in Unsent changes, unless reverting the change loses no content. */
function findLostWork({
  change: {record, isRestore},
  code,
  isOverQuota,
}: RejectedChange) {
  if (isTombstone(record) || (isRestore && code === 'record_deleted')) {
    return [];
  }
  const cause = isOverQuota ? 'push_quota' : REASON_BY_CODE[code];
  const reason = isRestore ? 'restored' : cause;
  if (record.type === 'expense') {
    return {expenseId: record.id, reason};
  }
  return record.type === 'attachment' ||
    (record.type === 'comment' && code === 'invalid' && !isRestore)
    ? {expenseId: record.expenseId, reason}
    : [];
}

const isRevertedDeletion = ({change, record}: RejectedChange) =>
  isTombstone(change.record) && !change.isRestore && record !== null;

/** Moves rejected work to Unsent changes, and reverts to the server's records. Returns a notice if that undoes a deletion. */
export async function applyRejections(
  scope: LedgerScope,
  changes: readonly QueuedChange[],
  rejections: readonly Rejection[],
): Promise<LocalizedMessage | undefined> {
  const {transaction, ledgerId} = scope;
  // A record that was written again during the request stays queued, and the next push decides on it.
  const entries = await findEntries(transaction, changes);
  const currentRevisions = new Set(entries.map(entry => entry.revision));
  const rejectedChanges = rejections.flatMap(rejection => {
    const change = changes[rejection.index];
    return change && currentRevisions.has(change.revision)
      ? {...rejection, change}
      : [];
  });

  const lostWork = rejectedChanges.flatMap(findLostWork);
  for (const reason of new Set(lostWork.map(work => work.reason))) {
    const expenseIds = lostWork
      .filter(work => work.reason === reason)
      .map(work => work.expenseId);
    await preserveExpenses(scope, expenseIds, reason);
  }

  await deleteTombstones(
    transaction,
    rejectedChanges.map(({change}) => change),
  );
  await deleteRecordRows(
    transaction,
    rejectedChanges.flatMap(({change, record}) => (record ? [] : change)),
  );
  await storeServerRecords(
    scope,
    rejectedChanges.flatMap(({record}) => record ?? []),
  );
  if (!rejectedChanges.some(isRevertedDeletion)) {
    return undefined;
  }
  const ledger = await findLedger(transaction, ledgerId);
  return ledger && {key: 'sync.deletionReverted', values: {name: ledger.name}};
}
