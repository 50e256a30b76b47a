/** Schemas of single values. Whatever they accept, SQLite and PostgreSQL store and return unchanged. */
import {z} from 'zod';
import {LIMITS} from './limits';
import {isValidRate} from './moneyInput';
import {exceedsLength, isStorableText} from './text';

const AMOUNT_PATTERN = new RegExp(
  `^(?!-0\\.00$)-?(0|[1-9]\\d{0,${LIMITS.amountIntegerDigits - 1}})\\.\\d{2}$`,
);

const YEAR_PATTERN = /^(19|2\d)\d\d-/;
const YEAR_MESSAGE = 'year must be between 1900 and 2999';

export const uuidSchema = z.uuid().lowercase();

export const amountSchema = z.string().regex(AMOUNT_PATTERN, {
  error: `must have two decimal places and be below 10^${LIMITS.amountIntegerDigits}`,
  abort: true,
});

export const nonZeroAmountSchema = amountSchema.refine(
  amount => amount !== '0.00',
  'must not be zero',
);

export const rateSchema = z.string().refine(isValidRate, {
  error: 'must be a positive decimal without trailing zeros',
  abort: true,
});

/** Any three capital letters, so that records outlive changes to ISO 4217. */
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);

export const instantSchema = z.iso
  .datetime({precision: 3})
  .regex(YEAR_PATTERN, YEAR_MESSAGE);

export const localDateSchema = z.iso.date().regex(YEAR_PATTERN, YEAR_MESSAGE);

export const utcOffsetMinutesSchema = z
  .int()
  .min(-12 * 60)
  .max(14 * 60);

export function createTextSchema(maxLength: number) {
  return z
    .string()
    .refine(
      text => !exceedsLength(text, maxLength),
      `must have at most ${maxLength} characters`,
    )
    .refine(isStorableText, 'must not contain U+0000 or an unpaired surrogate');
}
