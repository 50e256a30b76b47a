/** One `POST /sync`: reads a batch, sends it, and applies each ledger's result in a transaction of its own. */
import {createTombstone, isTombstone} from '@tallygoose/core';
import type {LedgerFailure, LedgerSyncResult} from '@tallygoose/core/protocol';
import {saveLedgerProblem, trackLedger} from '../../database/cursorRepository';
import type {Transaction} from '../../database/database';
import {findLedger} from '../../database/ledgerRepository';
import {
  countPushableEntries,
  deleteEntries,
  enqueueChanges,
} from '../../database/outboxRepository';
import {deleteLedgerRows} from '../../database/recordRepository';
import {findTombstones} from '../../database/tombstoneRepository';
import {DATA_TAGS, type DataTag} from '../../types/dataTags';
import type {LocalizedMessage} from '../../utils/userError';
import type {ServiceContext} from '../serviceContext';
import {applyPage} from './applyPage';
import {createSyncRequest, type LedgerBatch, readBatches} from './batch';
import {removeLedger} from './ledgerRemoval';
import type {LedgerScope} from './preserveWork';
import {startRestore} from './restore';

interface RoundOutcome {
  /** Another round would push or pull more. */
  hasMore: boolean;
  transferredCount: number;
  remainingCount: number;
}

async function findLedgerTombstone(transaction: Transaction, ledgerId: string) {
  const [tombstone] = await findTombstones(transaction, [
    createTombstone('ledger', {ledgerId, id: ledgerId}),
  ]);
  return tombstone;
}

async function applyFailure(
  scope: LedgerScope,
  batch: LedgerBatch,
  {status}: LedgerFailure,
) {
  const {transaction, ledgerId} = scope;
  if (status === 'revoked' || status === 'deleted') {
    return removeLedger(scope, status);
  }
  if (batch.cursor !== null) {
    await startRestore(scope);
  }
  if (status !== 'reset') {
    const ledger = await findLedger(transaction, ledgerId);
    // Without its own record the ledger was never shown, so it holds nothing of the user's.
    await (ledger
      ? saveLedgerProblem(transaction, ledgerId, status)
      : deleteLedgerRows(transaction, ledgerId));
  }
  return undefined;
}

/** Returns a notice for the user, if there is one. */
async function applyResult(
  scope: LedgerScope,
  batch: LedgerBatch,
  result: LedgerSyncResult,
): Promise<LocalizedMessage | void> {
  // Any answer to a tombstone settles it. If the ledger was deleted during the request, its tombstone stays queued.
  if (await findLedgerTombstone(scope.transaction, scope.ledgerId)) {
    return deleteEntries(scope.transaction, batch.changes);
  }
  return result.status === 'ok'
    ? applyPage(scope, batch.changes, result)
    : applyFailure(scope, batch, result);
}

/** Returns no tags exactly when applying `result` would change nothing. */
function listAffectedTags(
  {cursor, changes, isRestoring}: LedgerBatch,
  result: LedgerSyncResult,
): readonly DataTag[] {
  if (result.status !== 'ok') {
    return result.status === 'revoked' || result.status === 'deleted'
      ? DATA_TAGS
      : ['outbox'];
  }
  const {records, rejections} = result;
  if (rejections.length > 0 || records.some(isTombstone)) {
    return DATA_TAGS;
  }
  const isUnchanged =
    result.cursor === cursor && changes.length === 0 && !isRestoring;
  return isUnchanged
    ? []
    : ['outbox', 'unsentChange', ...new Set(records.map(({type}) => type))];
}

/** `reportChanges` is called after each commit, so that it also covers a round that fails halfway. */
export async function runSyncRound(
  context: ServiceContext,
  reportChanges: (tags: readonly DataTag[]) => void,
  signal?: AbortSignal,
): Promise<RoundOutcome> {
  const {api, database, userId, getTimestamp} = context;
  const batches = await database.runTransaction(readBatches);
  const {ledgers: results, unlistedLedgerIds} = await context.calibrateClock(
    () => api.syncLedgers(createSyncRequest(batches), signal),
  );

  const outcome = {
    hasMore: unlistedLedgerIds.length > 0,
    transferredCount: 0,
    remainingCount: 0,
  };
  for (const [index, result] of results.entries()) {
    const batch = batches[index]!;
    const tags = listAffectedTags(batch, result);
    if (tags.length > 0) {
      const notice = await database.runTransaction(transaction =>
        applyResult(
          {transaction, ledgerId: batch.ledgerId, userId, getTimestamp},
          batch,
          result,
        ),
      );
      reportChanges(tags);
      if (notice) {
        context.showNotice(notice);
      }
    }
    if (result.status === 'ok') {
      // Pushed changes return in the page, and count once.
      outcome.transferredCount += Math.max(
        batch.changes.length,
        result.records.length,
      );
      outcome.remainingCount += result.remainingCount;
    }
    outcome.hasMore ||=
      result.status === 'ok' ? result.hasMore : result.status === 'reset';
  }

  for (const ledgerId of unlistedLedgerIds) {
    await database.runTransaction(async transaction => {
      const tombstone = await findLedgerTombstone(transaction, ledgerId);
      await (tombstone
        ? enqueueChanges(transaction, [tombstone])
        : trackLedger(transaction, ledgerId));
    });
  }
  const queuedCount = await countPushableEntries(database);
  outcome.remainingCount += queuedCount;
  outcome.hasMore ||= queuedCount > 0;
  return outcome;
}
