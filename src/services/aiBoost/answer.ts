/** Fits the AI's answer to the draft that it was requested for. */
import {getLocalDate, getLocalTime} from '@tallygoose/core';
import {
  type ExtractedDraft,
  FLAGGABLE_FIELDS,
} from '@tallygoose/core/extraction';
import type {Draft} from '../../types/draft';

const scoreSimilarity = (draft: Draft, answer: ExtractedDraft) =>
  3 * Number(answer.amount === draft.amount) +
  Number(answer.merchant?.toLowerCase() === draft.merchant.toLowerCase()) +
  Number(answer.category === draft.category);

/** A message can list several expenses. Returns undefined unless one of them resembles `draft` most. */
export function findMatchingAnswer(
  draft: Draft,
  answers: ExtractedDraft[],
): ExtractedDraft | undefined {
  const bestScore = Math.max(
    ...answers.map(answer => scoreSimilarity(draft, answer)),
  );
  const bestAnswers = answers.filter(
    answer => scoreSimilarity(draft, answer) === bestScore,
  );
  return bestAnswers.length === 1 ? bestAnswers[0] : undefined;
}

/** The server fills a missing date or time of day from the time of sending. The draft's own date alone adds nothing. */
function isTimeEmpty(draft: Draft, {occurredAt}: ExtractedDraft): boolean {
  const {createdAt: sentAt, utcOffsetMinutes} = draft;
  return (
    getLocalTime(occurredAt, utcOffsetMinutes) ===
      getLocalTime(sentAt, utcOffsetMinutes) &&
    [sentAt, draft.occurredAt]
      .map(instant => getLocalDate(instant, utcOffsetMinutes))
      .includes(getLocalDate(occurredAt, utcOffsetMinutes))
  );
}

/**
 * A field that the AI left empty keeps the on-device value and its flag. An amount that the AI changed is flagged if
 * it saw only part of the text.
 */
export function completeAnswer(
  draft: Draft,
  answer: ExtractedDraft,
  isInputTruncated: boolean,
): ExtractedDraft {
  const amount = answer.amount ?? draft.amount;
  const isAmountUncertain = isInputTruncated && amount !== draft.amount;
  const answeredFields = {
    ...answer,
    occurredAt: isTimeEmpty(draft, answer) ? null : answer.occurredAt,
  };
  return {
    amount,
    currency: answer.currency ?? draft.currency,
    occurredAt: answeredFields.occurredAt ?? draft.occurredAt,
    merchant: answer.merchant ?? draft.merchant,
    category: answer.category ?? draft.category,
    kind: answer.kind ?? draft.kind,
    flaggedFields: FLAGGABLE_FIELDS.filter(
      field =>
        (field === 'amount' && isAmountUncertain) ||
        (answeredFields[field] === null
          ? draft
          : answer
        ).flaggedFields.includes(field),
    ),
  };
}
