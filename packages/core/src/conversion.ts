import type {LocalDate} from './dates';
import {type Amount, convertToCny, type Rate} from './money';
import {findRate, type RateSet} from './rates';
import type {Expense} from './records';

/** The `money` field group of an expense. */
export type Conversion = Pick<
  Expense,
  | 'amount'
  | 'currency'
  | 'rateToCny'
  | 'rateDate'
  | 'cnyAmount'
  | 'settledCnyAmount'
>;

interface ConversionInput {
  amount: Amount;
  currency: string;
  /** Used only when the RateSet lacks `currency`. */
  manualRate: Rate | null;
}

/**
 * Converts at the current rate, or returns null when there is none. `saved` is kept as it is unless the amount or the
 * currency differs from it. Both the preview and the write call this, so they cannot disagree.
 */
export function resolveConversion(
  {amount, currency, manualRate}: ConversionInput,
  {rateSet, today}: {rateSet: RateSet | null; today: LocalDate},
  saved?: Conversion,
): Conversion | null {
  if (saved?.amount === amount && saved.currency === currency) {
    const {rateToCny, rateDate, cnyAmount, settledCnyAmount} = saved;
    return {amount, currency, rateToCny, rateDate, cnyAmount, settledCnyAmount};
  }
  const rate =
    findRate(rateSet, currency, today) ??
    (manualRate === null ? null : {rateToCny: manualRate, rateDate: today});
  return (
    rate && {
      amount,
      currency,
      ...rate,
      cnyAmount: convertToCny(amount, rate.rateToCny),
      settledCnyAmount: null,
    }
  );
}
