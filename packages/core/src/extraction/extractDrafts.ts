import {applyCaption} from './applyCaption';
import {parseSentence} from './sentence/parseSentence';
import type {ExtractedDraft, ExtractionInput} from './types';

/**
 * Returns one draft for each expense of the input, in order, and at least one. The result is never truncated: the
 * caller rejects a message with more than `LIMITS.draftsPerMessage` drafts.
 */
export function extractDrafts(input: ExtractionInput): ExtractedDraft[] {
  const drafts = parseSentence(input).map(({draft}) => draft);
  const [imageDraft] = drafts;
  if (input.source === 'message' || !imageDraft) {
    return drafts;
  }
  return parseSentence({...input, text: input.caption ?? ''}).map(
    (expense, index) =>
      index === 0 ? applyCaption(imageDraft, expense) : expense.draft,
  );
}
