import type {RecordKey} from '@tallygoose/core';
import {Semaphore} from 'async-mutex';
import {enqueueFileDeletion} from '../../database/fileDeletionRepository';
import {attachmentTable} from '../../database/recordTables';
import {UserError} from '../../utils/userError';
import {callApi} from '../api/callApi';
import {getOriginalPath, getThumbnailPath} from '../attachmentPaths';
import {getAttachmentLocation} from '../attachments/attachmentFiles';
import {derivePreviews, ImportError} from '../import';
import type {ServiceContext} from '../serviceContext';
import {assertExists} from '../validation';

/** Bounds the memory that files and their decoded images take while a list scrolls. */
const downloadSemaphore = new Semaphore(3);
const runningDownloads = new Map<string, Promise<void>>();
let requestCount = 0;

async function downloadFiles(context: ServiceContext, key: RecordKey) {
  const {database, platform} = context;
  const location = getAttachmentLocation(context, key);
  const attachment = await attachmentTable.findRow(database, key);
  assertExists(attachment);
  const originalPath = getOriginalPath(location, attachment.mimeType);
  if (!(await platform.fileStorage.hasFile(originalPath))) {
    const bytes = await callApi(
      context,
      api => api.downloadAttachment(attachment),
      {
        not_found: {key: 'sync.errors.receiptNotUploaded'},
      },
    );
    // The attachment, or the whole profile, may have left the device during the download.
    assertExists(await attachmentTable.findRow(database, key));
    await platform.fileStorage.writeFile(originalPath, bytes);
  }
  try {
    await derivePreviews(platform, location, attachment);
  } catch (error) {
    throw error instanceof ImportError
      ? new UserError('sync.errors.receiptUnreadable')
      : error;
  } finally {
    // The deletion queue keeps the files if the attachment still exists.
    await database.runTransaction(transaction =>
      enqueueFileDeletion(transaction, key),
    );
  }
  context.invalidateQueries(['attachmentFile']);
}

/**
 * Resolves once the original, the page images and the thumbnail are on the device, where they then stay. Rejects with a
 * `UserError` that names why they are unavailable.
 */
export async function ensureAttachmentFiles(
  context: ServiceContext,
  key: RecordKey,
): Promise<void> {
  const thumbnailPath = getThumbnailPath(getAttachmentLocation(context, key));
  if (await context.platform.fileStorage.hasFile(thumbnailPath)) {
    return;
  }
  // The latest request has the highest priority: earlier ones have probably scrolled out of view.
  const download =
    runningDownloads.get(thumbnailPath) ??
    downloadSemaphore
      .runExclusive(() => downloadFiles(context, key), 1, ++requestCount)
      .finally(() => runningDownloads.delete(thumbnailPath));
  runningDownloads.set(thumbnailPath, download);
  await download;
}
