/** Sends picked or shared files to Chat: one draft for each, which the recognition queue then fills. */
import {exceedsLength, LIMITS, sanitizeText} from '@tallygoose/core';
import type {ExtractedDraft} from '@tallygoose/core/extraction';
import {draftAttachmentTable} from '../database/chatTables';
import type {Transaction} from '../database/database';
import {enqueueRecognition} from '../database/recognitionJobRepository';
import {findComposerText, saveComposerText} from '../database/threadRepository';
import type {ExternalFile} from '../platform/filePicker';
import type {ImportRejection} from '../types/attachment';
import type {Draft, Message} from '../types/draft';
import {UserError} from '../utils/userError';
import {
  importFiles,
  type ImportRequest,
  type ImportResult,
  limitAttachments,
} from './attachments/attachmentFiles';
import {
  extractFileDraft,
  NO_CONTENT,
  reportOmittedAmount,
} from './draftSuggestions';
import {
  createMessageInput,
  extractMessageDrafts,
  getMessageContext,
} from './messages';
import type {ServiceContext} from './serviceContext';
import {createDraft, createMessage, createThreadWriter} from './threadWriter';

interface Caption {
  /** Empty if there is none, or if it was rejected. */
  text: string;
  extractedDrafts: ExtractedDraft[];
  rejections: ImportRejection[];
}

const NO_CAPTION: Caption = {text: '', extractedDrafts: [], rejections: []};

/** Text that exceeds a limit is rejected on its own, so that a photo that was just taken is not lost with it. */
export function parseCaption(context: ServiceContext, input: string): Caption {
  const rejectCaption = (
    failure: ImportRejection['failure'],
    limit: number,
  ) => ({
    ...NO_CAPTION,
    rejections: [{fileName: '', failure, limit}],
  });
  const text = sanitizeText(input);
  if (text === '') {
    return NO_CAPTION;
  }
  if (exceedsLength(text, LIMITS.messageLength)) {
    return rejectCaption('textTooLong', LIMITS.messageLength);
  }
  const extractedDrafts = extractMessageDrafts(context, text);
  return extractedDrafts.length > LIMITS.draftsPerMessage
    ? rejectCaption('tooManyDrafts', LIMITS.draftsPerMessage)
    : {text, extractedDrafts, rejections: []};
}

const hasAmount = ({extractedDrafts}: Caption) =>
  extractedDrafts.some(({amount}) => amount !== null);

/** Returns whether `message` overrides the file of `draft`. The thread writer puts a first draft 1 ms after its message. */
export function isCaptionOfDraft(
  context: ServiceContext,
  message: Message,
  draft: Draft,
): boolean {
  const isFirstDraft =
    Date.parse(draft.createdAt) - Date.parse(message.createdAt) === 1;
  return isFirstDraft || !hasAmount(parseCaption(context, message.text));
}

/** Returns whether the accepted files and the accepted text would together give more drafts than one message may have. */
export function exceedsDraftLimit(
  context: ServiceContext,
  {files, text}: {files: readonly ExternalFile[]; text: string},
): boolean {
  const furtherExpenseCount =
    parseCaption(context, text).extractedDrafts.length - 1;
  return (
    furtherExpenseCount > 0 &&
    files.length + furtherExpenseCount > LIMITS.draftsPerMessage
  );
}

/**
 * Appends `text`, a draft for each file and for each further expense in `text`, and a reply that names what was left
 * out. Text with an amount describes one expense, so it overrides the first file only; other text overrides all files.
 * Returns whether `text` was stored.
 */
export async function storeFileMessage(
  transaction: Transaction,
  context: ServiceContext,
  {ledgerId, text}: {ledgerId: string; text: string},
  imported: ImportResult = {attachments: [], rejections: []},
): Promise<boolean> {
  const thread = await createThreadWriter(transaction, context, ledgerId);
  const messageContext = getMessageContext(context);
  const caption = parseCaption(context, text);
  const limit = LIMITS.draftsPerMessage;
  const accepted = limitAttachments(imported, limit, {
    failure: 'tooManyFiles',
    limit,
  });
  const message = caption.text
    ? createMessage(context, {ledgerId, text: caption.text})
    : null;
  if (message) {
    await thread.appendMessage(message);
  }
  const draftFields = {ledgerId, sourceMessageId: message && message.id};

  for (const [index, attachment] of accepted.attachments.entries()) {
    const fileContext = {
      ...messageContext,
      caption: index > 0 && hasAmount(caption) ? '' : caption.text,
    };
    // Until the file is read, its draft has what the caption states.
    const initialDraft = extractFileDraft(fileContext, NO_CONTENT);
    const {id: expenseId} = await thread.appendDraft(
      createDraft(context, initialDraft, {
        ...draftFields,
        recognitionStatus: 'pending',
      }),
    );
    await draftAttachmentTable.upsertRows(transaction, [
      {...attachment, expenseId},
    ]);
    await enqueueRecognition(transaction, attachment, fileContext);
  }
  const hasFiles = accepted.attachments.length > 0;
  for (const extractedDraft of caption.extractedDrafts.slice(
    hasFiles ? 1 : 0,
  )) {
    await thread.appendDraft(createDraft(context, extractedDraft, draftFields));
  }

  reportOmittedAmount(
    context,
    createMessageInput(context, caption.text),
    caption.extractedDrafts,
  );
  const rejections = [...accepted.rejections, ...caption.rejections];
  if (rejections.length > 0) {
    await thread.appendMessage(createMessage(context, {ledgerId, rejections}));
  }
  return message !== null;
}

/** During an import its text is stored at the start of the composer's, so that closing the app does not lose it. */
async function removeComposerPrefix(
  transaction: Transaction,
  {ledgerId, text}: {ledgerId: string; text: string},
) {
  const storedText = await findComposerText(transaction, ledgerId);
  if (storedText.startsWith(text)) {
    await saveComposerText(transaction, {
      ledgerId,
      text: storedText.slice(text.length).trimStart(),
    });
  }
}

/** Returns whether `text` was sent. It stays unsent if no file was usable. */
export async function sendFiles(
  context: ServiceContext,
  request: ImportRequest & {text: string},
): Promise<boolean> {
  if (exceedsDraftLimit(context, request)) {
    throw new UserError('chat.tooManyDrafts', {limit: LIMITS.draftsPerMessage});
  }
  const isTextSent = await importFiles(
    context,
    request,
    async (transaction, imported) => {
      const isTextStored = await storeFileMessage(
        transaction,
        context,
        imported.attachments.length > 0 ? request : {...request, text: ''},
        imported,
      );
      if (isTextStored) {
        await removeComposerPrefix(transaction, request);
      }
      return isTextStored;
    },
  );
  context.invalidateQueries(['draft']);
  return isTextSent ?? false;
}
