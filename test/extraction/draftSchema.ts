import {
  CATEGORIES,
  createTextSchema,
  CURRENCY_CODES,
  EXPENSE_KINDS,
  instantSchema,
  LIMITS,
  nonZeroAmountSchema,
} from '@tallygoose/core';
import {FLAGGABLE_FIELDS} from '@tallygoose/core/extraction';
import {z} from 'zod';

/** What every extracted draft satisfies, whatever the input. */
export const draftSchema = z
  .strictObject({
    amount: nonZeroAmountSchema.nullable(),
    currency: z.enum(CURRENCY_CODES).nullable(),
    occurredAt: instantSchema,
    merchant: createTextSchema(LIMITS.merchantLength).min(1).nullable(),
    category: z.enum(CATEGORIES).nullable(),
    kind: z.enum(EXPENSE_KINDS).nullable(),
    flaggedFields: z.array(z.enum(FLAGGABLE_FIELDS)),
  })
  .refine(
    draft =>
      (['amount', 'currency'] as const).every(
        field => draft[field] !== null || draft.flaggedFields.includes(field),
      ),
    'a missing amount or currency must be flagged',
  );
