import {formatOffsetDateTime, LIMITS, toInstant} from '@tallygoose/core';
import {
  extractDrafts,
  type ExtractedDraft,
  hasOversizedAmount,
} from '@tallygoose/core/extraction';
import {v4 as createUuid} from 'uuid';
import {draftTable, messageTable} from '../database/chatTables';
import type {Transaction} from '../database/database';
import {findPinnedTag} from '../database/tagRepository';
import {
  findLastMessageTime,
  saveComposerText,
  toDraftItems,
} from '../database/threadRepository';
import {resolveLocale} from '../i18n/resolveLocale';
import type {MessageContext} from '../types/attachment';
import type {Draft, Message} from '../types/draft';
import type {ThreadItem} from '../types/thread';
import {UserError} from '../utils/userError';
import {suggestDraftFields} from './draftSuggestions';
import type {ServiceContext} from './serviceContext';
import {assertPermission, validateText} from './validation';

export function getMessageContext({
  platform: {clock, languageTag},
  settings,
}: ServiceContext): MessageContext {
  return {
    sentAt: formatOffsetDateTime(
      toInstant(clock.getTime()),
      clock.getUtcOffsetMinutes(),
    ),
    timeZone: clock.getTimeZone(),
    locale: resolveLocale(settings.locale, languageTag),
  };
}

export function extractMessageDrafts(
  context: ServiceContext,
  text: string,
): ExtractedDraft[] {
  return extractDrafts({
    ...getMessageContext(context),
    source: 'message',
    text,
  });
}

/** Names the cause of an empty amount that `text` does state. */
export function reportOversizedAmount(
  context: ServiceContext,
  {text, extractedDrafts}: {text: string; extractedDrafts: ExtractedDraft[]},
): void {
  if (
    extractedDrafts.some(({amount}) => amount === null) &&
    hasOversizedAmount({...getMessageContext(context), text})
  ) {
    context.showNotice({key: 'expenseForm.amountErrors.tooLarge'});
  }
}

/** Returns functions that append to a thread and resolve with the new item. Throws unless the user may add expenses. */
export async function createThreadWriter(
  transaction: Transaction,
  context: ServiceContext,
  ledgerId: string,
) {
  const {platform, userId, getTimestamp} = context;
  await assertPermission(transaction, {ledgerId, userId}, 'editExpenses');
  const pinnedTag = await findPinnedTag(transaction, ledgerId);

  // Items are 1 ms apart. They follow the last message and its confirmed drafts even if the clock goes back.
  const lastMessageTime = await findLastMessageTime(transaction, ledgerId);
  let nextTime = Math.max(
    getTimestamp(),
    lastMessageTime
      ? Date.parse(lastMessageTime) + LIMITS.draftsPerMessage + 1
      : 0,
  );
  const createBaseFields = () => ({
    ledgerId,
    id: createUuid(),
    createdAt: toInstant(nextTime++),
  });

  return {
    async appendMessage(
      content: Partial<Pick<Message, 'text' | 'rejections'>>,
    ) {
      const message = {
        ...createBaseFields(),
        text: '',
        rejections: [],
        ...content,
      };
      await messageTable.upsertRows(transaction, [message]);
      return message;
    },
    async appendDraft(
      extractedDraft: ExtractedDraft,
      sourceMessageId: Draft['sourceMessageId'],
      recognitionStatus: Draft['recognitionStatus'] = null,
    ) {
      const draft: Draft = {
        ...(await suggestDraftFields(transaction, context, extractedDraft)),
        ...createBaseFields(),
        sourceMessageId,
        recognitionStatus,
        utcOffsetMinutes: platform.clock.getUtcOffsetMinutes(),
        note: '',
        tags: pinnedTag ? [pinnedTag] : [],
        editedFields: [],
      };
      await draftTable.upsertRows(transaction, [draft]);
      return draft;
    },
  };
}

/** Stores a typed, spoken or pasted message, with a draft for each expense that it lists. Returns them newest first. */
export async function sendMessage(
  context: ServiceContext,
  input: {ledgerId: string; text: string; clearsComposer?: boolean},
): Promise<ThreadItem[]> {
  const {ledgerId} = input;
  const text = validateText(input.text, LIMITS.messageLength);
  const extractedDrafts = extractMessageDrafts(context, text);
  if (extractedDrafts.length > LIMITS.draftsPerMessage) {
    throw new UserError('chat.tooManyDrafts', {limit: LIMITS.draftsPerMessage});
  }
  return context.database.runTransaction(async transaction => {
    const thread = await createThreadWriter(transaction, context, ledgerId);
    const message = await thread.appendMessage({text});
    const drafts: Draft[] = [];
    for (const extractedDraft of extractedDrafts) {
      drafts.unshift(await thread.appendDraft(extractedDraft, message.id));
    }
    reportOversizedAmount(context, {text, extractedDrafts});
    if (input.clearsComposer) {
      await saveComposerText(transaction, {ledgerId, text: ''});
    }
    return [
      ...(await toDraftItems(transaction, drafts)),
      {...message, type: 'message'},
    ];
  });
}
