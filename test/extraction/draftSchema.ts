import {createTextSchema, CURRENCY_CODES, LIMITS} from '@tallygoose/core';
import {extractedDraftSchema} from '@tallygoose/core/protocol';
import {z} from 'zod';

/** What every extracted draft satisfies, whatever the input. */
export const draftSchema = z
  .strictObject({
    ...extractedDraftSchema.shape,
    currency: z.enum(CURRENCY_CODES).nullable(),
    merchant: createTextSchema(LIMITS.merchantLength).min(1).nullable(),
  })
  .refine(
    draft =>
      (['amount', 'currency'] as const).every(
        field => draft[field] !== null || draft.flaggedFields.includes(field),
      ),
    'a missing amount or currency must be flagged',
  );
