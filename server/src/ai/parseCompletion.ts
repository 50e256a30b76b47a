import {
  combineDateAndTime,
  getLocalDate,
  getLocalTime,
  isCurrencyCode,
  LIMITS,
  localDateSchema,
  parseAmountInput,
  sanitizeText,
  truncateText,
} from '@tallygoose/core';
import type {ExtractedDraft, FlaggedField} from '@tallygoose/core/extraction';
import {
  type AiExtractionRequest,
  type AiExtractionResponse,
  aiExtractionResponseSchema,
} from '@tallygoose/core/protocol';
import {z} from 'zod';
import {type AnsweredExpense, answerSchema} from './answerSchema';

const TIME_PATTERN = /^((?:[01]\d|2[0-3]):[0-5]\d)(?::\d\d)?$/;

/** Another `finish_reason` means truncated or withheld output, and a refusal has no `content`. */
const completionSchema = z.object({
  choices: z.tuple([
    z.object({
      finish_reason: z.literal('stop'),
      message: z.object({content: z.string()}),
    }),
  ]),
});

/** Takes a missing or malformed part from `sentAt`. A malformed part or a future date sets `isUncertain`. */
function resolveTime(
  {date, time}: AnsweredExpense,
  {sentAt, utcOffsetMinutes}: AiExtractionRequest,
) {
  const sentDate = getLocalDate(sentAt, utcOffsetMinutes);
  const localDate = localDateSchema.safeParse(date).data;
  const localTime = time?.match(TIME_PATTERN)?.[1];
  const isMalformed = Boolean((date && !localDate) || (time && !localTime));
  return {
    occurredAt:
      localDate || localTime
        ? combineDateAndTime(
            localDate ?? sentDate,
            localTime ?? getLocalTime(sentAt, utcOffsetMinutes),
            utcOffsetMinutes,
          )
        : sentAt,
    isUncertain: isMalformed || (localDate ?? sentDate) > sentDate,
  };
}

/** A value that fails validation becomes null and flagged, as it does in the device's own extraction. */
function toDraft(
  expense: AnsweredExpense,
  request: AiExtractionRequest,
): ExtractedDraft {
  const {category, kind, uncertainFields} = expense;
  const {amount} = parseAmountInput(expense.amount ?? '');
  const currencyCode = expense.currency?.toUpperCase() ?? '';
  const currency = isCurrencyCode(currencyCode) ? currencyCode : null;
  const {occurredAt, isUncertain} = resolveTime(expense, request);
  const merchant =
    truncateText(sanitizeText(expense.merchant ?? ''), LIMITS.merchantLength) ||
    null;

  const flaggedFields: FlaggedField[] = [];
  if (!amount || uncertainFields.includes('amount')) {
    flaggedFields.push('amount');
  }
  if (!currency || uncertainFields.includes('currency')) {
    flaggedFields.push('currency');
  }
  if (isUncertain || uncertainFields.includes('date')) {
    flaggedFields.push('occurredAt');
  }
  return {
    amount,
    currency,
    occurredAt,
    merchant,
    category,
    kind,
    flaggedFields,
  };
}

/** Returns null unless `body` is a complete answer with at least one expense. */
export function parseCompletion(
  body: string,
  request: AiExtractionRequest,
): AiExtractionResponse | null {
  try {
    const [{message}] = completionSchema.parse(JSON.parse(body)).choices;
    const {expenses} = answerSchema.parse(JSON.parse(message.content));
    return aiExtractionResponseSchema.parse({
      drafts: expenses.map(expense => toDraft(expense, request)),
    });
  } catch {
    // The error is dropped because its message can quote the user's content.
    return null;
  }
}
