import type {LocalDate, Rate, RateSet} from '@tallygoose/core';

/** What a preview needs to convert an amount as saving would. */
export interface RateSource {
  rateSet: RateSet | null;
  /** The last rate typed for each currency. */
  manualRates: Record<string, Rate>;
  /** Null removes the rate of `currency`. */
  saveManualRate(currency: string, rate: Rate | null): void;
}

export interface RateStatus {
  /** Null until the first fetch succeeds. */
  rateDate: LocalDate | null;
  isCurrent: boolean;
  isFetching: boolean;
}
