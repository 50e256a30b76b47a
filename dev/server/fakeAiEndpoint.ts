import {getLocalDate, getLocalTime} from '@tallygoose/core';
import {extractDrafts} from '@tallygoose/core/extraction';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import type {AiEndpoint} from '../../server/src/ai/aiEndpoint';
import type {AnsweredExpense} from '../../server/src/ai/answerSchema';

interface Prompt {
  sentAt: string;
  text?: string;
  recognizedText?: string;
}

function answerPrompt({
  sentAt,
  text = '',
  recognizedText,
}: Prompt): AnsweredExpense[] {
  const utcOffsetMinutes = differenceInMinutes(
    sentAt.replace(/[+-]\d\d:\d\d$/, 'Z'),
    sentAt,
  );
  const drafts = extractDrafts({
    ...(recognizedText
      ? {source: 'ocr', text: recognizedText, caption: text}
      : {source: 'message', text}),
    sentAt,
    timeZone: 'UTC',
    locale: 'en',
  });
  return drafts.map(draft => ({
    amount: draft.amount ?? '42.00',
    currency: draft.currency ?? 'SAR',
    date: getLocalDate(draft.occurredAt, utcOffsetMinutes),
    time: getLocalTime(draft.occurredAt, utcOffsetMinutes),
    merchant: draft.merchant ?? 'Al Noor',
    category: draft.category ?? 'shopping',
    kind: draft.kind,
    uncertainFields: [],
  }));
}

/** Serializes a chat completion. Null `content` is a refusal. */
export function formatCompletion(
  content: string | null,
  finishReason = 'stop',
): string {
  const message = {
    role: 'assistant',
    content,
    refusal: content === null ? 'I cannot help with that.' : null,
  };
  return JSON.stringify({
    object: 'chat.completion',
    choices: [{index: 0, message, finish_reason: finishReason}],
  });
}

/**
 * Answers with the device's own parser, and fills each gap with a fixed value so that AI Boost visibly changes a draft.
 * A text with `ai-error` fails, and one with `ai-refusal` is refused.
 */
export const fakeAiEndpoint: AiEndpoint = {
  async requestCompletion({
    messages: [
      ,
      {
        content: [{text}],
      },
    ],
  }) {
    if (text.includes('ai-error')) {
      throw new Error('text contains ai-error');
    }
    return formatCompletion(
      text.includes('ai-refusal')
        ? null
        : JSON.stringify({expenses: answerPrompt(JSON.parse(text))}),
    );
  },
};
