/** Selects what the next sync request carries. */
import {LIMITS, type SyncRecord} from '@tallygoose/core';
import {
  MAX_REQUEST_BYTES,
  PROTOCOL_VERSION,
  type SyncRequest,
} from '@tallygoose/core/protocol';
import {
  type LedgerCursor,
  listLedgerCursors,
} from '../../database/cursorRepository';
import type {Queryable} from '../../database/database';
import {
  listContentEntries,
  listLedgerEntries,
  type OutboxEntry,
} from '../../database/outboxRepository';
import {formatReference} from '../../database/recordReferences';
import {findRecords} from '../../database/recordRepository';

/** An upper bound of a ledger's ids, cursor and field names in a request. */
const LEDGER_OVERHEAD_BYTES = 300;

export interface QueuedChange extends OutboxEntry {
  record: SyncRecord;
}

export interface LedgerBatch extends LedgerCursor {
  changes: QueuedChange[];
}

/**
 * A ledger without a cursor sends only its own record. That creates the ledger or returns why it cannot sync, so the
 * backlog of an unavailable ledger is never sent, and never delays the others.
 */
async function readQueuedChanges(
  queryable: Queryable,
): Promise<QueuedChange[]> {
  const limit = LIMITS.changesPerSyncRequest;
  const entries = await listLedgerEntries(queryable, limit);
  entries.push(
    ...(await listContentEntries(queryable, limit - entries.length)),
  );
  const records = await findRecords(queryable, entries);
  const recordsByReference = new Map(
    records.map(record => [formatReference(record), record]),
  );
  // The dequeue triggers guarantee that each entry has its record.
  return entries.map(entry => ({
    ...entry,
    record: recordsByReference.get(formatReference(entry))!,
  }));
}

function takeWithinBytes(changes: QueuedChange[], maxByteCount: number) {
  const encoder = new TextEncoder();
  let byteCount = 0;
  return changes.filter(({record}) => {
    byteCount += encoder.encode(`${JSON.stringify(record)},`).length;
    return byteCount <= maxByteCount;
  });
}

/** Returns every ledger of the device, with changes up to the request's limits of count and bytes. */
export async function readBatches(
  queryable: Queryable,
): Promise<LedgerBatch[]> {
  const batches = new Map<string, LedgerBatch>();
  for (const cursor of await listLedgerCursors(queryable)) {
    batches.set(cursor.ledgerId, {...cursor, changes: []});
  }
  const changes = await readQueuedChanges(queryable);
  const ledgerCount =
    batches.size + changes.filter(({type}) => type === 'ledger').length;
  const maxByteCount = MAX_REQUEST_BYTES - ledgerCount * LEDGER_OVERHEAD_BYTES;
  for (const change of takeWithinBytes(changes, maxByteCount)) {
    const {ledgerId} = change;
    // Of a deleted ledger, only the tombstone is left.
    const batch: LedgerBatch = batches.get(ledgerId) ?? {
      ledgerId,
      cursor: null,
      isRestoring: false,
      changes: [],
    };
    batch.changes.push(change);
    batches.set(ledgerId, batch);
  }
  return [...batches.values()];
}

export function createSyncRequest(
  batches: readonly LedgerBatch[],
): SyncRequest {
  return {
    protocolVersion: PROTOCOL_VERSION,
    ledgers: batches.map(batch => ({
      ...batch,
      changes: batch.changes.map(change => change.record),
    })),
  };
}
