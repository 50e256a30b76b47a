import {formatOffsetDateTime, LIMITS, toInstant} from '@tallygoose/core';
import {
  extractDrafts,
  type ExtractedDraft,
  type ExtractionInput,
} from '@tallygoose/core/extraction';
import {saveComposerText} from '../database/threadRepository';
import {resolveLocale} from '../i18n/resolveLocale';
import type {MessageContext} from '../types/attachment';
import type {Draft, Message} from '../types/draft';
import {UserError} from '../utils/userError';
import {reportOmittedAmount} from './draftSuggestions';
import type {ServiceContext} from './serviceContext';
import {createDraft, createMessage, createThreadWriter} from './threadWriter';
import {validateText} from './validation';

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

export function createMessageInput(
  context: ServiceContext,
  text: string,
): ExtractionInput {
  return {...getMessageContext(context), source: 'message', text};
}

export function extractMessageDrafts(
  context: ServiceContext,
  text: string,
): ExtractedDraft[] {
  return extractDrafts(createMessageInput(context, text));
}

export interface ParsedMessage {
  message: Message;
  drafts: Draft[];
}

interface MessageInput {
  ledgerId: string;
  text: string;
  clearsComposer?: boolean;
}

/** Stores nothing, so the drafts lack the pinned tag and the merchant's last category. */
export function parseMessage(
  context: ServiceContext,
  input: MessageInput,
): ParsedMessage {
  const {ledgerId} = input;
  const text = validateText(input.text, LIMITS.messageLength);
  const extractedDrafts = extractMessageDrafts(context, text);
  if (extractedDrafts.length > LIMITS.draftsPerMessage) {
    throw new UserError('chat.tooManyDrafts', {limit: LIMITS.draftsPerMessage});
  }
  const message = createMessage(context, {ledgerId, text});
  const drafts = extractedDrafts.map(extractedDraft =>
    createDraft(context, extractedDraft, {
      ledgerId,
      sourceMessageId: message.id,
    }),
  );
  return {message, drafts};
}

/** Stores a typed, spoken or pasted message, with a draft for each expense that it lists. */
export async function sendMessage(
  context: ServiceContext,
  input: MessageInput,
): Promise<ParsedMessage> {
  const {ledgerId} = input;
  const {message, drafts} = parseMessage(context, input);
  return context.database.runTransaction(async transaction => {
    const thread = await createThreadWriter(transaction, context, ledgerId);
    await thread.appendMessage(message);
    const storedDrafts: Draft[] = [];
    for (const draft of drafts) {
      storedDrafts.push(await thread.appendDraft(draft));
    }
    reportOmittedAmount(
      context,
      createMessageInput(context, message.text),
      drafts,
    );
    if (input.clearsComposer) {
      await saveComposerText(transaction, {ledgerId, text: ''});
    }
    return {message, drafts: storedDrafts};
  });
}
