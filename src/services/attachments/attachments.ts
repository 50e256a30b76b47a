/** Edits of attachments. Each works on a draft's and on an expense's, because Confirm can come while it is under way. */
import {
  type Attachment,
  type AttachmentKind,
  attachmentSchema,
  createRecord,
  createTombstone,
  LIMITS,
  type RecordKey,
  updateRecord,
} from '@tallygoose/core';
import {
  includeAttachments,
  includeDraftAttachments,
} from '../../database/attachmentRepository';
import {draftAttachmentTable, draftTable} from '../../database/chatTables';
import type {Queryable, Transaction} from '../../database/database';
import {enqueueRecognition} from '../../database/recognitionJobRepository';
import {saveLocalChanges} from '../../database/recordRepository';
import {attachmentTable, expenseTable} from '../../database/recordTables';
import type {DraftAttachment, ImportRejection} from '../../types/attachment';
import type {Profile} from '../profile';
import type {ServiceContext} from '../serviceContext';
import {assertExists, assertPermission} from '../validation';
import {
  importFiles,
  type ImportRequest,
  limitAttachments,
} from './attachmentFiles';

const isRecord = (attachment: DraftAttachment): attachment is Attachment =>
  'type' in attachment;

export function createAttachmentRecord(
  {userId, getTimestamp}: Profile,
  attachment: DraftAttachment,
): Attachment {
  return attachmentSchema.parse(
    createRecord(
      'attachment',
      {...attachment, createdBy: userId},
      getTimestamp(),
    ),
  );
}

export async function findAttachment(
  queryable: Queryable,
  key: RecordKey,
): Promise<DraftAttachment | Attachment | undefined> {
  return (
    (await draftAttachmentTable.findRow(queryable, key)) ??
    attachmentTable.findRow(queryable, key)
  );
}

export async function updateAttachment(
  transaction: Transaction,
  attachment: DraftAttachment | Attachment,
  changes: Partial<Pick<Attachment, 'kind' | 'ocrText'>>,
  timestamp: number,
): Promise<void> {
  if (!isRecord(attachment)) {
    return draftAttachmentTable.upsertRows(transaction, [
      {...attachment, ...changes},
    ]);
  }
  const updatedAttachment = updateRecord(attachment, changes, timestamp);
  if (updatedAttachment !== attachment) {
    await saveLocalChanges(transaction, [updatedAttachment]);
  }
}

/** Returns the files that were left out. The others are recognized later, for search and for their kind. */
export async function addAttachments(
  context: ServiceContext,
  request: ImportRequest & {expenseId: string},
): Promise<ImportRejection[]> {
  const {userId} = context;
  const {ledgerId, expenseId} = request;
  const ownerKey = {ledgerId, id: expenseId};
  const result = await importFiles(
    context,
    request,
    async (transaction, imported) => {
      await assertPermission(transaction, {ledgerId, userId}, 'editExpenses');
      const draft = await draftTable.findRow(transaction, ownerKey);
      const [owner] = draft
        ? await includeDraftAttachments(transaction, [draft])
        : await includeAttachments(
            transaction,
            await expenseTable.findRows(transaction, [ownerKey]),
          );
      assertExists(owner);
      const limit = LIMITS.attachmentsPerExpense;
      const accepted = limitAttachments(
        imported,
        Math.max(0, limit - owner.attachments.length),
        {failure: 'tooManyAttachments', limit},
      );
      for (const importedAttachment of accepted.attachments) {
        const attachment = {...importedAttachment, expenseId};
        await (draft
          ? draftAttachmentTable.upsertRows(transaction, [attachment])
          : saveLocalChanges(transaction, [
              createAttachmentRecord(context, attachment),
            ]));
        await enqueueRecognition(transaction, attachment, null);
      }
      return accepted;
    },
  );
  context.invalidateQueries(['attachment']);
  return result?.rejections ?? [];
}

export function changeAttachmentKind(
  {database, userId, getTimestamp}: ServiceContext,
  {ledgerId, id, kind}: RecordKey & {kind: AttachmentKind},
): Promise<void> {
  return database.runTransaction(async transaction => {
    await assertPermission(transaction, {ledgerId, userId}, 'editExpenses');
    const attachment = await findAttachment(transaction, {ledgerId, id});
    assertExists(attachment);
    await updateAttachment(transaction, attachment, {kind}, getTimestamp());
  });
}

/** Idempotent. */
export function removeAttachment(
  {database, userId}: ServiceContext,
  {ledgerId, id}: RecordKey,
): Promise<void> {
  return database.runTransaction(async transaction => {
    await assertPermission(transaction, {ledgerId, userId}, 'editExpenses');
    const attachment = await findAttachment(transaction, {ledgerId, id});
    if (attachment) {
      await (isRecord(attachment)
        ? saveLocalChanges(transaction, [
            createTombstone('attachment', attachment),
          ])
        : draftAttachmentTable.deleteRows(transaction, [attachment]));
    }
  });
}
