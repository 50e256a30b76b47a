/** Turns what the parser found into the fields of a draft. */
import {
  type ExtractedDraft,
  extractDrafts,
  type ExtractionInput,
  findOmittedAmount,
} from '@tallygoose/core/extraction';
import type {RecognizedContent} from '@tallygoose/core/recognition';
import type {Queryable} from '../database/database';
import {findMerchantCategory} from '../database/suggestionRepository';
import type {MessageContext} from '../types/attachment';
import type {Draft} from '../types/draft';
import {ellipsizeText} from '../utils/ellipsizeText';
import type {ServiceContext} from './serviceContext';

const MAX_QUOTED_VALUE_LENGTH = 20;

export const NO_CONTENT: RecognizedContent = {text: '', qrPayloads: []};

export function extractFileDraft(
  messageContext: MessageContext,
  content: RecognizedContent,
): ExtractedDraft {
  // There is always a first draft, and it is the file's.
  return extractDrafts({
    ...messageContext,
    ...content,
    source: 'ocr',
  })[0]!;
}

/** Names the cause of an empty amount that `input` does state. */
export function reportOmittedAmount(
  context: ServiceContext,
  input: ExtractionInput,
  drafts: readonly ExtractedDraft[],
): void {
  const omittedAmount =
    drafts.some(({amount}) => amount === null) && findOmittedAmount(input);
  if (omittedAmount) {
    const {cause, value} = omittedAmount;
    context.showNotice(
      cause === 'tooLarge'
        ? {key: 'expenseForm.amountErrors.tooLarge'}
        : {
            key: 'chat.tooManyDecimals',
            values: {value: ellipsizeText(value, MAX_QUOTED_VALUE_LENGTH)},
          },
    );
  }
}

export function applyDefaultFields(
  {settings}: ServiceContext,
  {merchant, category, ...fields}: ExtractedDraft,
) {
  return {
    ...fields,
    merchant: merchant ?? '',
    category: category ?? settings.defaultCategory,
  };
}

/** For the category, the user's last choice at the merchant outranks the parser, which outranks the default. */
export async function suggestDraftFields(
  queryable: Queryable,
  context: ServiceContext,
  extractedDraft: ExtractedDraft,
) {
  const fields = applyDefaultFields(context, extractedDraft);
  const confirmedCategory = fields.merchant
    ? await findMerchantCategory(queryable, context.userId, fields.merchant)
    : undefined;
  return {...fields, category: confirmedCategory ?? fields.category};
}

/** Returns `draft` with the values and flags of `extractedDraft`, except in the fields that the user has set. */
export async function mergeExtractedDraft(
  queryable: Queryable,
  context: ServiceContext,
  draft: Draft,
  extractedDraft: ExtractedDraft,
): Promise<Draft> {
  const {editedFields} = draft;
  return {
    ...draft,
    ...(await suggestDraftFields(queryable, context, extractedDraft)),
    ...Object.fromEntries(editedFields.map(field => [field, draft[field]])),
    flaggedFields: extractedDraft.flaggedFields.filter(
      field => !editedFields.includes(field),
    ),
  };
}
