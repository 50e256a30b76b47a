/** Reads queued attachments one at a time. A job leaves the queue with its result, so a restart resumes it. */
import {exceedsLength, LIMITS} from '@tallygoose/core';
import {classifyAttachmentKind} from '@tallygoose/core/extraction';
import type {RecognizedContent} from '@tallygoose/core/recognition';
import {draftTable} from '../../database/chatTables';
import type {Transaction} from '../../database/database';
import {
  findNextRecognitionJob,
  recognitionJobTable,
} from '../../database/recognitionJobRepository';
import type {RecognitionJob} from '../../types/attachment';
import {createKeyedMutex} from '../../utils/createKeyedMutex';
import {
  extractFileDraft,
  mergeExtractedDraft,
  NO_CONTENT,
  reportOmittedAmount,
} from '../draftSuggestions';
import {recognizeAttachment} from '../import';
import type {ServiceContext} from '../serviceContext';
import {getAttachmentLocation} from './attachmentFiles';
import {findAttachment, updateAttachment} from './attachments';
import {truncateRecognizedText} from './storedText';

/** An image that exhausts the memory must not crash the app at every start. */
const MAX_ATTEMPT_COUNT = 3;

const runExclusive = createKeyedMutex();

/** Returns undefined once the job was stopped or its attachment deleted. */
async function findJobAttachment(
  transaction: Transaction,
  job: RecognitionJob,
) {
  return (
    (await recognitionJobTable.findRow(transaction, job)) &&
    findAttachment(transaction, job)
  );
}

async function readContent(
  context: ServiceContext,
  job: RecognitionJob,
): Promise<RecognizedContent> {
  const {database, platform} = context;
  const attachment = await database.runTransaction(async transaction => {
    const jobAttachment = await findJobAttachment(transaction, job);
    if (jobAttachment) {
      await recognitionJobTable.upsertRows(transaction, [
        {...job, attemptCount: job.attemptCount + 1},
      ]);
    }
    return jobAttachment;
  });
  if (!attachment || job.attemptCount >= MAX_ATTEMPT_COUNT) {
    return NO_CONTENT;
  }
  // The remaining pages of a stopped job are skipped.
  const recognizeText = async (imageUri: string) =>
    (await database.runTransaction(transaction =>
      findJobAttachment(transaction, job),
    ))
      ? platform.textRecognizer.recognizeText(imageUri)
      : NO_CONTENT;
  return recognizeAttachment(
    {fileStorage: platform.fileStorage, textRecognizer: {recognizeText}},
    getAttachmentLocation(context, attachment),
    attachment,
  ).catch(error => {
    console.warn('Text recognition failed', error);
    return NO_CONTENT;
  });
}

/** The draft is extracted from the whole text, also when only part of it is stored. Returns false for a stopped job. */
async function storeContent(
  transaction: Transaction,
  context: ServiceContext,
  job: RecognitionJob,
  {text, qrPayloads}: RecognizedContent,
): Promise<boolean> {
  const attachment = await findJobAttachment(transaction, job);
  await recognitionJobTable.deleteRows(transaction, [job]);
  if (!attachment) {
    return false;
  }
  // Any other kind than the initial one is the user's choice.
  const kind =
    attachment.kind === 'receipt'
      ? classifyAttachmentKind(text, qrPayloads)
      : attachment.kind;
  await updateAttachment(
    transaction,
    attachment,
    {kind, ocrText: truncateRecognizedText(text)},
    context.getTimestamp(),
  );

  const draft = await draftTable.findRow(transaction, {
    ledgerId: attachment.ledgerId,
    id: attachment.expenseId,
  });
  if (draft?.recognitionStatus !== 'pending' || !job.messageContext) {
    return true;
  }
  const extractedDraft = extractFileDraft(job.messageContext, {
    text,
    qrPayloads,
  });
  const mergedDraft = await mergeExtractedDraft(
    transaction,
    context,
    draft,
    extractedDraft,
  );
  await draftTable.upsertRows(transaction, [
    {
      ...mergedDraft,
      recognitionStatus: extractedDraft.amount === null ? 'unreadable' : null,
    },
  ]);
  reportOmittedAmount(
    context,
    {...job.messageContext, source: 'ocr', text, qrPayloads},
    [mergedDraft],
  );
  return true;
}

/** Resolves when the queue is empty. */
export function runRecognitionQueue(context: ServiceContext): Promise<void> {
  const {database} = context;
  return runExclusive(database, async () => {
    for (;;) {
      const job = await findNextRecognitionJob(database);
      if (!job) {
        return;
      }
      const content = await readContent(context, job);
      const isStored = await database.runTransaction(transaction =>
        storeContent(transaction, context, job, content),
      );
      context.invalidateQueries(['draft', 'attachment']);
      const limit = LIMITS.recognizedTextLength;
      if (isStored && exceedsLength(content.text, limit)) {
        context.showNotice({key: 'attachments.textTruncated', values: {limit}});
      }
    }
  });
}
