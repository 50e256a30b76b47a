/** Creates messages and drafts, and appends them to a ledger's thread. */
import {LIMITS, toInstant} from '@tallygoose/core';
import type {ExtractedDraft} from '@tallygoose/core/extraction';
import {v4 as createUuid} from 'uuid';
import {draftTable, messageTable} from '../database/chatTables';
import type {Transaction} from '../database/database';
import {findPinnedTag} from '../database/tagRepository';
import {findLastMessageTime} from '../database/threadRepository';
import type {Draft, Message} from '../types/draft';
import {applyDefaultFields, suggestDraftFields} from './draftSuggestions';
import type {ServiceContext} from './serviceContext';
import {assertPermission} from './validation';

const createBaseFields = ({getTimestamp}: ServiceContext) => ({
  id: createUuid(),
  createdAt: toInstant(getTimestamp()),
});

export function createMessage(
  context: ServiceContext,
  fields: Pick<Message, 'ledgerId'> & Partial<Message>,
): Message {
  return {...createBaseFields(context), text: '', rejections: [], ...fields};
}

export function createDraft(
  context: ServiceContext,
  extractedDraft: ExtractedDraft,
  fields: Pick<Draft, 'ledgerId' | 'sourceMessageId'> & Partial<Draft>,
): Draft {
  return {
    ...applyDefaultFields(context, extractedDraft),
    ...createBaseFields(context),
    recognitionStatus: null,
    utcOffsetMinutes: context.platform.clock.getUtcOffsetMinutes(),
    note: '',
    tags: [],
    editedFields: [],
    ...fields,
  };
}

/** Throws unless the user may add expenses. */
export async function createThreadWriter(
  transaction: Transaction,
  context: ServiceContext,
  ledgerId: string,
) {
  const {userId, getTimestamp} = context;
  const [pinnedTag, lastMessageTime] = await Promise.all([
    findPinnedTag(transaction, ledgerId),
    findLastMessageTime(transaction, ledgerId),
    assertPermission(transaction, {ledgerId, userId}, 'editExpenses'),
  ]);

  // Items are 1 ms apart. They follow the last message and its confirmed drafts even if the clock goes back.
  let nextTime = Math.max(
    getTimestamp(),
    lastMessageTime
      ? Date.parse(lastMessageTime) + LIMITS.draftsPerMessage + 1
      : 0,
  );

  return {
    appendMessage: (message: Message) =>
      messageTable.upsertRows(transaction, [
        {...message, createdAt: toInstant(nextTime++)},
      ]),
    /** Adds the pinned tag and the merchant's last category, and resolves with the stored draft. */
    async appendDraft(draft: Draft) {
      const storedDraft: Draft = {
        ...draft,
        ...(await suggestDraftFields(transaction, context, draft)),
        tags: pinnedTag ? [pinnedTag] : [],
        createdAt: toInstant(nextTime++),
      };
      await draftTable.upsertRows(transaction, [storedDraft]);
      return storedDraft;
    },
  };
}
