/** The currency that every expense is converted to. */
export const BASE_CURRENCY = 'CNY';

const splitCodes = (codes: string) => codes.trim().split(/\s+/);

/** ISO 4217 codes of circulating currencies. */
export const CURRENCY_CODES: readonly string[] = splitCodes(`
  AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BHD BIF BMD BND BOB BRL BSD
  BTN BWP BYN BZD CAD CDF CHF CLP CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP
  ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GNF GTQ GYD HKD HNL HTG HUF IDR ILS
  INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KPW KRW KWD KYD KZT LAK LBP LKR
  LRD LSL LYD MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN
  NIO NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON RSD RUB RWF SAR SBD
  SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SYP SZL THB TJS TMT TND TOP TRY TTD
  TWD TZS UAH UGX USD UYU UZS VES VND VUV WST XAF XCD XCG XOF XPF YER ZAR ZMW
  ZWG`);

const currencyCodeSet = new Set(CURRENCY_CODES);

/** ISO 4217 exponent 0, plus IDR, whose minor unit is out of use. */
const zeroDecimalCurrencySet = new Set(
  splitCodes(
    'BIF CLP DJF GNF IDR ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF',
  ),
);

export function isCurrencyCode(code: string): boolean {
  return currencyCodeSet.has(code);
}

export function isZeroDecimalCurrency(code: string): boolean {
  return zeroDecimalCurrencySet.has(code);
}
