import {getLocalDate, toInstant} from '@tallygoose/core';
import type {Clock} from '../../server/src/clock';
import type {RateFeed} from '../../server/src/rates/rateFeed';

const CNY_PER_EURO = 7.8;

/** The currencies of the real feed. The USD rate and the peg give 1 SAR = 1.92 CNY. */
const CNY_RATES = {
  USD: 7.2,
  JPY: 0.047,
  CZK: 0.31,
  DKK: 1.045,
  GBP: 9.1,
  HUF: 0.0195,
  PLN: 1.82,
  RON: 1.55,
  SEK: 0.69,
  CHF: 8.2,
  ISK: 0.053,
  NOK: 0.67,
  TRY: 0.16,
  AUD: 4.7,
  BRL: 1.3,
  CAD: 5.2,
  CNY: 1,
  HKD: 0.92,
  IDR: 0.00044,
  ILS: 2.1,
  INR: 0.082,
  KRW: 0.005,
  MXN: 0.39,
  MYR: 1.7,
  NZD: 4.2,
  PHP: 0.125,
  SGD: 5.5,
  THB: 0.22,
  ZAR: 0.41,
};

/** Serves fixed rates, dated today in UTC, in the format of the European Central Bank's daily file. */
export function createFakeRateFeed(clock: Clock): RateFeed {
  const quotes = Object.entries(CNY_RATES).map(
    ([currency, rate]) =>
      `<Cube currency='${currency}' rate='${(CNY_PER_EURO / rate).toFixed(12)}'/>`,
  );
  return {
    fetchDailyFile: async () => `<?xml version="1.0" encoding="UTF-8"?>
<gesmes:Envelope xmlns:gesmes="http://www.gesmes.org/xml/2002-08-01" xmlns="http://www.ecb.int/vocabulary/2002-08-01/eurofxref">
  <gesmes:subject>Reference rates</gesmes:subject>
  <Cube><Cube time='${getLocalDate(toInstant(clock.getTime()), 0)}'>${quotes.join('')}</Cube></Cube>
</gesmes:Envelope>`,
  };
}
