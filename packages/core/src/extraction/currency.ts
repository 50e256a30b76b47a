/** Finds currency codes, symbols and names, and decides which currency a shared one denotes. */
import {BASE_CURRENCY, CURRENCY_CODES} from '../currencies';
import {createLazyGetter} from '../lazy';
import {createPhraseMatcher, type PhraseEntry} from './phraseMatcher';
import type {TextMatch} from './textMatch';
import {
  HOMOGRAPH_CURRENCY_CODES,
  HOMOGRAPH_CURRENCY_TERMS,
  KUAI_TERMS,
  SHARED_CURRENCY_TERMS,
  UNIQUE_CURRENCY_TERMS,
  YUAN_CURRENCIES,
  YUAN_TERMS,
} from './vocabulary/currencyTerms';
import {PLACES_BY_CURRENCY} from './vocabulary/places';
import {TIME_ZONES_BY_CURRENCY} from './vocabulary/timeZones';

export interface CurrencyTerm {
  /** The currencies among which a place name decides. */
  currencies: readonly string[];
  /** Applies when no place name or time zone selects another of `currencies`. */
  defaultCurrency: string | null;
  /** The term is also an ordinary word, such as `all`, `try` or `won`. */
  isHomograph: boolean;
  /** Currencies that go by this term only locally. Where one of them is the local currency, the result is flagged. */
  localCurrencies?: readonly string[];
}

export interface ResolvedCurrency {
  currency: string | null;
  isFlagged: boolean;
}

export function createUniqueTerm(
  currency: string,
  isHomograph = false,
): CurrencyTerm {
  return {currencies: [currency], defaultCurrency: currency, isHomograph};
}

export function listCurrencyTerms(): PhraseEntry<CurrencyTerm>[] {
  const yuanTerm = createUniqueTerm(BASE_CURRENCY);
  return [
    ...CURRENCY_CODES.map(
      code =>
        [
          code,
          createUniqueTerm(code, HOMOGRAPH_CURRENCY_CODES.includes(code)),
        ] as const,
    ),
    ...Object.entries(UNIQUE_CURRENCY_TERMS).map(
      ([code, terms]) => [terms, createUniqueTerm(code)] as const,
    ),
    ...Object.entries(HOMOGRAPH_CURRENCY_TERMS).map(
      ([code, terms]) => [terms, createUniqueTerm(code, true)] as const,
    ),
    ...SHARED_CURRENCY_TERMS.map(
      ([terms, codes, defaultCurrency]) =>
        [
          terms,
          {currencies: codes.split(' '), defaultCurrency, isHomograph: false},
        ] as const,
    ),
    [YUAN_TERMS, {...yuanTerm, localCurrencies: YUAN_CURRENCIES}],
    [KUAI_TERMS, {...yuanTerm, localCurrencies: CURRENCY_CODES}],
  ];
}

const currencyMatcher = createPhraseMatcher(listCurrencyTerms);

const placeMatcher = createPhraseMatcher(() =>
  Object.entries(PLACES_BY_CURRENCY).map(
    ([currency, places]) => [places, currency] as const,
  ),
);

const getCurrencyByZoneSegment = createLazyGetter(
  () =>
    new Map(
      Object.entries(TIME_ZONES_BY_CURRENCY).flatMap(([currency, segments]) =>
        segments.split(/\s+/).map(segment => [segment, currency] as const),
      ),
    ),
);

export function findCurrencyTerms(
  foldedText: string,
): TextMatch<CurrencyTerm>[] {
  return currencyMatcher.findAll(foldedText);
}

/** Returns the currency of each country or city that `foldedText` names, in order. */
export function findPlaceCurrencies(foldedText: string): string[] {
  return placeMatcher.findAll(foldedText).map(match => match.value);
}

/** Returns the currency in use in an IANA time zone, or null for an unknown zone. */
export function getLocalCurrency(timeZone: string): string | null {
  const currencyBySegment = getCurrencyByZoneSegment();
  return (
    currencyBySegment.get(timeZone.slice(timeZone.lastIndexOf('/') + 1)) ??
    currencyBySegment.get(timeZone.slice(0, timeZone.indexOf('/'))) ??
    null
  );
}

/** The time zone only chooses among the currencies that `term` denotes, and such a choice is flagged. */
export function resolveCurrency(
  term: CurrencyTerm,
  placeCurrencies: readonly string[],
  timeZone: string,
): ResolvedCurrency {
  const {currencies, defaultCurrency, localCurrencies = currencies} = term;
  const zoneCurrency = getLocalCurrency(timeZone);
  const localCurrency =
    zoneCurrency && localCurrencies.includes(zoneCurrency)
      ? zoneCurrency
      : null;
  const namedCurrencies = placeCurrencies.filter(code =>
    currencies.includes(code),
  );
  const currency =
    namedCurrencies[0] ??
    (defaultCurrency && currencies.length > 1
      ? (localCurrency ?? defaultCurrency)
      : defaultCurrency);
  const expectedCurrency = namedCurrencies[0] ?? defaultCurrency;
  return {
    currency,
    isFlagged:
      currency === null ||
      (zoneCurrency === null && localCurrencies === CURRENCY_CODES) ||
      namedCurrencies.some(code => code !== currency) ||
      (localCurrency !== null && localCurrency !== expectedCurrency),
  };
}
