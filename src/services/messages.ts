import {formatOffsetDateTime, LIMITS, toInstant} from '@tallygoose/core';
import {type ExtractedDraft, extractDrafts} from '@tallygoose/core/extraction';
import {v4 as createUuid} from 'uuid';
import {draftTable, messageTable} from '../database/chatTables';
import type {Queryable} from '../database/database';
import {findMerchantCategory} from '../database/suggestionRepository';
import {findPinnedTag} from '../database/tagRepository';
import {findLastMessageTime} from '../database/threadRepository';
import {resolveLocale} from '../i18n/resolveLocale';
import type {Draft} from '../types/draft';
import {UserError} from '../utils/userError';
import type {ServiceContext} from './serviceContext';
import {assertPermission, validateText} from './validation';

/** A message's drafts follow it at intervals of 1 ms, and the next message follows them even if the clock goes back. */
async function getNextMessageTime(
  queryable: Queryable,
  ledgerId: string,
  timestamp: number,
): Promise<number> {
  const lastMessageTime = await findLastMessageTime(queryable, ledgerId);
  return lastMessageTime
    ? Math.max(
        timestamp,
        Date.parse(lastMessageTime) + LIMITS.draftsPerMessage + 1,
      )
    : timestamp;
}

/** The user's last choice for the merchant outranks the parser, which outranks the default. */
async function suggestCategory(
  queryable: Queryable,
  {userId, settings}: ServiceContext,
  {merchant, category}: ExtractedDraft,
) {
  const confirmedCategory = merchant
    ? await findMerchantCategory(queryable, userId, merchant)
    : undefined;
  return confirmedCategory ?? category ?? settings.defaultCategory;
}

/** Stores a typed, spoken or pasted message, with a draft for each expense that it lists. */
export async function sendMessage(
  context: ServiceContext,
  input: {ledgerId: string; text: string},
): Promise<void> {
  const {database, platform, settings, userId, getTimestamp} = context;
  const {ledgerId} = input;
  const text = validateText(input.text, LIMITS.messageLength);
  const utcOffsetMinutes = platform.clock.getUtcOffsetMinutes();
  const extractedDrafts = extractDrafts({
    source: 'message',
    text,
    sentAt: formatOffsetDateTime(
      toInstant(platform.clock.getTime()),
      utcOffsetMinutes,
    ),
    timeZone: platform.clock.getTimeZone(),
    locale: resolveLocale(settings.locale, platform.languageTag),
  });
  if (extractedDrafts.length > LIMITS.draftsPerMessage) {
    throw new UserError('chat.tooManyDrafts', {limit: LIMITS.draftsPerMessage});
  }

  await database.runTransaction(async transaction => {
    await assertPermission(transaction, {ledgerId, userId}, 'editExpenses');
    const messageId = createUuid();
    const messageTime = await getNextMessageTime(
      transaction,
      ledgerId,
      getTimestamp(),
    );
    const pinnedTag = await findPinnedTag(transaction, ledgerId);
    const drafts: Draft[] = [];
    for (const extractedDraft of extractedDrafts) {
      drafts.push({
        ...extractedDraft,
        ledgerId,
        id: createUuid(),
        sourceMessageId: messageId,
        utcOffsetMinutes,
        merchant: extractedDraft.merchant ?? '',
        category: await suggestCategory(transaction, context, extractedDraft),
        note: '',
        tags: pinnedTag ? [pinnedTag] : [],
        editedFields: [],
        createdAt: toInstant(messageTime + drafts.length + 1),
      });
    }
    await messageTable.upsertRows(transaction, [
      {ledgerId, id: messageId, text, createdAt: toInstant(messageTime)},
    ]);
    await draftTable.upsertRows(transaction, drafts);
  });
}
