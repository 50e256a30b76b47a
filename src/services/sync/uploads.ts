/** Sends attachment files, apart from the records, so that a slow file never delays them. */
import {type Attachment, LIMITS} from '@tallygoose/core';
import {attachmentTable} from '../../database/recordTables';
import {
  deleteUploads,
  findNextUpload,
  findUpload,
  postponeUpload,
  postponeUploadsOverQuota,
  type Upload,
} from '../../database/uploadRepository';
import type {UnsentReason} from '../../types/sync';
import {hasErrorCode} from '../api/errors';
import {getOriginalPath} from '../attachmentPaths';
import {getAttachmentLocation} from '../attachments/attachmentFiles';
import type {ServiceContext} from '../serviceContext';
import {getRetryDelayMs} from './backoff';
import {preserveExpenses} from './preserveWork';

const MAX_RETRY_DELAY_MS = 60 * 60_000;
/** A sent file is sent again if no sync has confirmed it by then. */
const CONFIRMATION_TIMEOUT_MS = 10 * 60_000;

async function moveToUnsentChanges(
  {database, userId, getTimestamp}: ServiceContext,
  attachment: Attachment,
  reason: UnsentReason,
) {
  const {ledgerId, expenseId} = attachment;
  await database.runTransaction(async transaction => {
    // A sync may have confirmed the file during the request.
    const upload = await findUpload(transaction, attachment);
    if (upload) {
      const scope = {transaction, ledgerId, userId, getTimestamp};
      await preserveExpenses(
        scope,
        [expenseId],
        upload.isRestore ? 'restored' : reason,
      );
      await deleteUploads(transaction, [upload]);
    }
  });
}

async function sendFile(
  context: ServiceContext,
  upload: Upload,
  signal?: AbortSignal,
) {
  const {api, database, syncClient} = context;
  const {clock, fileStorage} = context.platform;
  const {ledgerId, attemptCount} = upload;
  const postponeBy = (delayMs: number) =>
    database.runTransaction(transaction =>
      postponeUpload(transaction, upload, clock.getTime() + delayMs),
    );

  const attachment = await attachmentTable.findRow(database, upload);
  const path =
    attachment &&
    getOriginalPath(
      getAttachmentLocation(context, upload),
      attachment.mimeType,
    );
  // A restore also enqueues attachments that this device never downloaded.
  if (!path || !(await fileStorage.hasFile(path))) {
    return database.runTransaction(transaction =>
      deleteUploads(transaction, [upload]),
    );
  }
  // Before the request, or a full disk would have the same file sent again every minute.
  await postponeBy(getRetryDelayMs(attemptCount + 1, MAX_RETRY_DELAY_MS));
  try {
    await api.uploadAttachment(
      attachment,
      await fileStorage.readFile(path),
      signal,
    );
    await postponeBy(CONFIRMATION_TIMEOUT_MS);
  } catch (error) {
    if (hasErrorCode(error, 'forbidden')) {
      await moveToUnsentChanges(context, attachment, 'forbidden');
    } else if (hasErrorCode(error, 'invalid_content', 'payload_too_large')) {
      await moveToUnsentChanges(context, attachment, 'invalid');
    } else if (hasErrorCode(error, 'storage_limit')) {
      await database.runTransaction(transaction =>
        postponeUploadsOverQuota(
          transaction,
          ledgerId,
          clock.getTime() + MAX_RETRY_DELAY_MS,
          error.limit ?? LIMITS.defaultAttachmentBytesPerAccount,
        ),
      );
    } else if (!hasErrorCode(error, 'not_found', 'revoked', 'deleted')) {
      throw error;
    }
  }
  // The sync confirms the file, or brings the change for which the server refused it.
  syncClient.requestSync();
}

/** Attempts the first upload that is due. Returns the delay until the next call, or undefined if none is waiting. */
export async function uploadNextFile(
  context: ServiceContext,
  signal?: AbortSignal,
): Promise<number | undefined> {
  const upload = await findNextUpload(context.database);
  if (!upload) {
    return undefined;
  }
  const delayMs = upload.dueTime - context.platform.clock.getTime();
  if (delayMs > 0) {
    return Math.min(delayMs, MAX_RETRY_DELAY_MS);
  }
  await sendFile(context, upload, signal);
  context.invalidateQueries(['outbox', 'unsentChange']);
  return 0;
}
