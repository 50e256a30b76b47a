/** Reads a document's currency from its symbols and codes, or infers it from the issuer's country. */
import {BASE_CURRENCY} from '../../currencies';
import {
  createUniqueTerm,
  type CurrencyTerm,
  findCurrencyTerms,
  findPlaceCurrencies,
  getLocalCurrency,
  type ResolvedCurrency,
  resolveCurrency,
} from '../currency';
import {
  combinePatterns,
  findPatternMatches,
  removeOverlaps,
  type TextMatch,
} from '../textMatch';
import {YUAN_CURRENCIES} from '../vocabulary/currencyTerms';
import type {LabelledAmount} from './amount/labelledAmounts';
import type {ParsedDocument} from './types';
import {LETTER_SYMBOLS, REGION_MARKERS} from './vocabulary/regionMarkers';

const REGION_WEIGHTS = {marker: 4, place: 2, timeZone: 1};

/** Symbols and written names. Spoken forms (`刀`, `块`) are also goods and measure words. */
const UNMISTAKABLE_TERM = combinePatterns({
  symbolOrOtherScript: /[^a-z\s\u4e00-\u9fff]/,
  chineseOrJapaneseName: /[\u4e00-\u9fff]{2}|[元円]/,
  commonLatinName: /^(?:r[mp]|rmb|euros?|dhs|ri?y?als?|baht|yen|yuan)$/,
  severalWords: /\s/,
});
const CONTEXT_LENGTH = 12;
/** The text before a term that denotes money: `5.00 SAR`, `(SAR)`, `Total: SAR`, `in SAR`. */
const MONETARY_PREFIX =
  /(?:\d ?\(?|\(|(?:currency|amount|total|price|\bin|币种)\W{0,3}|-)$/;
/** Captures the value of `currency: usd` or `交易币种:美元`. */
const CURRENCY_FIELD =
  /(?:^currency|(?:交易|消费|支付)币种|^币种)[ :]{0,3}(.{1,20})/m;
/** A number after the term (`SAR: 45`), unless it has the eight or more digits of an identifier. */
const MONETARY_SUFFIX = /^[ :.)=-]{0,3}\d(?!\d{7})/;
/** In a payment, this makes a code of a word such as `try` or `mad`. */
const PRICE_SUFFIX = /^ ?[\d,]+\.\d/;

/** The rest of a reference code whose first letters spell a currency: `TL59PQ81`. */
const REFERENCE_SUFFIX = /^\d+[a-z]{1,4}\d/;

/** Returns each distinct value with the sum of its weights, the largest sum first. */
function sumWeights<T>(votes: [T, number][]): [T, number][] {
  const totals = new Map<T, number>();
  for (const [value, weight] of votes) {
    totals.set(value, (totals.get(value) ?? 0) + weight);
  }
  return [...totals].sort((left, right) => right[1] - left[1]);
}

/** Returns the currency of the country that issued a document. `timeZone` only breaks a tie. */
export function inferRegionCurrency(
  foldedText: string,
  timeZone: string,
): string | null {
  // A row with a price is an item, and dishes are named after places.
  const unpricedText = foldedText
    .split('\n')
    .filter(row => !/\d[.,]\d\d/.test(row))
    .join('\n');
  const votes: [string, number][] = [
    ...new Set(findPlaceCurrencies(unpricedText)),
  ].map(currency => [currency, REGION_WEIGHTS.place]);
  for (const [currency, markers] of Object.entries(REGION_MARKERS)) {
    const markerCount = markers.countDistinct(foldedText);
    if (markerCount > 0) {
      votes.push([currency, markerCount * REGION_WEIGHTS.marker]);
    }
  }
  const localVote = votes.find(
    ([currency]) => currency === getLocalCurrency(timeZone),
  );
  if (localVote) {
    localVote[1] += REGION_WEIGHTS.timeZone;
  }
  return sumWeights(votes)[0]?.[0] ?? null;
}

function findLetterSymbols(
  foldedText: string,
  currency: string,
): TextMatch<CurrencyTerm>[] {
  const pattern = LETTER_SYMBOLS[currency];
  return pattern
    ? findPatternMatches(foldedText, [
        {pattern, parseMatch: () => createUniqueTerm(currency)},
      ])
    : [];
}

/** Omits a word or abbreviation that the issuer's country contradicts: `SR` is also a tax code, `BHD` a legal form. */
export function findPlausibleTerms(
  foldedText: string,
  {isPayment, regionCurrency, timeZone}: ParsedDocument,
): TextMatch<CurrencyTerm>[] {
  const homeCurrency = regionCurrency ?? getLocalCurrency(timeZone) ?? '';
  const terms = removeOverlaps([
    ...findCurrencyTerms(foldedText),
    ...findLetterSymbols(foldedText, homeCurrency),
  ]);
  return terms.filter(({start, end, value: term}) => {
    const termText = foldedText.slice(start, end);
    const suffix = foldedText.slice(end, end + CONTEXT_LENGTH);
    const isCode =
      termText.toUpperCase() === term.defaultCurrency &&
      (termText !== 'bhd' || regionCurrency !== 'MYR');
    if (/[a-z]$/.test(termText) && REFERENCE_SUFFIX.test(suffix)) {
      return false;
    }
    return (
      (isCode && isPayment && PRICE_SUFFIX.test(suffix)) ||
      UNMISTAKABLE_TERM.test(termText) ||
      term.currencies.includes(homeCurrency) ||
      (!term.isHomograph &&
        (isCode ||
          (regionCurrency === null &&
            MONETARY_SUFFIX.test(suffix) &&
            /^[a-z]/.test(termText))))
    );
  });
}

function resolveTerm(
  term: CurrencyTerm,
  {regionCurrency, timeZone}: ParsedDocument,
): ResolvedCurrency {
  // In Taiwan, Hong Kong and Macao, 元 is the local currency.
  return regionCurrency !== BASE_CURRENCY &&
    regionCurrency &&
    YUAN_CURRENCIES.includes(regionCurrency) &&
    term.localCurrencies
    ? {currency: regionCurrency, isFlagged: true}
    : resolveCurrency(term, regionCurrency ? [regionCurrency] : [], timeZone);
}

/**
 * Returns the currency that the document prints most often beside a number or in a column heading. Flags it when
 * another is printed at least half as often, and when it is only inferred from the issuer's country.
 */
export function findPrevailingCurrency(
  document: ParsedDocument,
): ResolvedCurrency {
  const {foldedText, invoiceQr, isPayment, regionCurrency} = document;
  if (invoiceQr) {
    return {currency: invoiceQr.currency, isFlagged: false};
  }
  const printedCurrencies = findPlausibleTerms(foldedText, document)
    .filter(
      ({start, end, value}) =>
        (regionCurrency !== null && value.defaultCurrency === regionCurrency) ||
        MONETARY_PREFIX.test(
          foldedText.slice(Math.max(0, start - CONTEXT_LENGTH), start),
        ) ||
        MONETARY_SUFFIX.test(foldedText.slice(end, end + CONTEXT_LENGTH)),
    )
    .map(({value}) => resolveTerm(value, document));
  const [first, second] = sumWeights(
    printedCurrencies.map(({currency}) => [currency, 1]),
  );
  if (!first) {
    return {
      currency: regionCurrency,
      isFlagged: !(isPayment && regionCurrency === BASE_CURRENCY),
    };
  }
  const [currency, count] = first;
  return {
    currency,
    isFlagged:
      (second?.[1] ?? 0) * 2 >= count ||
      printedCurrencies.every(
        printed => printed.currency !== currency || printed.isFlagged,
      ),
  };
}

/** `amount` is the printed amount that was selected as the payment. */
export function resolveAmountCurrency(
  amount: LabelledAmount | null,
  prevailing: ResolvedCurrency,
  document: ParsedDocument,
): ResolvedCurrency {
  const {invoiceQr, isPayment, regionCurrency} = document;
  if (invoiceQr || !amount) {
    return prevailing;
  }
  // A till that was never set up for its country prints `$`.
  const isForeignDollarSign =
    !isPayment &&
    regionCurrency !== null &&
    amount.term?.defaultCurrency === 'USD' &&
    amount.term.currencies.length > 1 &&
    !amount.term.currencies.includes(regionCurrency);
  if (isForeignDollarSign) {
    const terms = findPlausibleTerms(document.foldedText, document);
    return terms.some(({value}) => value.defaultCurrency === regionCurrency)
      ? {currency: regionCurrency, isFlagged: true}
      : {currency: 'USD', isFlagged: !/\busd\b/.test(document.foldedText)};
  }
  if (amount.term) {
    return resolveTerm(amount.term, document);
  }
  const [declaredTerm] = findPlausibleTerms(
    CURRENCY_FIELD.exec(document.foldedText)?.[1] ?? '',
    document,
  );
  if (declaredTerm) {
    return resolveTerm(declaredTerm.value, document);
  }
  // A Chinese wallet prints its headline in CNY without a symbol, also above a price in a foreign currency.
  const isHeadline = isPayment && amount.isAlone;
  const hasWalletSign = amount.hasMinusSign && prevailing.currency === null;
  return isHeadline && (regionCurrency === BASE_CURRENCY || hasWalletSign)
    ? {currency: BASE_CURRENCY, isFlagged: regionCurrency !== BASE_CURRENCY}
    : prevailing;
}
