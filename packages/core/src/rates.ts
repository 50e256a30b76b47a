import {z} from 'zod';
import {BASE_CURRENCY} from './currencies';
import {countDaysBetween, type LocalDate} from './dates';
import {
  currencySchema,
  instantSchema,
  localDateSchema,
  rateSchema,
} from './fieldSchemas';
import type {Rate} from './money';

/** The feed pauses for weekends and bank holidays, for up to five days around Easter. */
const MAX_RATE_AGE_DAYS = 5;

export const rateSetSchema = z.object({
  date: localDateSchema,
  base: z.literal(BASE_CURRENCY),
  /** CNY per one unit of each currency. */
  rates: z.record(currencySchema, rateSchema),
  fetchedAt: instantSchema,
});

export type RateSet = z.infer<typeof rateSetSchema>;

interface DatedRate {
  rateToCny: Rate;
  rateDate: LocalDate;
}

/** Returns null when the rate of `currency` has to be entered manually. */
export function findRate(
  rateSet: RateSet | null,
  currency: string,
  today: LocalDate,
): DatedRate | null {
  if (currency === BASE_CURRENCY) {
    return {rateToCny: '1', rateDate: today};
  }
  const rateToCny = rateSet?.rates[currency];
  return rateSet && rateToCny ? {rateToCny, rateDate: rateSet.date} : null;
}

export function isRateSetStale(
  rateSet: RateSet,
  lastFetchDate: LocalDate | null,
  today: LocalDate,
): boolean {
  return (
    lastFetchDate !== today ||
    countDaysBetween(rateSet.date, today) > MAX_RATE_AGE_DAYS
  );
}
