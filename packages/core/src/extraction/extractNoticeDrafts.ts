/** Reads a message that holds a pasted notice, and perhaps further notices or typed expenses. */
import {extractDocumentDraft, isPaymentNotice} from './document';
import {parseSentence} from './sentence/parseSentence';
import type {ExtractedDraft, ExtractionInput} from './types';

/** The notices of one sender begin with the same characters. */
const PREFIX_LENGTH = 6;

/** A notice's own rows have labels, such as `Fees: SAR 2.00`. */
const LABEL_PATTERN = /\D[:：]/;

function listPossibleSplits(text: string): string[][] {
  const prefix = text.slice(0, PREFIX_LENGTH);
  const [, ...remainders] = text.split(prefix);
  return [
    remainders.map(remainder => prefix + remainder),
    text.split(/\n\s*\n/),
    text.split(/\n\s*/),
  ].filter(parts => parts.length > 1);
}

const hasCertainAmount = ({amount, flaggedFields}: ExtractedDraft) =>
  amount !== null && !flaggedFields.includes('amount');

/** Returns no draft for a fragment of a notice. */
function extractPartDrafts(input: ExtractionInput): ExtractedDraft[] {
  if (isPaymentNotice(input.text)) {
    return [extractDocumentDraft(input)].filter(
      draft => hasCertainAmount(draft) || (draft.amount && draft.merchant),
    );
  }
  const drafts = LABEL_PATTERN.test(input.text)
    ? []
    : parseSentence(input).map(({draft}) => draft);
  return drafts.every(draft => hasCertainAmount(draft) && draft.category)
    ? drafts
    : [];
}

/** Splits the text only where every part is an expense by itself. */
export function extractNoticeDrafts(input: ExtractionInput): ExtractedDraft[] {
  for (const parts of listPossibleSplits(input.text.trim())) {
    const draftsByPart = parts.map(text => extractPartDrafts({...input, text}));
    if (draftsByPart.every(drafts => drafts.length > 0)) {
      return draftsByPart.flat();
    }
  }
  return [extractDocumentDraft(input)];
}
