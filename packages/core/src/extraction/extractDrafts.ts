import {applyCaption} from './applyCaption';
import {extractDocumentDraft, isPaymentNotice} from './document';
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

/** Returns whether a sentence states an amount that its draft omits for exceeding the amount limit. */
export function hasOversizedAmount(
  input: Pick<ExtractionInput, 'text' | 'sentAt' | 'timeZone'>,
): boolean {
  return parseSentence(input).some(expense => expense.isAmountTooLarge);
}
