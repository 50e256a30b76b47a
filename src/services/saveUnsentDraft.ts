/** Appends the unconfirmed work of a removed ledger to another ledger's Chat, where it stays unconfirmed. */
import {v4 as createUuid} from 'uuid';
import {
  draftAttachmentTable,
  draftTable,
  messageTable,
} from '../database/chatTables';
import type {Transaction} from '../database/database';
import {enqueueRecognition} from '../database/recognitionJobRepository';
import type {UnsentDraft, UnsentText} from '../types/sync';
import {UserError} from '../utils/userError';
import type {FileCopy} from './attachments/attachmentFiles';
import {parseCaption, storeFileMessage} from './fileMessages';
import type {ServiceContext} from './serviceContext';
import {createMessage, createThreadWriter} from './threadWriter';

export async function saveUnsentDraft(
  transaction: Transaction,
  context: ServiceContext,
  ledgerId: string,
  {sourceMessage, recognitionJobs, ...draft}: UnsentDraft,
  copies: FileCopy[],
): Promise<void> {
  const thread = await createThreadWriter(transaction, context, ledgerId);
  // The message keeps its id, so that its other drafts find it.
  const message = sourceMessage && {...sourceMessage, ledgerId};
  if (message && !(await messageTable.findRow(transaction, message))) {
    await thread.appendMessage(message);
  }
  const newDraft = {...draft, ledgerId, id: createUuid()};
  const {id, createdAt} = await thread.appendDraft(newDraft);
  // Replaces the suggestions of `appendDraft` with the user's own values.
  await draftTable.upsertRows(transaction, [{...newDraft, createdAt}]);
  for (const {source, key} of copies) {
    await draftAttachmentTable.upsertRows(transaction, [
      {...source, ...key, expenseId: id},
    ]);
    const job = recognitionJobs.find(candidate => candidate.id === source.id);
    if (job) {
      await enqueueRecognition(transaction, key, job.messageContext);
    }
  }
}

/** A comment becomes a message without drafts. Other text is parsed, and throws if it exceeds a limit of a message. */
export async function saveUnsentText(
  transaction: Transaction,
  context: ServiceContext,
  ledgerId: string,
  {text, commentedExpense}: UnsentText,
): Promise<void> {
  if (commentedExpense) {
    const thread = await createThreadWriter(transaction, context, ledgerId);
    await thread.appendMessage(createMessage(context, {ledgerId, text}));
    return;
  }
  const [rejection] = parseCaption(context, text).rejections;
  if (rejection) {
    const {failure, limit = 0} = rejection;
    throw new UserError(`attachments.failures.${failure}`, {limit});
  }
  await storeFileMessage(transaction, context, {ledgerId, text});
}
