import {Semaphore} from 'async-mutex';
import type {AttachmentSummary} from '../../types/attachment';
import type {ClaimExpense} from '../../types/claim';
import type {ExportRequest} from '../../types/export';
import {type LocalizedMessage, UserError} from '../../utils/userError';
import {CONNECTION_ERROR_KEYS} from '../api/errors';
import {getThumbnailPath} from '../attachmentPaths';
import {getAttachmentLocation} from '../attachments/attachmentFiles';
import type {ServiceContext} from '../serviceContext';
import {ensureAttachmentFiles} from '../sync/downloads';
import {IncompleteExportError} from './incompleteExportError';

const CONCURRENCY = 3;

/** Downloads the attachments that are only on the server. Rejects with every expense that still lacks one. */
export async function downloadReceipts(
  context: ServiceContext,
  expenses: readonly ClaimExpense[],
  {signal, onStateChange}: ExportRequest,
): Promise<void> {
  const downloads: {expense: ClaimExpense; attachment: AttachmentSummary}[] =
    [];
  for (const expense of expenses) {
    for (const attachment of expense.attachments) {
      const path = getThumbnailPath(getAttachmentLocation(context, attachment));
      if (!(await context.platform.fileStorage.hasFile(path))) {
        downloads.push({expense, attachment});
      }
    }
  }

  let connectionFailure: LocalizedMessage | undefined;
  let completedCount = 0;

  /** Returns the reason for a failure. */
  async function downloadAttachment(attachment: AttachmentSummary) {
    if (signal.aborted || connectionFailure) {
      return connectionFailure;
    }
    onStateChange({
      step: 'downloading',
      completedCount,
      totalCount: downloads.length,
    });
    try {
      await ensureAttachmentFiles(context, attachment);
      completedCount++;
    } catch (error) {
      if (!(error instanceof UserError)) {
        throw error;
      }
      if (CONNECTION_ERROR_KEYS.includes(error.localizedMessage.key)) {
        connectionFailure = error.localizedMessage;
      }
      return error.localizedMessage;
    }
  }

  const reasons = new Map<ClaimExpense, LocalizedMessage>();
  const semaphore = new Semaphore(CONCURRENCY);
  await Promise.all(
    downloads.map(async ({expense, attachment}) => {
      const reason = await semaphore.runExclusive(() =>
        downloadAttachment(attachment),
      );
      if (reason) {
        reasons.set(expense, reason);
      }
    }),
  ).finally(() => semaphore.cancel());

  const failures = expenses.flatMap(expense => {
    const reason = reasons.get(expense);
    return reason ? {expense, reason} : [];
  });
  if (failures.length > 0) {
    throw new IncompleteExportError(failures);
  }
}
