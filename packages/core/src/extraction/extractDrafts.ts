import {applyCaption} from './applyCaption';
import {type Decimal, exceedsAmountLimit, toAmount} from './decimals';
import {
  extractDocumentDraft,
  findDocumentValue,
  isPaymentNotice,
} from './document';
import {extractNoticeDrafts} from './extractNoticeDrafts';
import {parseSentence} from './sentence/parseSentence';
import type {ExtractedDraft, ExtractionInput} from './types';

/**
 * Returns one draft for each expense of the input, in order, and at least one. The result is never truncated: the
 * caller rejects a message with more than `LIMITS.draftsPerMessage` drafts. An image gives the first draft, and any
 * further expenses in its caption follow.
 */
export function extractDrafts(input: ExtractionInput): ExtractedDraft[] {
  if (input.source === 'message') {
    return isPaymentNotice(input.text)
      ? extractNoticeDrafts(input)
      : parseSentence(input).map(({draft}) => draft);
  }
  return applyCaption(
    extractDocumentDraft(input),
    input.caption ? parseSentence({...input, text: input.caption}) : [],
  );
}

/** Returns the first value that `input.text` states and that no draft can hold, with the cause. */
export function findOmittedAmount(
  input: ExtractionInput,
): {value: Decimal; cause: 'tooLarge' | 'tooManyDecimals'} | null {
  const values =
    input.source === 'ocr' || isPaymentNotice(input.text)
      ? [findDocumentValue(input)]
      : parseSentence(input).map(({omittedValue}) => omittedValue);
  const value = values.find(
    decimal => decimal !== null && decimal !== '0' && !toAmount(decimal),
  );
  return value
    ? {value, cause: exceedsAmountLimit(value) ? 'tooLarge' : 'tooManyDecimals'}
    : null;
}
