import type {RateSet} from '@tallygoose/core';

/** The Tallygoose server, as the app calls it. */
export interface Api {
  getRates(): Promise<RateSet>;
}
