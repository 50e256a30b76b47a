/**
 * The life cycle of attachment files. Files are in the deletion queue whenever no row may refer to them: from before
 * their import, and from the transaction that deletes their row. So an interruption leaks no file.
 */
import {type RecordKey, toInstant} from '@tallygoose/core';
import {v4 as createUuid} from 'uuid';
import type {Transaction} from '../../database/database';
import {
  dequeueFileDeletions,
  enqueueFileDeletion,
  listFileDeletions,
} from '../../database/fileDeletionRepository';
import type {ExternalFile} from '../../platform/filePicker';
import type {
  AttachmentSummary,
  AttachmentUris,
  DraftAttachment,
  ImportObserver,
  ImportRejection,
} from '../../types/attachment';
import {copyDirectory} from '../../utils/copyDirectory';
import {createKeyedMutex} from '../../utils/createKeyedMutex';
import {
  type AttachmentLocation,
  getAttachmentDirectory,
  getPageImagePaths,
  getThumbnailPath,
} from '../attachmentPaths';
import {importAttachment, ImportError} from '../import';
import type {ServiceContext} from '../serviceContext';

export interface ImportRequest extends ImportObserver {
  ledgerId: string;
  files: readonly ExternalFile[];
}

/** An attachment whose files are stored, before it has a draft or an expense. */
type ImportedAttachment = Omit<DraftAttachment, 'expenseId'> & {
  fileName: string;
};

export interface ImportResult {
  attachments: ImportedAttachment[];
  rejections: ImportRejection[];
}

export interface FileCopy {
  source: DraftAttachment;
  key: RecordKey;
}

/** Keeps the queue from deleting the files of an import or a copy that has not committed yet. */
export const runFileOperation = createKeyedMutex();

export function getAttachmentLocation(
  {storageId}: Pick<ServiceContext, 'storageId'>,
  {ledgerId, id}: RecordKey,
): AttachmentLocation {
  return {storageId, ledgerId, attachmentId: id};
}

async function importFile(
  context: ServiceContext,
  ledgerId: string,
  file: ExternalFile,
  timestamp: number,
): Promise<ImportedAttachment> {
  const key = {ledgerId, id: createUuid()};
  await context.database.runTransaction(transaction =>
    enqueueFileDeletion(transaction, key),
  );
  const location = getAttachmentLocation(context, key);
  return {
    ...key,
    ...(await importAttachment(context.platform, location, file)),
    fileName: file.name,
    kind: 'receipt',
    ocrText: '',
    createdAt: toInstant(timestamp),
  };
}

/**
 * Copies `files` to permanent storage, then calls `commit` in a transaction. A faulty file becomes a rejection, and
 * files that `commit` gives no row are deleted later. Resolves with undefined when `signal` aborts.
 */
export function importFiles<Result>(
  context: ServiceContext,
  {ledgerId, files, signal, onProgress}: ImportRequest,
  commit: (transaction: Transaction, result: ImportResult) => Promise<Result>,
): Promise<Result | undefined> {
  return runFileOperation(context.database, async () => {
    const result: ImportResult = {attachments: [], rejections: []};
    const timestamp = context.getTimestamp();
    for (const [index, file] of files.entries()) {
      onProgress?.(index);
      try {
        result.attachments.push(
          await importFile(context, ledgerId, file, timestamp + index),
        );
      } catch (error) {
        if (!(error instanceof ImportError)) {
          throw error;
        }
        const {failure, limit} = error;
        result.rejections.push({fileName: file.name, failure, limit});
      }
      if (signal?.aborted) {
        return undefined;
      }
    }
    return context.database.runTransaction(transaction =>
      commit(transaction, result),
    );
  });
}

/** Turns the attachments after the first `maxCount` into rejections. */
export function limitAttachments(
  {attachments, rejections}: ImportResult,
  maxCount: number,
  reason: Omit<ImportRejection, 'fileName'>,
): ImportResult {
  return {
    attachments: attachments.slice(0, maxCount),
    rejections: [
      ...rejections,
      ...attachments
        .slice(maxCount)
        .map(({fileName}) => ({fileName, ...reason})),
    ],
  };
}

/** Copies the files of `sources` to a ledger, under new ids. The deletion queue removes each copy that gets no row. */
export async function copyFiles(
  context: ServiceContext,
  sources: DraftAttachment[],
  ledgerId: string,
): Promise<FileCopy[]> {
  const {database, platform} = context;
  const getDirectory = (key: RecordKey) =>
    getAttachmentDirectory(getAttachmentLocation(context, key));
  const copies = sources.map(source => ({
    source,
    key: {ledgerId, id: createUuid()},
  }));
  for (const {source, key} of copies) {
    await database.runTransaction(transaction =>
      enqueueFileDeletion(transaction, key),
    );
    await copyDirectory(
      platform.fileStorage,
      getDirectory(source),
      getDirectory(key),
    );
  }
  return copies;
}

/** Runs the deletion queue. A directory that cannot be deleted stays in it. */
export function deleteUnusedFiles(context: ServiceContext): Promise<void> {
  const {database, platform} = context;
  return runFileOperation(database, async () => {
    const entries = await listFileDeletions(database);
    if (entries.length === 0) {
      return;
    }
    const unusedKeys = entries.filter(({isReferenced}) => !isReferenced);
    const outcomes = await Promise.allSettled(
      unusedKeys.map(key =>
        platform.fileStorage.deleteDirectory(
          getAttachmentDirectory(getAttachmentLocation(context, key)),
        ),
      ),
    );
    const deletedKeys = unusedKeys.filter(
      (_, index) => outcomes[index]?.status === 'fulfilled',
    );
    await database.runTransaction(transaction =>
      dequeueFileDeletions(transaction, deletedKeys),
    );
    // An attachment returns without its files when the server rejects its deletion.
    if (deletedKeys.length > 0) {
      context.invalidateQueries(['attachmentFile']);
    }
  });
}

/** Returns null while the files are only on the server. */
export async function findAttachmentUris(
  context: ServiceContext,
  attachment: AttachmentSummary,
): Promise<AttachmentUris | null> {
  const {fileStorage} = context.platform;
  const location = getAttachmentLocation(context, attachment);
  const thumbnailPath = getThumbnailPath(location);
  if (!(await fileStorage.hasFile(thumbnailPath))) {
    return null;
  }
  return {
    thumbnailUri: await fileStorage.getFileUri(thumbnailPath),
    pageUris: await Promise.all(
      getPageImagePaths(location, attachment).map(path =>
        fileStorage.getFileUri(path),
      ),
    ),
  };
}
