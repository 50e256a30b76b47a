import {mergeRecords, type SyncRecord} from '@tallygoose/core';
import type {LedgerPage} from '@tallygoose/core/protocol';
import {saveCursor} from '../../database/cursorRepository';
import type {Queryable} from '../../database/database';
import {deleteEntries, findEntries} from '../../database/outboxRepository';
import {formatReference} from '../../database/recordReferences';
import {findRecords} from '../../database/recordRepository';
import {deleteUploads} from '../../database/uploadRepository';
import type {LocalizedMessage} from '../../utils/userError';
import {applyRejections} from './applyRejections';
import type {QueuedChange} from './batch';
import {type LedgerScope, storeServerRecords} from './preserveWork';
import {resolveRestoredChanges} from './restore';

/** A record that is not queued has no local change, so only the queued ones are read and merged. */
async function mergeWithQueuedChanges(
  queryable: Queryable,
  serverRecords: readonly SyncRecord[],
) {
  const entries = await findEntries(queryable, serverRecords);
  const localRecords = await findRecords(queryable, entries);
  const localRecordsByReference = new Map(
    localRecords.map(record => [formatReference(record), record]),
  );
  return serverRecords.flatMap(serverRecord => {
    const localRecord = localRecordsByReference.get(
      formatReference(serverRecord),
    );
    const mergedRecord = localRecord
      ? mergeRecords(serverRecord, localRecord)
      : serverRecord;
    // Only a queued tombstone wins whole. Storing it as the server's would erase children that a rejection needs.
    return mergedRecord === localRecord ? [] : mergedRecord;
  });
}

/** Applies the outcome of the push, then the pulled records, then the cursor. Returns a notice for the user, if any. */
export async function applyPage(
  scope: LedgerScope,
  sentChanges: readonly QueuedChange[],
  page: LedgerPage,
): Promise<LocalizedMessage | undefined> {
  const {transaction, ledgerId} = scope;
  const notice =
    page.rejections.length > 0
      ? await applyRejections(scope, sentChanges, page.rejections)
      : undefined;
  await deleteEntries(transaction, sentChanges);
  await storeServerRecords(
    scope,
    await mergeWithQueuedChanges(transaction, page.records),
  );
  // An upload ends here rather than with its PUT, so that the cursor covers it and a restore that loses it is detected.
  await deleteUploads(
    transaction,
    page.uploadedAttachmentIds.map(id => ({ledgerId, id})),
  );
  await resolveRestoredChanges(scope, page);
  await saveCursor(transaction, page);
  return notice;
}
