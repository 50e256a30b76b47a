/** Lets the text that was sent with an image override what the image says. */
import {getAbsoluteAmount, negateAmount} from '../money';
import type {ParsedExpense} from './sentence/parseSentence';
import {type ExtractedDraft, FLAGGABLE_FIELDS} from './types';

/**
 * A field keeps the flag of its source. A description (`client dinner`) does not replace the payee of the image, nor an
 * uncertain bare number (`dinner for 4`) its amount.
 */
function overrideFields(
  image: ExtractedDraft,
  {draft: caption, hasStatedTime, hasNamedPayee, isRefund}: ParsedExpense,
): ExtractedDraft {
  const isUncertainNumber =
    caption.currency === null && caption.flaggedFields.includes('amount');
  const sources = {
    amount:
      caption.amount && !(isUncertainNumber && image.amount) ? caption : image,
    currency: caption.currency ? caption : image,
    occurredAt: hasStatedTime ? caption : image,
  };
  const {amount} = sources.amount;
  return {
    amount:
      amount && isRefund ? negateAmount(getAbsoluteAmount(amount)) : amount,
    currency: sources.currency.currency,
    occurredAt: sources.occurredAt.occurredAt,
    merchant: hasNamedPayee
      ? caption.merchant
      : (image.merchant ?? caption.merchant),
    category: caption.category ?? image.category,
    kind: caption.kind ?? image.kind,
    flaggedFields: FLAGGABLE_FIELDS.filter(field =>
      sources[field].flaggedFields.includes(field),
    ),
  };
}

/** In a list, a first expense with another amount than the image's may be unrelated to it, so it stays as typed. */
export function applyCaption(
  image: ExtractedDraft,
  [first, ...others]: ParsedExpense[],
): ExtractedDraft[] {
  if (!first) {
    return [image];
  }
  const mergedDraft = overrideFields(image, first);
  const isMismatch =
    others.length > 0 &&
    image.amount !== null &&
    mergedDraft.amount !== image.amount;
  const flaggedFields = FLAGGABLE_FIELDS.filter(
    field => field === 'amount' || first.draft.flaggedFields.includes(field),
  );
  return [
    isMismatch ? {...first.draft, flaggedFields} : mergedDraft,
    ...others.map(({draft}) => draft),
  ];
}
